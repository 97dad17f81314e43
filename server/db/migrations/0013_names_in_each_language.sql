ALTER TABLE "holidays" ADD COLUMN "names" jsonb;--> statement-breakpoint
ALTER TABLE "draw_results" ADD COLUMN "prize_names" jsonb;--> statement-breakpoint
ALTER TABLE "draw_rules" ADD COLUMN "texts" jsonb;