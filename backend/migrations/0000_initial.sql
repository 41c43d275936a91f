CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"refresh_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_workspace_key" UNIQUE("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"device_name" text,
	CONSTRAINT "pairing_codes_code_key" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"session_token_hash" text NOT NULL,
	"refresh_token_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	CONSTRAINT "token_pairs_session_key" UNIQUE("session_token_hash"),
	CONSTRAINT "token_pairs_refresh_key" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "import_chunks" (
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"byte_offset" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "import_chunks_import_id_byte_offset_pk" PRIMARY KEY("import_id","byte_offset")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"member_id" uuid,
	"file_name" text NOT NULL,
	"size_bytes" bigint DEFAULT 0 NOT NULL,
	"content_hash" text,
	"status" text NOT NULL,
	"progress_percent" integer DEFAULT 0 NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"options" jsonb,
	"summary" jsonb,
	"error" jsonb,
	"data_version" integer,
	"replaced_row_count" integer DEFAULT 0 NOT NULL,
	"is_revertible" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"completed_at" timestamp with time zone,
	CONSTRAINT "imports_workspace_key" UNIQUE("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"sales_scope" jsonb NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "members_workspace_key" UNIQUE("workspace_id","id"),
	CONSTRAINT "members_email_key" UNIQUE("email","workspace_id")
);
--> statement-breakpoint
CREATE TABLE "password_links" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "password_links_token_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "web_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "record_tombstones" (
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	CONSTRAINT "record_tombstones_workspace_id_member_id_id_pk" PRIMARY KEY("workspace_id","member_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"remote_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" integer NOT NULL,
	"change_id" text,
	"type" text NOT NULL,
	"customer" text NOT NULL,
	"contact_id" text,
	"date" date NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"amount" numeric,
	"currency" text,
	"line_items" jsonb NOT NULL,
	"discount_percent" numeric,
	"discount_amount" numeric,
	"valid_until" date,
	"search_text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "records_member_key" UNIQUE("workspace_id","member_id","id")
);
--> statement-breakpoint
CREATE TABLE "replaced_sales_lines" (
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"revenue" bigint NOT NULL,
	"date" date NOT NULL,
	"customer_key" integer,
	"product_key" integer,
	"category_key" integer,
	"region_key" integer,
	"country_key" integer,
	"city_key" integer,
	"segment_key" integer,
	"sales_rep_key" integer,
	"customer_number_key" integer,
	"profit" bigint,
	"quantity" bigint,
	"data_version" integer NOT NULL,
	"order_id" text COLLATE "C"
);
--> statement-breakpoint
CREATE TABLE "sales_datasets" (
	"workspace_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"data_version" integer NOT NULL,
	"line_count" bigint NOT NULL,
	"first_date" date,
	"last_date" date,
	"rollup_row_counts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sales_lines" (
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"revenue" bigint NOT NULL,
	"date" date NOT NULL,
	"customer_key" integer,
	"product_key" integer,
	"category_key" integer,
	"region_key" integer,
	"country_key" integer,
	"city_key" integer,
	"segment_key" integer,
	"sales_rep_key" integer,
	"customer_number_key" integer,
	"profit" bigint,
	"quantity" bigint,
	"data_version" integer NOT NULL,
	"order_id" text COLLATE "C"
);
--> statement-breakpoint
CREATE TABLE "sales_rollups" (
	"rollup_id" smallint NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"revenue" bigint NOT NULL,
	"date" date NOT NULL,
	"customer_key" integer,
	"product_key" integer,
	"category_key" integer,
	"region_key" integer,
	"country_key" integer,
	"city_key" integer,
	"segment_key" integer,
	"sales_rep_key" integer,
	"customer_number_key" integer,
	"profit" bigint,
	"quantity" bigint,
	"line_count" integer NOT NULL,
	"profit_line_count" integer NOT NULL,
	"quantity_line_count" integer NOT NULL,
	"order_line_count" integer,
	"whole_order_count" integer,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"order_id" text COLLATE "C"
);
--> statement-breakpoint
CREATE TABLE "sales_values" (
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"key" integer NOT NULL,
	"data_version" integer NOT NULL,
	"field" text NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	CONSTRAINT "sales_values_workspace_id_key_pk" PRIMARY KEY("workspace_id","key")
);
--> statement-breakpoint
CREATE TABLE "synonyms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"term" text NOT NULL,
	"normalized_term" text NOT NULL,
	"field" text NOT NULL,
	"value" text NOT NULL,
	CONSTRAINT "synonyms_term_key" UNIQUE("workspace_id","normalized_term")
);
--> statement-breakpoint
CREATE TABLE "competitors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"name" text NOT NULL,
	"keywords" jsonb NOT NULL,
	CONSTRAINT "competitors_workspace_key" UNIQUE("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "watch_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"sequence_number" bigserial NOT NULL,
	"competitor_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"category" text NOT NULL,
	"headline" text NOT NULL,
	"summary" text NOT NULL,
	"price_list" jsonb,
	"fingerprint" jsonb NOT NULL,
	"source_url" text NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "watch_items_workspace_key" UNIQUE("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "watch_reads" (
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "watch_reads_key" PRIMARY KEY("member_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "watch_sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"competitor_id" uuid NOT NULL,
	"url" text NOT NULL,
	"hostname" text NOT NULL,
	"outline" jsonb,
	"snapshot" json,
	"etag" text,
	"last_modified" text,
	"job_id" uuid,
	"next_check_at" timestamp with time zone NOT NULL,
	"blocked_until" timestamp with time zone,
	"last_checked_at" timestamp with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"error_code" text,
	"response_status" integer,
	CONSTRAINT "watch_sources_url_key" UNIQUE("workspace_id","competitor_id","url")
);
--> statement-breakpoint
CREATE TABLE "webhook_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"sequence_number" bigserial NOT NULL,
	"ordering_key" uuid NOT NULL,
	"message_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"event_type" text NOT NULL,
	"customer" text,
	"payload" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"job_id" uuid,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone,
	"last_attempt_at" timestamp with time zone,
	"response_status" integer,
	"error_code" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "webhooks" (
	"workspace_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"url" text NOT NULL,
	"secret" text NOT NULL,
	"is_enabled" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"workspace_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.workspace_id', true), '')::uuid NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"brand_primary" text,
	"logo_hash" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "member_fk" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "member_fk" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "device_fk" FOREIGN KEY ("workspace_id","device_id") REFERENCES "public"."devices"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_chunks" ADD CONSTRAINT "import_chunks_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_chunks" ADD CONSTRAINT "import_chunks_import_key" FOREIGN KEY ("workspace_id","import_id") REFERENCES "public"."imports"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "member_fk" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_links" ADD CONSTRAINT "password_links_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_links" ADD CONSTRAINT "member_fk" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "web_sessions" ADD CONSTRAINT "web_sessions_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "web_sessions" ADD CONSTRAINT "member_fk" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_tombstones" ADD CONSTRAINT "record_tombstones_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_tombstones" ADD CONSTRAINT "member_fk" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "member_fk" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales_datasets" ADD CONSTRAINT "sales_datasets_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synonyms" ADD CONSTRAINT "synonyms_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competitors" ADD CONSTRAINT "competitors_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "competitor_fk" FOREIGN KEY ("workspace_id","competitor_id") REFERENCES "public"."competitors"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_reads" ADD CONSTRAINT "watch_reads_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_reads" ADD CONSTRAINT "member_fk" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_reads" ADD CONSTRAINT "item_fk" FOREIGN KEY ("workspace_id","item_id") REFERENCES "public"."watch_items"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_sources" ADD CONSTRAINT "watch_sources_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_sources" ADD CONSTRAINT "competitor_fk" FOREIGN KEY ("workspace_id","competitor_id") REFERENCES "public"."competitors"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD CONSTRAINT "webhook_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."webhooks"("workspace_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "token_pairs_device_index" ON "token_pairs" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "web_sessions_member_index" ON "web_sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "records_date_index" ON "records" USING btree ("workspace_id","date","created_at","remote_id");--> statement-breakpoint
CREATE INDEX "sales_lines_date_index" ON "sales_lines" USING btree ("workspace_id","date");--> statement-breakpoint
CREATE INDEX "sales_lines_customer_index" ON "sales_lines" USING btree ("customer_key");--> statement-breakpoint
CREATE INDEX "sales_lines_product_index" ON "sales_lines" USING btree ("product_key");--> statement-breakpoint
CREATE INDEX "sales_rollups_date_index" ON "sales_rollups" USING btree ("workspace_id","rollup_id","date","region_key","sales_rep_key","category_key");--> statement-breakpoint
CREATE INDEX "sales_rollups_customer_index" ON "sales_rollups" USING btree ("customer_key") WHERE customer_key IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "competitors_name_index" ON "competitors" USING btree ("workspace_id",lower("name"));--> statement-breakpoint
CREATE INDEX "watch_items_order_index" ON "watch_items" USING btree ("workspace_id","published_at","sequence_number");--> statement-breakpoint
CREATE INDEX "watch_items_competitor_index" ON "watch_items" USING btree ("competitor_id","published_at","sequence_number");--> statement-breakpoint
CREATE INDEX "watch_reads_item_index" ON "watch_reads" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_sequence_index" ON "webhook_deliveries" USING btree ("workspace_id","sequence_number");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_ordering_index" ON "webhook_deliveries" USING btree ("workspace_id","ordering_key","sequence_number");