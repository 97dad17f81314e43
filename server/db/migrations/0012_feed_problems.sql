ALTER TABLE "feed_stores" ADD COLUMN "watch" json;--> statement-breakpoint
ALTER TABLE "live_waits" ADD COLUMN "problem" text;--> statement-breakpoint
ALTER TABLE "live_waits" ADD COLUMN "line_revision" integer;