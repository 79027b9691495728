CREATE TABLE "revoked_sessions" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"revoked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "devices" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"device_secret_hash" text NOT NULL,
	"push_token" text NOT NULL,
	"topics" text[] NOT NULL,
	"locale" text NOT NULL,
	"acknowledged_message_id" bigint DEFAULT 0 NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_deviceSecretHash_unique" UNIQUE("device_secret_hash"),
	CONSTRAINT "devices_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "import_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"options" json NOT NULL,
	"file_name" text NOT NULL,
	"file_bytes" "bytea",
	"state" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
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
CREATE TABLE "push_deliveries" (
	"device_row_id" integer NOT NULL,
	"message_id" bigint NOT NULL,
	CONSTRAINT "push_deliveries_device_row_id_message_id_pk" PRIMARY KEY("device_row_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"id" bigint PRIMARY KEY NOT NULL,
	"idempotency_key" text NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_messages_idempotencyKey_unique" UNIQUE("idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "report_counters" (
	"year" integer PRIMARY KEY NOT NULL,
	"serial_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_history" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "report_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"report_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text,
	"text" text,
	"recipient_email" text,
	"author_name" text,
	"request_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "report_history_requestHash_unique" UNIQUE("request_hash")
);
--> statement-breakpoint
CREATE TABLE "report_photos" (
	"report_id" uuid NOT NULL,
	"photo_index" integer NOT NULL,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	CONSTRAINT "report_photos_report_id_photo_index_pk" PRIMARY KEY("report_id","photo_index")
);
--> statement-breakpoint
CREATE TABLE "report_status_counts" (
	"status" text PRIMARY KEY NOT NULL,
	"report_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_subscriptions" (
	"report_id" uuid NOT NULL,
	"device_secret_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "report_subscriptions_report_id_device_secret_hash_pk" PRIMARY KEY("report_id","device_secret_hash")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference_number" text NOT NULL,
	"device_secret_hash" text NOT NULL,
	"local_id" text NOT NULL,
	"device_id" text,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"contact_name" text,
	"contact_email" text,
	"locale" text NOT NULL,
	"photo_count" integer NOT NULL,
	"status" text NOT NULL,
	"staff_reply" text,
	"search_key" text NOT NULL,
	"contact_search_key" text NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_referenceNumber_unique" UNIQUE("reference_number"),
	CONSTRAINT "reports_deviceSecretHash_localId_unique" UNIQUE("device_secret_hash","local_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"staff_user_id" uuid PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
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
ALTER TABLE "report_history" ADD CONSTRAINT "report_history_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_photos" ADD CONSTRAINT "report_photos_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_subscriptions" ADD CONSTRAINT "report_subscriptions_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_staff_user_id_staff_users_id_fk" FOREIGN KEY ("staff_user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "businesses_list_index" ON "businesses" USING btree ("search_key","id");--> statement-breakpoint
CREATE INDEX "content_items_list_index" ON "content_items" USING btree ("type","sort_key","id");--> statement-breakpoint
CREATE INDEX "content_items_place_index" ON "content_items" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "content_items_business_index" ON "content_items" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "content_items_series_index" ON "content_items" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "import_records_source_index" ON "import_records" USING btree ("type","source");--> statement-breakpoint
CREATE INDEX "report_history_report_id_index" ON "report_history" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "report_subscriptions_device_secret_hash_index" ON "report_subscriptions" USING btree ("device_secret_hash");--> statement-breakpoint
CREATE INDEX "reports_created_at_reference_number_index" ON "reports" USING btree ("created_at","reference_number");--> statement-breakpoint
CREATE INDEX "reports_status_created_at_reference_number_index" ON "reports" USING btree ("status","created_at","reference_number");--> statement-breakpoint
CREATE INDEX "reports_category_lat_index" ON "reports" USING btree ("category","lat");--> statement-breakpoint
CREATE INDEX "cached_tiles_age_index" ON "cached_tiles" USING btree ("fetched_at");