ALTER TABLE "answers" ADD COLUMN "comment_hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "changes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "store_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "image_key" text;--> statement-breakpoint
CREATE INDEX "audit_log_by_store" ON "audit_log" USING gin ("store_ids");--> statement-breakpoint
-- Earlier entries name their stores only by code, in their summaries.
UPDATE "audit_log" SET "store_ids" = array(
	SELECT "id" FROM "stores" WHERE upper("code") = ANY (regexp_split_to_array(upper(coalesce(
		substring("summary" from '^\w+ store (\w+) '),
		substring("summary" from '^Removed .* of store (\w+),'),
		substring("summary" from '^Made \S+ staff of (.*)$'),
		substring("summary" from '^\w+ the feed key .* for (\w+)$'),
		regexp_replace(substring("summary" from '^Imported stores:[^(]*\((.*)\)'), '\).*\(', ',')
	)), '[^A-Z0-9]+'))
) WHERE "subject" IN ('store', 'role', 'import', 'feed');
