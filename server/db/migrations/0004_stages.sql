-- Gathers each tournament of stored format 1 in its setup column. convertFormat1Tournaments then
-- converts it and writes its fixtures again, before the server takes a request.
UPDATE "tournaments" AS t SET "setup" = (t."setup"::jsonb || jsonb_build_object('schedule', t."schedule"::jsonb || jsonb_build_object('fixtures', (
	SELECT coalesce(jsonb_agg(
		jsonb_build_object('id', f."id", 'stage', f."stage", 'round', f."round", 'sides', f."sides", 'court', f."court",
			'time', to_char(f."time" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
		|| jsonb_strip_nulls(jsonb_build_object('group', f."group", 'places', f."places"))
		ORDER BY f."position"), '[]')
	FROM "fixtures" AS f WHERE f."owner_id" = t."owner_id" AND f."tournament_id" = t."id"
))))::json;--> statement-breakpoint
DELETE FROM "fixtures";--> statement-breakpoint
ALTER TABLE "fixtures" DROP CONSTRAINT "fixtures_owner_id_tournament_id_position_pk";--> statement-breakpoint
ALTER TABLE "fixtures" ADD CONSTRAINT "fixtures_owner_id_tournament_id_id_pk" PRIMARY KEY("owner_id","tournament_id","id");--> statement-breakpoint
ALTER TABLE "fixtures" DROP COLUMN "stage";--> statement-breakpoint
ALTER TABLE "fixtures" DROP COLUMN "round";--> statement-breakpoint
ALTER TABLE "fixtures" DROP COLUMN "group";--> statement-breakpoint
ALTER TABLE "fixtures" DROP COLUMN "places";--> statement-breakpoint
ALTER TABLE "fixtures" DROP COLUMN "sides";--> statement-breakpoint
ALTER TABLE "fixtures" DROP COLUMN "time";--> statement-breakpoint
ALTER TABLE "tournaments" DROP COLUMN "schedule";--> statement-breakpoint
ALTER TABLE "fixtures" ADD COLUMN "stage_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "fixtures" ADD COLUMN "details" json NOT NULL;
