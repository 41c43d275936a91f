CREATE TABLE `coaching_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`persona` text,
	`goal` text,
	`started_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`hints` text NOT NULL,
	`score` integer,
	`summary` text NOT NULL,
	`details` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `coaching_sessions_started` ON `coaching_sessions` (`started_at`);--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`company` text,
	`role` text,
	`email` text,
	`phone` text,
	`address` text,
	`shared_with_assistant` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `contacts_search_text` ON `contacts` (`search_text`);--> statement-breakpoint
CREATE INDEX `contacts_shared` ON `contacts` (`shared_with_assistant`,`company`);--> statement-breakpoint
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
CREATE TABLE `outbox_entries` (
	`record_id` text PRIMARY KEY NOT NULL,
	`owner_key` text NOT NULL,
	`operation` text NOT NULL,
	`revision` integer NOT NULL,
	`base_revision` integer NOT NULL,
	`change_id` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`last_attempt_at` text,
	`next_attempt_at` text,
	`refusal` text,
	`refusal_details` text
);
--> statement-breakpoint
CREATE INDEX `outbox_entries_due` ON `outbox_entries` (`owner_key`,`next_attempt_at`);--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`customer` text NOT NULL,
	`contact_id` text,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`amount` real,
	`currency` text,
	`discount_percent` real,
	`discount_amount` real,
	`valid_until` text,
	`status` text NOT NULL,
	`remote_id` text,
	`revision` integer NOT NULL,
	`owner_key` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`line_items` text,
	`body` text NOT NULL,
	`dictated_text` text
);
--> statement-breakpoint
CREATE INDEX `records_customer` ON `records` (`customer`);--> statement-breakpoint
CREATE INDEX `records_date` ON `records` (`date`,`created_at`,`id`,`type`,`search_text`);--> statement-breakpoint
CREATE INDEX `records_owner` ON `records` (`owner_key`);--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`note` text,
	`due_at` text,
	`customer` text,
	`source` text NOT NULL,
	`source_id` text,
	`status` text DEFAULT 'open' NOT NULL,
	`is_tough` integer DEFAULT false NOT NULL,
	`completed_at` text,
	`snoozed_until` text,
	`postpone_count` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "tasks_tough_is_open" CHECK(is_tough = 0 or status = 'open')
);
--> statement-breakpoint
CREATE INDEX `tasks_due` ON `tasks` (`status`,`due_at`,`created_at`,`is_tough`);--> statement-breakpoint
CREATE INDEX `tasks_completed` ON `tasks` (`status`,`completed_at`);--> statement-breakpoint
CREATE INDEX `tasks_snoozed` ON `tasks` (`status`,`snoozed_until`);--> statement-breakpoint
CREATE INDEX `tasks_postponed` ON `tasks` (`status`,postpone_count desc,`created_at`);--> statement-breakpoint
CREATE INDEX `tasks_source` ON `tasks` (`source_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_single_tough` ON `tasks` (`is_tough`) WHERE is_tough = 1;--> statement-breakpoint
CREATE TABLE `tough_completions` (
	`task_id` text NOT NULL,
	`completed_at` text NOT NULL,
	`day` text NOT NULL,
	PRIMARY KEY(`task_id`, `completed_at`)
);
--> statement-breakpoint
CREATE TABLE `weekly_goals` (
	`metric` text PRIMARY KEY NOT NULL,
	`target` integer NOT NULL
);
