CREATE TABLE "chain" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"support_contact" text NOT NULL,
	"stylist_language" text,
	"minutes_per_cut" integer NOT NULL,
	"policies" jsonb NOT NULL,
	"version" integer NOT NULL,
	"updated_by" text,
	CONSTRAINT "chain_only_row" CHECK ("chain"."only_row")
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"date" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "translations" jsonb DEFAULT '{}'::jsonb NOT NULL;