ALTER TABLE "passes" RENAME COLUMN "court" TO "target";--> statement-breakpoint
ALTER TABLE "passes" DROP CONSTRAINT "passes_owner_id_tournament_id_court_pk";--> statement-breakpoint
ALTER TABLE "passes" ALTER COLUMN "target" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_owner_id_tournament_id_target_pk" PRIMARY KEY("owner_id","tournament_id","target");
