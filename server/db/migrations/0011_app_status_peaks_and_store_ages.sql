CREATE TABLE "least_versions" (
	"platform" text PRIMARY KEY NOT NULL,
	"least" text NOT NULL,
	"store_url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"text" jsonb NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notice_only_row" CHECK ("notice"."only_row")
);
--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "created_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "wait_samples" ADD COLUMN "peak" smallint;