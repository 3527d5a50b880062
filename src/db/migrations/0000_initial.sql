CREATE TABLE `boards` (
	`id` text PRIMARY KEY NOT NULL,
	`teamId` text NOT NULL,
	`name` text NOT NULL,
	`mode` text NOT NULL,
	`format` text NOT NULL,
	`view` text NOT NULL,
	`working` integer DEFAULT false NOT NULL,
	`boardId` text,
	`hasUnsavedChanges` integer DEFAULT false NOT NULL,
	`updatedAt` text NOT NULL,
	`captions` text NOT NULL,
	`items` text NOT NULL,
	FOREIGN KEY (`teamId`) REFERENCES `teams`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`boardId`) REFERENCES `boards`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `boards_team` ON `boards` (`teamId`,`working`);--> statement-breakpoint
CREATE UNIQUE INDEX `boards_working` ON `boards` (`teamId`) WHERE "working" = 1;--> statement-breakpoint
CREATE TABLE `appearances` (
	`gameId` text NOT NULL,
	`playerId` text NOT NULL,
	`rating` integer,
	PRIMARY KEY(`gameId`, `playerId`),
	FOREIGN KEY (`gameId`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`playerId`) REFERENCES `players`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "rating_range" CHECK("rating" between 1 and 10)
);
--> statement-breakpoint
CREATE INDEX `appearances_player` ON `appearances` (`playerId`);--> statement-breakpoint
CREATE TABLE `games` (
	`id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`format` text NOT NULL,
	`status` text DEFAULT 'scheduled' NOT NULL,
	`ourScore` integer DEFAULT 0 NOT NULL,
	`theirScore` integer DEFAULT 0 NOT NULL,
	`period` integer DEFAULT 1 NOT NULL,
	`clockMs` integer DEFAULT 0 NOT NULL,
	`runningSince` integer,
	`endedPeriodsMs` text DEFAULT '[]' NOT NULL,
	`timing` text,
	`notes` text DEFAULT '' NOT NULL,
	`lineupId` text,
	`slots` text DEFAULT '[]' NOT NULL,
	`starters` text DEFAULT '{}' NOT NULL,
	`squad` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`lineupId`) REFERENCES `lineups`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "status_enum" CHECK("status" in ('scheduled', 'live', 'final'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `games_live` ON `games` (`status`) WHERE "status" = 'live';--> statement-breakpoint
CREATE TABLE `matchEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`gameId` text NOT NULL,
	`sequence` integer NOT NULL,
	`kind` text NOT NULL,
	`playerId` text,
	`period` integer,
	`clockMs` integer,
	`createdAt` text NOT NULL,
	`batchId` text NOT NULL,
	`goalId` text,
	`penalty` text,
	`slotKey` text,
	`shift` integer,
	FOREIGN KEY (`gameId`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`playerId`) REFERENCES `players`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`goalId`) REFERENCES `matchEvents`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "assist_link" CHECK(("kind" = 'assist') = ("goalId" is not null))
);
--> statement-breakpoint
CREATE INDEX `matchEvents_game` ON `matchEvents` (`gameId`);--> statement-breakpoint
CREATE INDEX `matchEvents_player` ON `matchEvents` (`playerId`);--> statement-breakpoint
CREATE UNIQUE INDEX `matchEvents_assist` ON `matchEvents` (`goalId`) WHERE "goalId" is not null;--> statement-breakpoint
CREATE TABLE `rotationPlans` (
	`gameId` text PRIMARY KEY NOT NULL,
	`shiftsPerPeriod` integer NOT NULL,
	`anyRole` integer DEFAULT false NOT NULL,
	`pins` text NOT NULL,
	`shifts` text NOT NULL,
	`inputKey` text NOT NULL,
	FOREIGN KEY (`gameId`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "shiftsPerPeriod_range" CHECK("shiftsPerPeriod" between 1 and 6)
);
--> statement-breakpoint
CREATE TABLE `formations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`mode` text NOT NULL,
	`format` text NOT NULL,
	`group` text NOT NULL,
	`slots` text NOT NULL,
	`builtIn` integer DEFAULT false NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	CONSTRAINT "name_length" CHECK(length("name") between 1 and 40),
	CONSTRAINT "group_enum" CHECK("group" in ('attack', 'midfield', 'defense', 'balanced'))
);
--> statement-breakpoint
CREATE TABLE `lineupAssignments` (
	`lineupId` text NOT NULL,
	`slotKey` text NOT NULL,
	`playerId` text NOT NULL,
	PRIMARY KEY(`lineupId`, `slotKey`),
	FOREIGN KEY (`lineupId`) REFERENCES `lineups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`playerId`) REFERENCES `players`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `lineupAssignments_player` ON `lineupAssignments` (`playerId`,`lineupId`);--> statement-breakpoint
