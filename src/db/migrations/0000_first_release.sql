CREATE TABLE `controller_maps` (
	`device_id` text PRIMARY KEY NOT NULL,
	`last_read_table` text,
	`previous_table` text,
	`has_unverified_write` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`firmware_version` text NOT NULL,
	`serial` text NOT NULL,
	`last_connected_at` text NOT NULL,
	`tps_calibrated` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fuel_maps` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`rpm_breakpoints` text NOT NULL,
	`tps_breakpoints` text NOT NULL,
	`cells` text NOT NULL,
	`source` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`last_written_at` text,
	`ecu_hash` text
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`temp_unit` text NOT NULL,
	`afr_mode` text NOT NULL,
	`sample_rate_hz` integer NOT NULL,
	`appearance` text NOT NULL,
	`linked_device_id` text
);
--> statement-breakpoint
CREATE TABLE `samples` (
	`session_id` text NOT NULL,
	`t` integer NOT NULL,
	`rpm` integer NOT NULL,
	`tps_pct` real,
	`afr` real,
	`coolant_c` real,
	`intake_c` real,
	`battery_v` real,
	PRIMARY KEY(`session_id`, `t`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `session_summaries` (
	`session_id` text PRIMARY KEY NOT NULL,
	`summary` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`device_id` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`sample_rate_hz` integer NOT NULL,
	`sample_count` integer NOT NULL,
	`state` text NOT NULL,
	`trim_table` text,
	`tps_calibration` text,
	`spoof_settings` text,
	`unseen_stop_reason` text
);
--> statement-breakpoint
CREATE INDEX `sessions_started_at` ON `sessions` (`started_at`);--> statement-breakpoint
CREATE TABLE `spoof_settings` (
	`device_id` text PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`throttle_cap` integer NOT NULL,
	`rpm_correction` text NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tps_calibrations` (
	`device_id` text PRIMARY KEY NOT NULL,
	`closed_raw` integer NOT NULL,
	`open_raw` integer NOT NULL,
	`captured_at` text,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
