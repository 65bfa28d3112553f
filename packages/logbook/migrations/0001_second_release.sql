ALTER TABLE `repairs` ADD `media_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `trip_routes` ADD `splits` blob;--> statement-breakpoint
ALTER TABLE `repair_hints` ADD `version` integer DEFAULT 1 NOT NULL;