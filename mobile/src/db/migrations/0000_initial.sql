CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`company` text,
	`role` text,
	`email` text,
	`phone` text,
	`address` text,
	`shared_with_assistant` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`context` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conversations_updated_at` ON `conversations` (`updated_at`);--> statement-breakpoint
CREATE TABLE `messages` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`scenario` text NOT NULL,
	`lang` text NOT NULL,
	`created_at` text NOT NULL,
	`owner_key` text,
	`status` text,
	`error_code` text,
	`input_mode` text,
	`time_zone` text,
	`reply_to` text,
	`attachments` text,
	`interpretation` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_id` ON `messages` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `messages_reply_to` ON `messages` (`reply_to`);--> statement-breakpoint
CREATE INDEX `messages_session` ON `messages` (`session_id`,`role`);--> statement-breakpoint
CREATE INDEX `messages_status` ON `messages` (`status`);--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`metric` text NOT NULL,
	`occurred_at` text NOT NULL,
	`record_id` text
);
--> statement-breakpoint
CREATE INDEX `activities_occurred_at` ON `activities` (`occurred_at`);--> statement-breakpoint
CREATE INDEX `activities_record` ON `activities` (`record_id`);--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`customer` text NOT NULL,
	`contact_id` text,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`amount` real,
	`currency` text,
	`status` text NOT NULL,
	`remote_id` text,
	`revision` integer NOT NULL,
	`owner_key` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_customer` ON `records` (`customer`);--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
