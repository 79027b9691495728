CREATE TABLE `local_reports` (
	`local_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`listed_at` text NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `local_reports_state` ON `local_reports` (`state`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`starts_at` text NOT NULL,
	`ends_at` text NOT NULL,
	`category` text NOT NULL,
	`place_id` text,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `events_starts_at` ON `events` (`starts_at`,`ends_at`);--> statement-breakpoint
CREATE INDEX `events_place_id` ON `events` (`place_id`);--> statement-breakpoint
CREATE TABLE `news` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`published_at` text NOT NULL,
	`warning_expires_at` text,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `news_published_at` ON `news` (`published_at`,`id`);--> statement-breakpoint
CREATE INDEX `news_warning_expires_at` ON `news` (`warning_expires_at`);--> statement-breakpoint
CREATE TABLE `offers` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`place_id` text NOT NULL,
	`starts_at` text NOT NULL,
	`ends_at` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `offers_place_id` ON `offers` (`place_id`);--> statement-breakpoint
CREATE INDEX `offers_ends_at` ON `offers` (`ends_at`);--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`address` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`length_km` real NOT NULL,
	`ascent_m` real NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tours` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`name` text NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `thumbnails` (
	`media_url` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_events` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`starts_at` text NOT NULL,
	`ends_at` text NOT NULL,
	`category` text NOT NULL,
	`place_id` text,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_news` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`published_at` text NOT NULL,
	`warning_expires_at` text,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_offers` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`place_id` text NOT NULL,
	`starts_at` text NOT NULL,
	`ends_at` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_places` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`address` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_routes` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`length_km` real NOT NULL,
	`ascent_m` real NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_tours` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`search_key` text NOT NULL,
	`image_urls` text NOT NULL,
	`name` text NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `municipalities` (
	`id` integer PRIMARY KEY NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_checkpoints` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`app_version` text NOT NULL,
	`generation` integer NOT NULL,
	`is_reset_pending` integer NOT NULL,
	`last_sync_at` text
);
