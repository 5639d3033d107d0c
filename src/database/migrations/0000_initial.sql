CREATE TABLE `gift_ideas` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text NOT NULL,
	`text` text NOT NULL,
	`given` integer NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `gift_ideas_person_id` ON `gift_ideas` (`person_id`);--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`calendar` text NOT NULL,
	`month` integer NOT NULL,
	`day` integer NOT NULL,
	`year` integer,
	`leap_month` integer NOT NULL,
	`offsets` text NOT NULL,
	`remind_time` text NOT NULL,
	`contact_id` text
);
--> statement-breakpoint
CREATE TABLE `item_history` (
	`normalized_name` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`list_kind` text NOT NULL,
	`unit_price` real,
	`last_used_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `list_items` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text NOT NULL,
	`name` text NOT NULL,
	`quantity` real NOT NULL,
	`unit_price` real,
	`checked` integer NOT NULL,
	`position` integer NOT NULL,
	`note` text NOT NULL,
	`reminder_at` text,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `list_items_list_id_checked` ON `list_items` (`list_id`,`checked`);--> statement-breakpoint
CREATE INDEX `list_items_reminder_at` ON `list_items` (`reminder_at`);--> statement-breakpoint
CREATE TABLE `lists` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`icon` text NOT NULL,
	`tint` text NOT NULL,
	`budget_cents` integer,
	`hide_checked` integer NOT NULL,
	`is_template` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `memos` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`pinned` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`book` text NOT NULL,
	`author` text NOT NULL,
	`page` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`currency_symbol` text,
	`default_reminder_time` text NOT NULL,
	`appearance` text NOT NULL,
	`backup_enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vault_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`iv` blob NOT NULL,
	`cipher` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vault_key_slots` (
	`name` text PRIMARY KEY NOT NULL,
	`alias` text NOT NULL,
	`iv` blob NOT NULL,
	`cipher` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vault_recovery_blocks` (
	`is_stale` integer NOT NULL,
	`salt` blob NOT NULL,
	`iteration_count` integer NOT NULL,
	`iv` blob NOT NULL,
	`cipher` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vault_secrets` (
	`name` text PRIMARY KEY NOT NULL,
	`iv` blob NOT NULL,
	`cipher` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vaults` (
	`id` text PRIMARY KEY NOT NULL,
	`data_key_id` text NOT NULL
);
