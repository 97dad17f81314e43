ALTER TABLE "live_waits" ADD COLUMN "heard_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "live_waits" SET "heard_at" = "feed_stores"."heard_at" FROM "feed_stores" WHERE "feed_stores"."store_id" = "live_waits"."store_id" AND "is_connected";
