-- A key could be used for several barcodes. It stays with the latest.
UPDATE "tickets" SET "idempotency_key" = NULL WHERE "id" IN (
	SELECT "id" FROM (
		SELECT "id", row_number() OVER (PARTITION BY "user_id", "idempotency_key" ORDER BY "scanned_at" DESC, "nth_of_day" DESC) AS "nth"
		FROM "tickets" WHERE "idempotency_key" IS NOT NULL
	) AS "keyed" WHERE "nth" > 1
);--> statement-breakpoint
CREATE SCHEMA "secrets";
--> statement-breakpoint
CREATE TABLE "daily_scans" (
	"day" date NOT NULL,
	"mark" text NOT NULL,
	"scans" smallint NOT NULL,
	CONSTRAINT "daily_scans_day_mark_pk" PRIMARY KEY("day","mark"),
	CONSTRAINT "daily_limit" CHECK ("daily_scans"."scans" <= 3)
);
--> statement-breakpoint
CREATE TABLE "departures" (
	"mark" text PRIMARY KEY NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets"."mark_key" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tickets" DROP CONSTRAINT "tickets_daily_limit";--> statement-breakpoint
ALTER TABLE "draw_rules" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "draw_rules" ADD COLUMN "updated_by" text;--> statement-breakpoint
ALTER TABLE "draws" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "draws" ADD COLUMN "updated_by" text;--> statement-breakpoint
ALTER TABLE "draws" ADD COLUMN "unverified_entrants" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "satisfaction_grades" ADD COLUMN "basis" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "satisfaction_grades" ADD COLUMN "last_month" jsonb;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "verified" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "departures_by_end" ON "departures" USING btree ("until");--> statement-breakpoint
CREATE INDEX "users_by_mailbox" ON "users" USING btree ("entrant_key");--> statement-breakpoint
ALTER TABLE "tickets" DROP COLUMN "nth_of_day";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "person_secret";--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_one_per_key" UNIQUE("user_id","idempotency_key");--> statement-breakpoint
INSERT INTO "secrets"."mark_key" DEFAULT VALUES;--> statement-breakpoint
-- The day's three tickets now belong to the mailbox.
INSERT INTO "daily_scans" ("day", "mark", "scans")
SELECT "day", encode(sha256(((SELECT "key" FROM "secrets"."mark_key")::text || "entrant_key")::bytea), 'base64'), least(count(*), 3)
FROM "tickets" JOIN "users" ON "users"."id" = "user_id"
WHERE "day" >= (SELECT max("day") - 2 FROM "tickets") AND "entrant_key" IS NOT NULL
GROUP BY "day", "entrant_key";--> statement-breakpoint
-- So do stored answers. Gmail's dots cannot be told from a digest, and follow at the account's next request.
UPDATE "answers" SET "person_key" = md5("entrant_key" || "answers"."store_id"::text)::uuid
FROM "tickets" JOIN "users" ON "users"."id" = "user_id"
WHERE "tickets"."id" = "ticket_id" AND "entrant_key" IS NOT NULL;--> statement-breakpoint
-- A first sign-in uploaded untouched defaults, which then wiped the settings of the next device.
UPDATE "users" SET "is_new" = true
WHERE NOT "is_new" AND ("nickname", "gender", "preferred_style", "cut_interval_days", "reminder_on") = ('', 'unstated', 'other', 30, false)
	AND num_nonnulls("age_band", "station_name", "station_lat", "station_lon") = 0
	AND ("last_cut_at" IS NULL OR EXISTS (SELECT FROM "tickets" WHERE "user_id" = "users"."id" AND "scanned_at" = "last_cut_at"));--> statement-breakpoint
-- A stamp that came just after its month's draw took part in none. It enters the next.
UPDATE "stamps" SET "month" = (SELECT to_char((max("month") || '-01')::date + interval '1 month', 'YYYY-MM') FROM "draws" WHERE "run_at" IS NOT NULL)
WHERE "month" IN (SELECT "month" FROM "draws" WHERE "run_at" IS NOT NULL)
	AND NOT EXISTS (SELECT FROM "draw_results" WHERE "user_id" = "stamps"."user_id" AND "month" = "stamps"."month");--> statement-breakpoint
-- No ticket was verified before stores had a feed.
UPDATE "draws" SET "unverified_entrants" = "entrants";
