ALTER TABLE "matches" ADD COLUMN "reported_result" json;--> statement-breakpoint
ALTER TABLE "pass_closings" RENAME COLUMN "pass_id" TO "target";--> statement-breakpoint
-- The target of a revoked pass is no longer known.
DELETE FROM "pass_closings" WHERE "target" NOT IN (SELECT "id" FROM "passes");--> statement-breakpoint
UPDATE "pass_closings" SET "target" = "passes"."target" FROM "passes" WHERE "passes"."id" = "pass_closings"."target";
