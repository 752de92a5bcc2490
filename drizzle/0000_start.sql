CREATE TABLE `counters` (
	`id` text PRIMARY KEY NOT NULL,
	`last` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`address` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`number` text NOT NULL,
	`customer_id` text,
	`customer_snapshot` text,
	`estimate_status` text,
	`voided` integer NOT NULL,
	`issue_date` text NOT NULL,
	`due_date` text,
	`valid_until` text,
	`currency` text NOT NULL,
	`discount_type` text NOT NULL,
	`discount_value` real NOT NULL,
	`deposit_type` text NOT NULL,
	`deposit_value` real NOT NULL,
	`tax_rate_pct` real NOT NULL,
	`terms` text NOT NULL,
	`notes` text NOT NULL,
	`job_address` text NOT NULL,
	`hide_rates` integer NOT NULL,
	`source_estimate_id` text,
	`job_text` text NOT NULL,
	`ai_drafted` integer NOT NULL,
	`needs_review` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`paid_date` text,
	`subtotal_cents` integer DEFAULT 0 NOT NULL,
	`discount_cents` integer DEFAULT 0 NOT NULL,
	`taxable_cents` integer DEFAULT 0 NOT NULL,
	`tax_cents` integer DEFAULT 0 NOT NULL,
	`total_cents` integer DEFAULT 0 NOT NULL,
	`balance_cents` integer DEFAULT 0 NOT NULL,
	`flagged_count` integer DEFAULT 0 NOT NULL,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_by_type` ON `documents` (`type`,`issue_date`,`created_at`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `documents_by_status` ON `documents` (`status`,`issue_date`,`created_at`,`id`,`due_date`,`currency`,`balance_cents`);--> statement-breakpoint
CREATE INDEX `documents_by_customer` ON `documents` (`customer_id`,`issue_date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `documents_by_number` ON `documents` (`number`,`type`);--> statement-breakpoint
CREATE INDEX `documents_by_estimate` ON `documents` (`source_estimate_id`);--> statement-breakpoint
CREATE TABLE `lines` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`kind` text NOT NULL,
	`description` text NOT NULL,
	`qty` real NOT NULL,
	`unit` text NOT NULL,
	`unit_price_cents` integer,
	`price_source` text NOT NULL,
	`price_item_id` text,
	`source_text` text NOT NULL,
	`flagged` integer NOT NULL,
	`flag_reason` text,
	`price_choices_cents` text NOT NULL,
	`taxable` integer NOT NULL,
	`sort` integer NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lines_by_document` ON `lines` (`document_id`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`is_deposit` integer NOT NULL,
	`amount_cents` integer NOT NULL,
	`date` text NOT NULL,
	`method` text,
	`note` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `payments_by_document` ON `payments` (`document_id`);--> statement-breakpoint
CREATE INDEX `payments_by_date` ON `payments` (`date`);--> statement-breakpoint
CREATE TABLE `price_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`unit` text NOT NULL,
	`unit_price_cents` integer NOT NULL,
	`aliases` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`text` text NOT NULL,
	`ai_written` integer NOT NULL,
	`shared_at` integer NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_by_document` ON `reminders` (`document_id`);--> statement-breakpoint
CREATE TABLE `signatures` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`name` text NOT NULL,
	`date` text NOT NULL,
	`path` text NOT NULL,
	`fingerprint` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `signatures_by_document` ON `signatures` (`document_id`);--> statement-breakpoint
CREATE TABLE `mirror_files` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`writer` text,
	`retired_at` integer
);
--> statement-breakpoint
CREATE TABLE `mirror_rows` (
	`id` text NOT NULL,
	`table_key` text NOT NULL,
	`owner` text NOT NULL,
	`life` integer NOT NULL,
	`since` integer NOT NULL,
	`stamps` text NOT NULL,
	`held` text,
	`file` integer,
	PRIMARY KEY(`id`, `table_key`)
);
--> statement-breakpoint
CREATE INDEX `mirror_rows_by_owner` ON `mirror_rows` (`owner`);--> statement-breakpoint
CREATE INDEX `mirror_rows_by_file` ON `mirror_rows` (`file`);--> statement-breakpoint
CREATE INDEX `mirror_rows_held` ON `mirror_rows` (`table_key`) WHERE held is not null;