CREATE TABLE "staff_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	CONSTRAINT "staff_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "throttle_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"search_key" text NOT NULL,
	"place_ids" text[] NOT NULL,
	"access_code_hash" text NOT NULL,
	"session_version" integer DEFAULT 0 NOT NULL,
	"is_suspended" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "businesses_accessCodeHash_unique" UNIQUE("access_code_hash")
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"type" text NOT NULL,
	"id" text NOT NULL,
	"item" json NOT NULL,
	"search_key" text NOT NULL,
	"sort_key" text NOT NULL,
	"place_id" text GENERATED ALWAYS AS (item ->> 'placeId') STORED,
	"business_id" text GENERATED ALWAYS AS (item ->> 'businessId') STORED,
	"series_id" text GENERATED ALWAYS AS (item ->> 'seriesId') STORED,
	"panorama_tour_id" text GENERATED ALWAYS AS (item ->> 'panoramaTourId') STORED,
	"status" text GENERATED ALWAYS AS (item ->> 'status') STORED,
	"ends_at" text GENERATED ALWAYS AS (item ->> 'endsAt') STORED,
	CONSTRAINT "content_items_type_id_pk" PRIMARY KEY("type","id")
);
--> statement-breakpoint
CREATE TABLE "import_records" (
	"type" text NOT NULL,
	"id" text NOT NULL,
	"source" text NOT NULL,
	"source_key" text NOT NULL,
	"opening_hours_expression" text,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "import_records_type_id_pk" PRIMARY KEY("type","id")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" text PRIMARY KEY NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"full" "bytea" NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offer_takedowns" (
	"offer_id" text PRIMARY KEY NOT NULL,
	"taken_down_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_commits" (
	"token" uuid PRIMARY KEY NOT NULL,
	"last_revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_entries" (
	"type" text NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"payload" json,
	CONSTRAINT "sync_entries_type_id_pk" PRIMARY KEY("type","id"),
	CONSTRAINT "sync_entries_revision_unique" UNIQUE("revision")
);
--> statement-breakpoint
CREATE TABLE "sync_state" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"municipality" json,
	"municipality_revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cached_tiles" (
	"url_hash" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "businesses_list_index" ON "businesses" USING btree ("search_key","id");--> statement-breakpoint
CREATE INDEX "content_items_list_index" ON "content_items" USING btree ("type","sort_key","id");--> statement-breakpoint
CREATE INDEX "content_items_place_index" ON "content_items" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "content_items_business_index" ON "content_items" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "content_items_series_index" ON "content_items" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "import_records_source_index" ON "import_records" USING btree ("type","source");--> statement-breakpoint
CREATE INDEX "cached_tiles_age_index" ON "cached_tiles" USING btree ("fetched_at");