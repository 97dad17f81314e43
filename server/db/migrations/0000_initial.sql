CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ticket_id" uuid,
	"store_id" uuid NOT NULL,
	"person_key" uuid NOT NULL,
	"scores" smallint[] NOT NULL,
	"comment" text,
	"gender" text NOT NULL,
	"age_band" text,
	"style" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"counted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "answers_ticketId_unique" UNIQUE("ticket_id")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"by" text NOT NULL,
	"subject" text NOT NULL,
	"summary" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "draw_results" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"prize" text,
	"voucher_code" text,
	"redeemed_at" timestamp (3) with time zone,
	"redeemed_by" text,
	CONSTRAINT "draw_results_user_id_month_pk" PRIMARY KEY("user_id","month")
);
--> statement-breakpoint
CREATE TABLE "draw_rules" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"sponsor" text NOT NULL,
	"selection_method" text NOT NULL,
	"entry_deadline" text NOT NULL,
	"award_date" text NOT NULL,
	CONSTRAINT "draw_rules_only_row" CHECK ("draw_rules"."only_row")
);
--> statement-breakpoint
CREATE TABLE "draws" (
	"month" text PRIMARY KEY NOT NULL,
	"prizes" jsonb NOT NULL,
	"run_at" timestamp (3) with time zone,
	"run_by" text,
	"entrants" integer DEFAULT 0 NOT NULL,
	"winners" integer DEFAULT 0 NOT NULL,
	"redeemed" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cut_models" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "cut_models_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"image_key" text NOT NULL,
	"gender" text NOT NULL,
	"length" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"email" text PRIMARY KEY NOT NULL,
	"role" text NOT NULL,
	"store_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"topic" text PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "satisfaction_grades" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"grades" text NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "service_turns" (
	"service" text PRIMARY KEY NOT NULL,
	"next_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "station_searches" (
	"key" text PRIMARY KEY NOT NULL,
	"stations" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"open_hours" jsonb NOT NULL,
	"seats" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" text
);
--> statement-breakpoint
CREATE TABLE "stamps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"month" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stamps_one_per_ticket" UNIQUE("ticket_id")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"store_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"day" date NOT NULL,
	"nth_of_day" smallint DEFAULT 1 NOT NULL,
	"scanned_at" timestamp (3) with time zone NOT NULL,
	"child_age_band" text,
	"idempotency_key" text,
	CONSTRAINT "tickets_barcode_unique" UNIQUE("barcode"),
	CONSTRAINT "tickets_daily_limit" UNIQUE("user_id","day","nth_of_day")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"entrant_key" text,
	"person_secret" uuid DEFAULT gen_random_uuid(),
	"refused_scans" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"is_new" boolean DEFAULT true NOT NULL,
	"nickname" text DEFAULT '' NOT NULL,
	"gender" text DEFAULT 'unstated' NOT NULL,
	"age_band" text,
	"preferred_style" text DEFAULT 'other' NOT NULL,
	"station_name" text,
	"station_lat" double precision,
	"station_lon" double precision,
	"cut_interval_days" integer DEFAULT 30 NOT NULL,
	"reminder_on" boolean DEFAULT false NOT NULL,
	"last_cut_at" timestamp (3) with time zone,
	"push_token" text,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "desk_entries" (
	"store_id" uuid NOT NULL,
	"desk" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "desk_entries_store_id_desk_pk" PRIMARY KEY("store_id","desk")
);
--> statement-breakpoint
CREATE TABLE "live_waits" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"waiting" smallint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wait_samples" (
	"store_id" uuid NOT NULL,
	"day" date NOT NULL,
	"slot" smallint NOT NULL,
	"waiting" smallint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wait_samples_store_id_day_slot_pk" PRIMARY KEY("store_id","day","slot")
);
--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_results" ADD CONSTRAINT "draw_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "satisfaction_grades" ADD CONSTRAINT "satisfaction_grades_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamps" ADD CONSTRAINT "stamps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamps" ADD CONSTRAINT "stamps_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "desk_entries" ADD CONSTRAINT "desk_entries_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_waits" ADD CONSTRAINT "live_waits_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wait_samples" ADD CONSTRAINT "wait_samples_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "answers_by_store" ON "answers" USING btree ("store_id","created_at");--> statement-breakpoint
CREATE INDEX "answers_uncounted" ON "answers" USING btree ("store_id") WHERE not "answers"."counted";--> statement-breakpoint
CREATE UNIQUE INDEX "draw_results_by_voucher" ON "draw_results" USING btree ("voucher_code") WHERE "draw_results"."voucher_code" is not null;--> statement-breakpoint
CREATE INDEX "station_searches_by_expiry" ON "station_searches" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "stores_code_unique" ON "stores" USING btree (upper("code"));--> statement-breakpoint
CREATE INDEX "stamps_by_user" ON "stamps" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "stamps_by_month" ON "stamps" USING btree ("month");--> statement-breakpoint
CREATE INDEX "tickets_by_store" ON "tickets" USING btree ("store_id");