ALTER TABLE `repairs` ADD `media_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `trip_routes` ADD `splits` blob;