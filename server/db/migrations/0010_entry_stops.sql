CREATE TABLE "entry_stops" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "entry_stops_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"store_id" uuid NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "live_waits" ADD COLUMN "cutting_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "entry_stops" ADD CONSTRAINT "entry_stops_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entry_stops_store_id_ends_at_index" ON "entry_stops" USING btree ("store_id","ends_at");--> statement-breakpoint
CREATE INDEX "entry_stops_ends_at_index" ON "entry_stops" USING btree ("ends_at");