ALTER TABLE `repairs` ADD `media_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `trip_routes` ADD `splits` blob;--> statement-breakpoint
CREATE TABLE `ride_log` (
	`seq` integer PRIMARY KEY NOT NULL,
	`arrived_at_ms` integer,
	`uptime_ms` integer,
	`is_usable` integer NOT NULL,
	`sample` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ride_log_usable` ON `ride_log` (`seq`) WHERE "ride_log"."is_usable";--> statement-breakpoint
CREATE TABLE `ride_stages` (
	`end_seq` integer PRIMARY KEY NOT NULL,
	`seam` text NOT NULL,
	`point_count` integer NOT NULL,
	`pauses` text NOT NULL,
	`track` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `recording_sessions` ADD `draft_name` text;--> statement-breakpoint
INSERT INTO `ride_log` (`arrived_at_ms`, `is_usable`, `sample`)
SELECT `arrived_at_ms`, 1, `sample` FROM (
	SELECT 0 AS `at_ms`, 0 AS `turn`, `started_at_ms` AS `arrived_at_ms`, json_object('kind', 'start') AS `sample` FROM `recording_sessions`
	UNION ALL
	SELECT `time_ms`, 1, `time_ms`, json_object('kind', 'fix', 'timeMs', `time_ms`, 'lat', `lat`, 'lon', `lon`, 'elevM', `elev_m`, 'speedMps', `speed_mps`, 'accuracyM', `accuracy_m`)
	FROM `recording_fixes`, `recording_sessions` WHERE `time_ms` >= `started_at_ms`
	UNION ALL
	SELECT `mark`.`value` ->> 'atMs', 2 + `mark`.`key`, coalesce(`mark`.`value` ->> 'relaunchedAtMs', `mark`.`value` ->> 'atMs'), json_object('kind', replace(`mark`.`value` ->> 'kind', 'interruption', 'relaunch'))
	FROM `recording_sessions`, json_each(`marks`) AS `mark`
	UNION ALL
	SELECT `stopped_at_ms`, 1000000, `stopped_at_ms`, json_object('kind', 'stop') FROM `recording_sessions` WHERE `stopped_at_ms` IS NOT NULL
) ORDER BY `at_ms`, `turn`;--> statement-breakpoint
DROP TABLE `recording_fixes`;--> statement-breakpoint
ALTER TABLE `recording_sessions` DROP COLUMN `stopped_at_ms`;--> statement-breakpoint
ALTER TABLE `recording_sessions` DROP COLUMN `marks`;--> statement-breakpoint
CREATE TABLE `derived_versions` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`versions` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `ride_traces` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`trace` blob NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `ride_traces` SELECT `trip_id`, `trace` FROM `ride_summaries`;--> statement-breakpoint
ALTER TABLE `ride_summaries` DROP COLUMN `trace`;--> statement-breakpoint
DELETE FROM `follow_plans` WHERE `trip_id` NOT IN (SELECT `trip_id` FROM `recording_follows`);--> statement-breakpoint
INSERT OR IGNORE INTO `follow_plans` (`trip_id`, `direction`, `since_ms`)
SELECT `trip_id`, 'forward', 0 FROM `recording_follows` WHERE `trip_id` IN (SELECT `id` FROM `trips`);--> statement-breakpoint
DROP TABLE `recording_follows`;--> statement-breakpoint
UPDATE `bulk_results` SET `detail` = json_array(json_object('code', 'as-written', 'text', `detail`)) WHERE `detail` IS NOT NULL;--> statement-breakpoint
CREATE TABLE `cloud_entry_owners` (
	`key` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cloud_unclaimed_trips` (
	`trip_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `cloud_accounts` ADD `server_url` text;--> statement-breakpoint
ALTER TABLE `cloud_accounts` ADD `has_session_ended` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `cloud_accounts` ADD `hold_id` text;--> statement-breakpoint
ALTER TABLE `cloud_accounts` ADD `hold` text;--> statement-breakpoint
ALTER TABLE `cloud_links` ADD `owed_media_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `cloud_links` ADD `version` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `cloud_links` ADD `pending_deletion` text;--> statement-breakpoint
ALTER TABLE `cloud_links` ADD `is_replaced` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `cloud_links` ADD `has_bequest` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `identity` text;--> statement-breakpoint
ALTER TABLE `trips` ADD `history` text;--> statement-breakpoint
CREATE INDEX `trips_by_identity` ON `trips` (`identity`,`kind`,`started_at_ms`);--> statement-breakpoint
UPDATE `cloud_accounts` SET `server_url` = (SELECT `value` ->> '$' FROM `settings` WHERE `key` = 'serverUrl') WHERE `is_signed_in`;--> statement-breakpoint
INSERT OR IGNORE INTO `cloud_entry_owners` SELECT `key`, `user_id` FROM `settings`, `cloud_accounts`
WHERE `key` LIKE 'hiddenArea/%' AND `is_in_use` ORDER BY `cloud_accounts`.`rowid`;--> statement-breakpoint
UPDATE `cloud_links` SET `life_count` = `life_count` - 1, `wish` = 'away', `synced_revision` = `revision`
WHERE `life_count` % 2 = 1 AND `revision` <> `synced_revision`
	AND (`wish` = 'none' OR `user_id` NOT IN (SELECT `user_id` FROM `cloud_accounts` WHERE `is_signed_in`));--> statement-breakpoint
ALTER TABLE `bulk_results` ADD `identity` text;--> statement-breakpoint
ALTER TABLE `trips` ADD `sport` text DEFAULT 'cycling' NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `is_indoor` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `is_confirmed_ride` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `has_places` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `waypoints` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `laps` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `looks_driven` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `trip_pauses` ADD `found` blob;--> statement-breakpoint
CREATE TABLE `map_area_cells` (
	`area_id` text PRIMARY KEY NOT NULL,
	`cells` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `map_areas` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`state` text NOT NULL,
	`problem` text,
	`may_use_mobile_data` integer NOT NULL,
	`stored_cells` integer NOT NULL,
	`gaps` text NOT NULL,
	`renewed_cells` integer,
	`renewed_paths` text NOT NULL,
	`part` integer NOT NULL,
	`part_tiles` integer NOT NULL,
	`part_bytes` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`completed_at_ms` integer
);--> statement-breakpoint
CREATE TABLE `route_guides` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`guide` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `trips` ADD `has_corrected_heights` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `routes_by_date` ON `trips` (`deleted_at_ms`,`local_date`,`started_at_ms`,`id`) WHERE kind = 'route';--> statement-breakpoint
ALTER TABLE `trips` ADD `tags` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `tour_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `filing` text;--> statement-breakpoint
ALTER TABLE `trips` ADD `end_lat` real;--> statement-breakpoint
ALTER TABLE `trips` ADD `end_lon` real;--> statement-breakpoint
ALTER TABLE `trips` ADD `towns` text;--> statement-breakpoint
CREATE INDEX `tagged_trips` ON `trips` (`tags`,`deleted_at_ms`) WHERE tags <> '[]';--> statement-breakpoint
CREATE INDEX `tour_stages` ON `trips` (`tour_ids`,`deleted_at_ms`) WHERE tour_ids <> '[]';--> statement-breakpoint
CREATE TABLE `ride_squares` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`squares` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `square_visits` (
	`square` integer NOT NULL,
	`day` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`rides` integer NOT NULL,
	PRIMARY KEY(`square`, `day`, `started_at_ms`)
);
--> statement-breakpoint
CREATE TABLE `courses` (
	`id` text PRIMARY KEY NOT NULL,
	`found_on_trip_id` text,
	`start_lat` real NOT NULL,
	`length_m` real NOT NULL,
	`gradient` real,
	`matched_to_seq` integer DEFAULT 0 NOT NULL,
	`road` text NOT NULL,
	FOREIGN KEY (`found_on_trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `courses_by_trip` ON `courses` (`found_on_trip_id`);--> statement-breakpoint
CREATE TABLE `efforts` (
	`trip_id` text NOT NULL,
	`course_id` text NOT NULL,
	`from_m` real NOT NULL,
	`to_m` real NOT NULL,
	`time_s` real NOT NULL,
	PRIMARY KEY(`trip_id`, `course_id`, `from_m`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`course_id`) REFERENCES `courses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `efforts_by_time` ON `efforts` (`course_id`,`time_s`,`trip_id`);--> statement-breakpoint
CREATE TABLE `ride_reaches` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`trip_id` text NOT NULL,
	`south` real NOT NULL,
	`north` real NOT NULL,
	`cells` blob NOT NULL,
	`climbs` text NOT NULL,
	`climb_course_ids` text,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ride_reaches_tripId_unique` ON `ride_reaches` (`trip_id`);--> statement-breakpoint
CREATE TABLE `power_bests` (
	`trip_id` text NOT NULL,
	`duration_s` integer NOT NULL,
	`power_w` real NOT NULL,
	PRIMARY KEY(`trip_id`, `duration_s`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `power_bests_by_duration` ON `power_bests` (`duration_s`,`power_w`);--> statement-breakpoint
CREATE TABLE `ride_training` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`normalized_power_w` real,
	`power_s` integer NOT NULL,
	`avg_heart_rate_bpm` real,
	`heart_rate_s` integer NOT NULL,
	`totals` text NOT NULL,
	`histograms` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `recording_sessions` ADD `draft_labels` text;--> statement-breakpoint
DROP INDEX `trips_by_date`;--> statement-breakpoint
CREATE INDEX `trips_by_date` ON `trips` (`deleted_at_ms`,`local_date`,`started_at_ms`,`id`,`search_text`,`kind`,`bike`,`tags`,`distance_m`,`moving_s`,`elev_gain_m`,`in_totals`,`sport`,`looks_driven`,`is_confirmed_ride`,`is_indoor`,`has_places`);