CREATE TABLE "imported_samples" (
	"store_id" uuid NOT NULL,
	"day" date NOT NULL,
	"slot" smallint NOT NULL,
	"waiting" smallint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"import_id" integer NOT NULL,
	CONSTRAINT "imported_samples_store_id_day_slot_import_id_pk" PRIMARY KEY("store_id","day","slot","import_id")
);
--> statement-breakpoint
CREATE TABLE "wait_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "wait_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"file_name" text NOT NULL,
	"by" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"stores" integer NOT NULL,
	"added" integer NOT NULL,
	"replaced" integer NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE INDEX "imported_samples_import" ON "imported_samples" USING btree ("import_id");--> statement-breakpoint
CREATE VIEW "public"."standing_samples" AS (
  select distinct on (store_id, day, slot) store_id, day, slot, waiting, at
  from (
    select store_id, day, slot, waiting, at, 0 as import_id from wait_samples
    union all
    select store_id, day, slot, waiting, at, import_id from imported_samples
  ) as layers
  order by store_id, day, slot, at desc, import_id desc);