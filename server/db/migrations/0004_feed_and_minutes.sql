CREATE TABLE "feed_days" (
	"store_id" uuid NOT NULL,
	"day" date NOT NULL,
	"tickets" json NOT NULL,
	CONSTRAINT "feed_days_store_id_day_pk" PRIMARY KEY("store_id","day")
);
--> statement-breakpoint
CREATE TABLE "feed_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"store_id" uuid,
	"hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" text NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "feed_keys_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "feed_stores" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"is_connected" boolean DEFAULT false NOT NULL,
	"heard_at" timestamp (3) with time zone,
	"pace" json,
	"upkeep_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "live_waits" ADD COLUMN "cutting" smallint;--> statement-breakpoint
ALTER TABLE "live_waits" ADD COLUMN "minutes" integer[];--> statement-breakpoint
ALTER TABLE "wait_samples" ADD COLUMN "is_fed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "wait_samples" ADD COLUMN "renewals" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "feed_days" ADD CONSTRAINT "feed_days_store_id_feed_stores_store_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."feed_stores"("store_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_keys" ADD CONSTRAINT "feed_keys_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_stores" ADD CONSTRAINT "feed_stores_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;