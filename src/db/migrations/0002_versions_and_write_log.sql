-- version3/copyVersion2Rows.ts fills the new tables from the old_ copies, then drops those.
DROP TABLE `session_summaries`;
--> statement-breakpoint
ALTER TABLE `samples` ADD `over_range_afr` real;
--> statement-breakpoint
CREATE TABLE `old_controller_maps` AS SELECT * FROM `controller_maps` ORDER BY rowid;
DROP TABLE `controller_maps`;
--> statement-breakpoint
CREATE TABLE `old_devices` AS SELECT * FROM `devices` ORDER BY rowid;
DROP TABLE `devices`;
--> statement-breakpoint
CREATE TABLE `old_fuel_maps` AS SELECT * FROM `fuel_maps` ORDER BY rowid;
DROP TABLE `fuel_maps`;
--> statement-breakpoint
CREATE TABLE `old_preferences` AS SELECT * FROM `preferences` ORDER BY rowid;
DROP TABLE `preferences`;
--> statement-breakpoint
CREATE TABLE `old_row_targets` AS SELECT * FROM `row_targets` ORDER BY rowid;
DROP TABLE `row_targets`;
--> statement-breakpoint
CREATE TABLE `old_sessions` AS SELECT * FROM `sessions` ORDER BY rowid;
DROP TABLE `sessions`;
--> statement-breakpoint
CREATE TABLE `old_spoof_settings` AS SELECT * FROM `spoof_settings` ORDER BY rowid;
DROP TABLE `spoof_settings`;
--> statement-breakpoint
CREATE TABLE `old_tps_calibrations` AS SELECT * FROM `tps_calibrations` ORDER BY rowid;
DROP TABLE `tps_calibrations`;
--> statement-breakpoint
CREATE TABLE `controller_maps` (
	`serial` text PRIMARY KEY NOT NULL,
	`last_read_hash` text
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`serial` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`firmware_version` text NOT NULL,
	`last_connected_at` text NOT NULL,
	`tps_calibrated` integer NOT NULL,
	`hot_limit_c` real,
	`dismissed_next_step` text
);
--> statement-breakpoint
CREATE TABLE `firmware_jobs` (
	`serial` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`from_version` text NOT NULL,
	`to_version` text NOT NULL,
	`file_size` integer NOT NULL,
	`state` text NOT NULL,
	`started_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fuel_maps` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`serial` text,
	`source` text NOT NULL,
	`is_original` integer NOT NULL,
	`version_number` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`last_written_at` text,
	`ecu_hash` text
);
--> statement-breakpoint
CREATE TABLE `log_entries` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`line` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `map_drafts` (
	`map_id` text PRIMARY KEY NOT NULL,
	`base_table_hash` text NOT NULL,
	`cells` text NOT NULL,
	`source_name` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`map_id`) REFERENCES `fuel_maps`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `map_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`map_id` text NOT NULL,
	`version_number` integer NOT NULL,
	`table_hash` text NOT NULL,
	`note` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`map_id`) REFERENCES `fuel_maps`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `map_versions_number` ON `map_versions` (`map_id`,`version_number`);
--> statement-breakpoint
CREATE INDEX `map_versions_table_hash` ON `map_versions` (`table_hash`);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`temp_unit` text NOT NULL,
	`afr_mode` text NOT NULL,
	`sample_rate_hz` integer NOT NULL,
	`appearance` text NOT NULL,
	`linked_device_id` text,
	`linked_serial` text,
	`is_alert_sound_enabled` integer DEFAULT true NOT NULL,
	`last_backup_at` text
);
--> statement-breakpoint
CREATE TABLE `row_targets` (
	`serial` text NOT NULL,
	`tps_pct` real NOT NULL,
	`afr` real NOT NULL,
	`is_enabled` integer NOT NULL,
	PRIMARY KEY(`serial`, `tps_pct`)
);
--> statement-breakpoint
CREATE TABLE `session_caches` (
	`session_id` text NOT NULL,
	`name` text NOT NULL,
	`input_key` text NOT NULL,
	`content` text NOT NULL,
	PRIMARY KEY(`session_id`, `name`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `session_markers` (
	`session_id` text NOT NULL,
	`t` integer NOT NULL,
	PRIMARY KEY(`session_id`, `t`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`serial` text NOT NULL,
	`device_id` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`sample_rate_hz` integer NOT NULL,
	`sample_count` integer NOT NULL,
	`state` text NOT NULL,
	`table_hash` text,
	`tps_calibration` text,
	`spoof_settings` text,
	`unseen_stop_reason` text,
	`is_deleted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_started_at` ON `sessions` (`started_at`);
--> statement-breakpoint
CREATE INDEX `sessions_table_hash` ON `sessions` (`table_hash`);
--> statement-breakpoint
CREATE TABLE `spoof_settings` (
	`serial` text PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`throttle_cap` integer NOT NULL,
	`rpm_correction` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tps_calibrations` (
	`serial` text PRIMARY KEY NOT NULL,
	`closed_raw` integer NOT NULL,
	`open_raw` integer NOT NULL,
	`captured_at` text
);
--> statement-breakpoint
CREATE TABLE `trim_tables` (
	`hash` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `write_log` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`serial` text NOT NULL,
	`subject` text NOT NULL,
	`origin` text NOT NULL,
	`created_at` text NOT NULL,
	`value_before` text,
	`value_after` text,
	`value_read_back` text,
	`reply` text,
	`is_reply_required` integer DEFAULT false NOT NULL,
	`outcome` text NOT NULL,
	`is_unseen` integer DEFAULT false NOT NULL,
	`version_id` text,
	`map_name` text,
	`version_number` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `write_log_id_unique` ON `write_log` (`id`);
--> statement-breakpoint
CREATE INDEX `write_log_subject` ON `write_log` (`serial`,`subject`);
--> statement-breakpoint
CREATE INDEX `write_log_value_read_back` ON `write_log` (`value_read_back`);
--> statement-breakpoint
CREATE INDEX `write_log_version_id` ON `write_log` (`version_id`);
