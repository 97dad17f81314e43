CREATE TABLE "operator_replies" (
	"by" text NOT NULL,
	"key" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"fingerprint" text NOT NULL,
	"result" json NOT NULL,
	CONSTRAINT "operator_replies_by_key_pk" PRIMARY KEY("by","key")
);
--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "event" jsonb;