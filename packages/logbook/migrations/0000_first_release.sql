CREATE TABLE `bulk_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`file_names` text NOT NULL,
	`choices` text NOT NULL,
	`total` integer NOT NULL,
	`imported` integer DEFAULT 0 NOT NULL,
	`skipped` integer DEFAULT 0 NOT NULL,
	`failed` integer DEFAULT 0 NOT NULL,
	`undone` integer DEFAULT 0 NOT NULL,
	`strikes` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bulk_results` (
	`import_id` text NOT NULL,
	`key` text NOT NULL,
	`outcome` text NOT NULL,
	`title` text NOT NULL,
	`file_name` text,
	`detail` text,
	`trip_id` text,
	PRIMARY KEY(`import_id`, `key`),
	FOREIGN KEY (`import_id`) REFERENCES `bulk_imports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trip_digests` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`data` blob NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `follow_plans` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`direction` text NOT NULL,
	`since_ms` integer NOT NULL,
	`passes_skipped` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `known_routes` (
	`id` integer PRIMARY KEY NOT NULL,
	`length_m` real NOT NULL,
	`landmark_lat` real NOT NULL,
	`landmark_lon` real NOT NULL,
	`outline` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `known_routes_by_length` ON `known_routes` (`length_m`,`landmark_lat`,`landmark_lon`);--> statement-breakpoint
CREATE TABLE `trip_routes` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`route_id` integer NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`route_id`) REFERENCES `known_routes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `trips_by_route` ON `trip_routes` (`route_id`,`trip_id`);--> statement-breakpoint
CREATE TABLE `health_samples` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`distance_m` real NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`state` text DEFAULT 'absent' NOT NULL,
	`receipt` text
);
--> statement-breakpoint
CREATE TABLE `answered_media_offers` (
	`trip_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`kind` text NOT NULL,
	`key` text NOT NULL,
	`payload` text,
	`revision` integer DEFAULT 0 NOT NULL,
	`failures` integer DEFAULT 0 NOT NULL,
	`due_at_ms` integer,
	PRIMARY KEY(`kind`, `key`)
);
--> statement-breakpoint
CREATE INDEX `outbox_due` ON `outbox` (`kind`,`due_at_ms`);--> statement-breakpoint
CREATE TABLE `heat_edges` (
	`id` integer PRIMARY KEY NOT NULL,
	`rides` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `month_summaries` (
	`month` text PRIMARY KEY NOT NULL,
	`summary` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ride_summaries` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`summary` text NOT NULL,
	`trace` blob NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recording_fixes` (
	`time_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`elev_m` real,
	`speed_mps` real,
	`accuracy_m` real,
	PRIMARY KEY(`time_ms`, `lat`, `lon`)
);
--> statement-breakpoint
CREATE TABLE `recording_follows` (
	`trip_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recording_sessions` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`started_at_ms` integer NOT NULL,
	`stopped_at_ms` integer,
	`time_zone` text NOT NULL,
	`is_demo` integer NOT NULL,
	`marks` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `repair_hints` (
	`trip_id` text NOT NULL,
	`kind` text NOT NULL,
	`accident` text NOT NULL,
	`is_dismissed` integer NOT NULL,
	PRIMARY KEY(`trip_id`, `kind`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `repairs` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`original_ids` text NOT NULL,
	`result_ids` text NOT NULL,
	`is_acknowledged` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text,
	`updated_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cloud_accounts` (
	`user_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`is_signed_in` integer NOT NULL,
	`is_in_use` integer DEFAULT false NOT NULL,
	`fetches_new` integer,
	`backs_up_new` integer,
	`settings_etag` text
);
--> statement-breakpoint
CREATE TABLE `cloud_links` (
	`user_id` text NOT NULL,
	`trip_id` text NOT NULL,
	`wish` text NOT NULL,
	`life_count` integer DEFAULT 0 NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`synced_revision` integer DEFAULT 0 NOT NULL,
	`etag` text,
	`media_ids` text DEFAULT '[]' NOT NULL,
	`obstacle` text,
	PRIMARY KEY(`user_id`, `trip_id`)
);
--> statement-breakpoint
CREATE INDEX `cloud_links_by_trip` ON `cloud_links` (`trip_id`);--> statement-breakpoint
CREATE TABLE `cloud_loose_media` (
	`user_id` text NOT NULL,
	`media_id` text NOT NULL,
	PRIMARY KEY(`user_id`, `media_id`)
);
--> statement-breakpoint
CREATE TABLE `media_items` (
	`trip_id` text NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`taken_at_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`placed_by` text NOT NULL,
	`asset_id` text,
	`file_path` text,
	PRIMARY KEY(`trip_id`, `id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `media_by_id` ON `media_items` (`id`);--> statement-breakpoint
CREATE TABLE `track_chunks` (
	`trip_id` text NOT NULL,
	`position` integer NOT NULL,
	`data` blob NOT NULL,
	PRIMARY KEY(`trip_id`, `position`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trip_pauses` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`pauses` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`notes` text NOT NULL,
	`bike` text,
	`kind` text NOT NULL,
	`source` text NOT NULL,
	`in_totals` integer NOT NULL,
	`followed_trip_id` text,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer NOT NULL,
	`time_zone` text NOT NULL,
	`local_date` text NOT NULL,
	`start_lat` real NOT NULL,
	`start_lon` real NOT NULL,
	`start_place` text,
	`distance_m` real NOT NULL,
	`total_s` integer NOT NULL,
	`moving_s` integer NOT NULL,
	`avg_speed_mps` real NOT NULL,
	`max_speed_mps` real NOT NULL,
	`elev_gain_m` real,
	`elev_loss_m` real,
	`min_elev_m` real,
	`max_elev_m` real,
	`point_count` integer NOT NULL,
	`segment_count` integer NOT NULL,
	`thumbnail` text NOT NULL,
	`search_text` text NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`deleted_at_ms` integer,
	`deleted_because` text,
	`cloud_state` text DEFAULT 'local' NOT NULL,
	`health_written` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trips_by_start` ON `trips` (`deleted_at_ms`,`started_at_ms`,`id`);--> statement-breakpoint
CREATE INDEX `trips_by_date` ON `trips` (`deleted_at_ms`,`local_date`,`started_at_ms`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `trips_by_distance` ON `trips` (`deleted_at_ms`,`distance_m`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `trips_by_moving_time` ON `trips` (`deleted_at_ms`,`moving_s`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `trips_by_climb` ON `trips` (`deleted_at_ms`,`elev_gain_m`,`id`,`search_text`);