CREATE TABLE `audio_chunks` (
	`message_id` text NOT NULL,
	`chunk_index` integer NOT NULL,
	`sample_rate` integer NOT NULL,
	`audio_base64` text NOT NULL,
	PRIMARY KEY(`message_id`, `chunk_index`)
);
--> statement-breakpoint
ALTER TABLE `messages` ADD `draft_id` text;