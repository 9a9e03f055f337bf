CREATE TABLE `row_targets` (
	`tps_pct` real PRIMARY KEY NOT NULL,
	`afr` real NOT NULL,
	`is_enabled` integer NOT NULL
);
