CREATE TABLE `credit_ledger` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`job_id` text,
	`at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `credit_ledger_user` ON `credit_ledger` (`user_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `credit_ledger_job_reason` ON `credit_ledger` (`job_id`,`reason`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text,
	`track_id` text NOT NULL,
	`type` text NOT NULL,
	`request` text,
	`idempotency_key` text,
	`status` text DEFAULT 'queued' NOT NULL,
	`stage` text,
	`progress` real DEFAULT 0 NOT NULL,
	`error` text,
	`credit_cost` integer DEFAULT 0 NOT NULL,
	`quota_period_start` text,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`last_run_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`track_id`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_id_unique` ON `jobs` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_idempotency` ON `jobs` (`user_id`,`idempotency_key`);--> statement-breakpoint
CREATE INDEX `jobs_last_run` ON `jobs` (`user_id`,`type`,`last_run_at`);--> statement-breakpoint
CREATE INDEX `jobs_queue` ON `jobs` (`status`,`type`);--> statement-breakpoint
CREATE INDEX `jobs_track` ON `jobs` (`track_id`);--> statement-breakpoint
CREATE TABLE `password_resets` (
	`user_id` text PRIMARY KEY NOT NULL,
	`code_hash` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `receipts` (
	`type` text NOT NULL,
	`transaction_id` text NOT NULL,
	`user_id` text,
	PRIMARY KEY(`type`, `transaction_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `receipts_user` ON `receipts` (`user_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `track_edits` (
	`user_id` text NOT NULL,
	`track_id` text NOT NULL,
	`edits` text NOT NULL,
	PRIMARY KEY(`user_id`, `track_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`track_id`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `track_edits_track` ON `track_edits` (`track_id`);--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`source` text NOT NULL,
	`status` text NOT NULL,
	`title` text NOT NULL,
	`artist` text,
	`genre` text,
	`duration_ms` integer,
	`bpm` real,
	`key` text,
	`is_vocal` integer,
	`grid_offset_ms` integer DEFAULT 0 NOT NULL,
	`is_grid_confident` integer DEFAULT true NOT NULL,
	`stem_levels` text,
	`marks` text DEFAULT '[]' NOT NULL,
	`has_art` integer DEFAULT false NOT NULL,
	`pair_id` text,
	`catalog_index` integer,
	`original_file_name` text,
	`idempotency_key` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tracks_idempotency` ON `tracks` (`owner_id`,`idempotency_key`);--> statement-breakpoint
CREATE TABLE `unlocks` (
	`user_id` text NOT NULL,
	`track_id` text NOT NULL,
	`at` integer NOT NULL,
	PRIMARY KEY(`user_id`, `track_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`track_id`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `unlocks_track` ON `unlocks` (`track_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`provider` text NOT NULL,
	`subject` text NOT NULL,
	`email` text NOT NULL,
	`password_hash` text,
	`premium_until` integer,
	`credits` integer DEFAULT 0 NOT NULL,
	`free_separations_used` integer DEFAULT 0 NOT NULL,
	`period_start` text,
	`created_at` integer NOT NULL,
	CONSTRAINT "users_credits_nonnegative" CHECK("users"."credits" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_identity` ON `users` (`provider`,`subject`);