CREATE TABLE "pass_closings" (
	"owner_id" uuid NOT NULL,
	"match_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"pass_id" text NOT NULL,
	CONSTRAINT "pass_closings_owner_id_match_id_event_id_pk" PRIMARY KEY("owner_id","match_id","event_id")
);
--> statement-breakpoint
ALTER TABLE "pass_closings" ADD CONSTRAINT "pass_closings_match_fk" FOREIGN KEY ("owner_id","match_id") REFERENCES "public"."matches"("owner_id","id") ON DELETE cascade ON UPDATE no action;