CREATE TABLE `lineups` (
	`id` text PRIMARY KEY NOT NULL,
	`teamId` text NOT NULL,
	`mode` text NOT NULL,
	`formationId` text NOT NULL,
	`name` text NOT NULL,
	`working` integer DEFAULT false NOT NULL,
	`sourceId` text,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`teamId`) REFERENCES `teams`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`formationId`) REFERENCES `formations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`sourceId`) REFERENCES `lineups`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `lineups_team` ON `lineups` (`teamId`);--> statement-breakpoint
CREATE UNIQUE INDEX `lineups_working` ON `lineups` (`teamId`,`mode`) WHERE "working" = 1;--> statement-breakpoint
CREATE TABLE `attendance` (
	`eventId` text NOT NULL,
	`playerId` text NOT NULL,
	`absent` integer DEFAULT false NOT NULL,
	`arrival` text,
	`departure` text,
	PRIMARY KEY(`eventId`, `playerId`),
	FOREIGN KEY (`eventId`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`playerId`) REFERENCES `players`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attendance_player` ON `attendance` (`playerId`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`teamId` text NOT NULL,
	`seasonId` text NOT NULL,
	`type` text NOT NULL,
	`startAt` text NOT NULL,
	`opponent` text NOT NULL,
	`title` text NOT NULL,
	`location` text NOT NULL,
	`notes` text NOT NULL,
	`cancelled` integer DEFAULT false NOT NULL,
	`scrimmage` integer DEFAULT false NOT NULL,
	`seriesId` text,
	`sourceUid` text,
	`sourceOccurrence` text DEFAULT '' NOT NULL,
	`sourceDetails` text,
	FOREIGN KEY (`teamId`) REFERENCES `teams`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`seasonId`) REFERENCES `seasons`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "type_enum" CHECK("type" in ('game', 'training'))
);
--> statement-breakpoint
CREATE INDEX `events_start` ON `events` (`teamId`,`startAt`);--> statement-breakpoint
CREATE INDEX `events_season` ON `events` (`seasonId`);--> statement-breakpoint
CREATE TABLE `players` (
	`id` text PRIMARY KEY NOT NULL,
	`teamId` text NOT NULL,
	`name` text NOT NULL,
	`number` integer NOT NULL,
	`position` text NOT NULL,
	`secondPositions` text NOT NULL,
	`shooting` integer NOT NULL,
	`passing` integer NOT NULL,
	`defense` integer NOT NULL,
	`speed` integer NOT NULL,
	`strength` integer NOT NULL,
	`agility` integer NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`createdAt` text NOT NULL,
	`archivedAt` text,
	FOREIGN KEY (`teamId`) REFERENCES `teams`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "name_length" CHECK(length("name") between 1 and 40),
	CONSTRAINT "position_enum" CHECK("position" in ('A', 'M', 'D', 'G')),
	CONSTRAINT "number_range" CHECK("number" between 0 and 99),
	CONSTRAINT "shooting_range" CHECK("shooting" between 1 and 99),
	CONSTRAINT "passing_range" CHECK("passing" between 1 and 99),
	CONSTRAINT "defense_range" CHECK("defense" between 1 and 99),
	CONSTRAINT "speed_range" CHECK("speed" between 1 and 99),
	CONSTRAINT "strength_range" CHECK("strength" between 1 and 99),
	CONSTRAINT "agility_range" CHECK("agility" between 1 and 99)
);
--> statement-breakpoint
CREATE INDEX `players_team` ON `players` (`teamId`);--> statement-breakpoint
CREATE UNIQUE INDEX `players_active_number` ON `players` (`teamId`,`number`) WHERE "archived" = 0;--> statement-breakpoint
CREATE TABLE `restorePoints` (
	`createdAt` text NOT NULL,
	`backup` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `seasons` (
	`id` text PRIMARY KEY NOT NULL,
	`teamId` text NOT NULL,
	`name` text NOT NULL,
	`ordinal` integer NOT NULL,
	FOREIGN KEY (`teamId`) REFERENCES `teams`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "name_length" CHECK(length("name") between 1 and 40)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `seasons_ordinal` ON `seasons` (`teamId`,`ordinal`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text,
	`defaultMode` text DEFAULT 'men' NOT NULL,
	`theme` text DEFAULT 'system' NOT NULL,
	`showsExtraEvents` integer DEFAULT true NOT NULL,
	`activeTeamId` text,
	`lastBackupAt` text,
	`adsRemoved` integer DEFAULT false NOT NULL,
	`premium` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`activeTeamId`) REFERENCES `teams`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "id_range" CHECK("id" between 1 and 1)
);
--> statement-breakpoint
CREATE TABLE `teams` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`mode` text NOT NULL,
	`format` text NOT NULL,
	`timing` text,
	`uniformId` text NOT NULL,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`uniformId`) REFERENCES `uniforms`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "name_length" CHECK(length("name") between 1 and 40),
	CONSTRAINT "mode_enum" CHECK("mode" in ('men', 'women')),
	CONSTRAINT "format_enum" CHECK("format" in ('full', '10v10', '8v8', '7v7', '6v6', 'sixes', '4v4'))
);
--> statement-breakpoint
CREATE TABLE `uniforms` (
	`id` text PRIMARY KEY NOT NULL,
	`presetKey` text,
	`pattern` text NOT NULL,
	`primary` text NOT NULL,
	`secondary` text NOT NULL,
	`numberColor` text NOT NULL,
	CONSTRAINT "pattern_enum" CHECK("pattern" in ('solid', 'vstripes', 'hstripe', 'sash', 'hoops', 'halves'))
);
