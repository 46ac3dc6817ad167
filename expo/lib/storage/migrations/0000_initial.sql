CREATE TABLE `cached_lookups` (
	`subject` text NOT NULL,
	`topic` text NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`subject`, `topic`)
);
--> statement-breakpoint
CREATE TABLE `cost_estimates` (
	`vin` text PRIMARY KEY NOT NULL,
	`assumptions` text NOT NULL,
	`estimate` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`vin`) REFERENCES `garage_entries`(`vin`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `diagnoses` (
	`id` text PRIMARY KEY NOT NULL,
	`vin` text NOT NULL,
	`kind` text NOT NULL,
	`photo_name` text NOT NULL,
	`description` text NOT NULL,
	`likely_cause` text NOT NULL,
	`severity` text NOT NULL,
	`cost_low` integer,
	`cost_high` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`vin`) REFERENCES `garage_entries`(`vin`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `diagnoses_vin` ON `diagnoses` (`vin`);--> statement-breakpoint
CREATE TABLE `findings` (
	`vin` text NOT NULL,
	`category` text NOT NULL,
	`text` text NOT NULL,
	`flagged` integer NOT NULL,
	`included` integer NOT NULL,
	PRIMARY KEY(`vin`, `text`),
	FOREIGN KEY (`vin`) REFERENCES `garage_entries`(`vin`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `garage_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`vin` text NOT NULL,
	`year` integer,
	`make` text,
	`model` text,
	`saved_at` integer NOT NULL,
	`note` text,
	`asking_price` integer,
	`dash_miles` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `garage_entries_vin_unique` ON `garage_entries` (`vin`);--> statement-breakpoint
CREATE TABLE `inspection_answers` (
	`vin` text NOT NULL,
	`check_id` text NOT NULL,
	`result` text,
	`note` text,
	`photo_name` text,
	`seen_vin` text,
	PRIMARY KEY(`vin`, `check_id`),
	FOREIGN KEY (`vin`) REFERENCES `garage_entries`(`vin`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `price_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`vin` text NOT NULL,
	`asking_price` integer NOT NULL,
	`mileage` integer,
	`market_mean` integer NOT NULL,
	`diff_amount` integer NOT NULL,
	`diff_percent` real NOT NULL,
	`label` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`vin`) REFERENCES `garage_entries`(`vin`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `price_checks_vin` ON `price_checks` (`vin`);--> statement-breakpoint
CREATE TABLE `purchase_intents` (
	`id` text PRIMARY KEY NOT NULL,
	`vin` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recent_lookups` (
	`vin` text PRIMARY KEY NOT NULL,
	`year` integer,
	`make` text,
	`model` text,
	`looked_up_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`vin` text PRIMARY KEY NOT NULL,
	`report` text NOT NULL,
	FOREIGN KEY (`vin`) REFERENCES `garage_entries`(`vin`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `unlocks` (
	`vin` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`transaction_id` text,
	`product_id` text,
	`purchased_at` integer,
	`platform` text,
	`proof` text
);
