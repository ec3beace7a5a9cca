CREATE TYPE "public"."entity" AS ENUM('team', 'match', 'tournament');--> statement-breakpoint
CREATE TYPE "public"."side" AS ENUM('A', 'B');--> statement-breakpoint
CREATE TYPE "public"."player_role" AS ENUM('player', 'libero', 'captain');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"name" text,
	"email" text,
	"change" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_issuer_subject_unique" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "change_numbers" (
	"owner_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	CONSTRAINT "change_numbers_owner_id_change_pk" PRIMARY KEY("owner_id","change")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"verifier" text NOT NULL,
	"nonce" text NOT NULL,
	"app_redirect" text NOT NULL,
	"app_challenge" text NOT NULL,
	"app_state" text NOT NULL,
	"code_hash" text,
	"account_id" uuid,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sign_ins_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entity" "entity" NOT NULL,
	"change" bigint NOT NULL,
	CONSTRAINT "tombstones_owner_id_id_entity_pk" PRIMARY KEY("owner_id","id","entity")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"owner_id" uuid NOT NULL,
	"match_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"type" text NOT NULL,
	"set" smallint NOT NULL,
	"team" "side",
	"payload" json NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"device_id" uuid NOT NULL,
	CONSTRAINT "events_owner_id_match_id_id_pk" PRIMARY KEY("owner_id","match_id","id"),
	CONSTRAINT "events_seq_check" CHECK ("events"."seq" > 0)
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"change" bigint NOT NULL,
	"tournament_id" uuid,
	"fixture_id" uuid,
	"court" text NOT NULL,
	"referee" text NOT NULL,
	"remarks" text NOT NULL,
	"scheduled_at" timestamp(3) with time zone,
	"summary" json,
	"stored_at" timestamp(3) with time zone,
	"published" boolean DEFAULT false NOT NULL,
	"slug" text,
	"show_names" boolean DEFAULT false NOT NULL,
	CONSTRAINT "matches_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "matches_slug_unique" UNIQUE("slug"),
	CONSTRAINT "matches_slug_check" CHECK (not "matches"."published" or "matches"."slug" is not null)
);
--> statement-breakpoint
CREATE TABLE "players" (
	"owner_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"id" uuid NOT NULL,
	"number" smallint NOT NULL,
	"name" text NOT NULL,
	"role" "player_role" NOT NULL,
	CONSTRAINT "players_owner_id_team_id_position_pk" PRIMARY KEY("owner_id","team_id","position"),
	CONSTRAINT "players_number_check" CHECK ("players"."number" between 0 and 99)
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"change" bigint NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"colour" text NOT NULL,
	CONSTRAINT "teams_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "fixtures" (
	"owner_id" uuid NOT NULL,
	"tournament_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"id" uuid NOT NULL,
	"match_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"round" smallint NOT NULL,
	"group" smallint,
	"places" json,
	"sides" json NOT NULL,
	"court" smallint,
	"time" timestamp(3) with time zone,
	CONSTRAINT "fixtures_owner_id_tournament_id_position_pk" PRIMARY KEY("owner_id","tournament_id","position")
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"owner_id" uuid NOT NULL,
	"tournament_id" uuid NOT NULL,
	"court" smallint NOT NULL,
	"id" text NOT NULL,
	CONSTRAINT "passes_owner_id_tournament_id_court_pk" PRIMARY KEY("owner_id","tournament_id","court"),
	CONSTRAINT "passes_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "tournaments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"change" bigint NOT NULL,
	"name" text NOT NULL,
	"setup" json NOT NULL,
	"schedule" json,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"slug" text,
	"show_names" boolean DEFAULT false NOT NULL,
	CONSTRAINT "tournaments_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "tournaments_slug_unique" UNIQUE("slug"),
	CONSTRAINT "tournaments_slug_check" CHECK (not "tournaments"."published" or "tournaments"."slug" is not null)
);
--> statement-breakpoint
ALTER TABLE "change_numbers" ADD CONSTRAINT "change_numbers_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_match_fk" FOREIGN KEY ("owner_id","match_id") REFERENCES "public"."matches"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_team_fk" FOREIGN KEY ("owner_id","team_id") REFERENCES "public"."teams"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixtures" ADD CONSTRAINT "fixtures_tournament_fk" FOREIGN KEY ("owner_id","tournament_id") REFERENCES "public"."tournaments"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_tournament_fk" FOREIGN KEY ("owner_id","tournament_id") REFERENCES "public"."tournaments"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_expires_at_index" ON "sign_ins" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "tombstones_owner_id_change_index" ON "tombstones" USING btree ("owner_id","change") WHERE "tombstones"."change" > 0;--> statement-breakpoint
CREATE INDEX "matches_owner_id_change_index" ON "matches" USING btree ("owner_id","change") WHERE "matches"."change" > 0;--> statement-breakpoint
CREATE INDEX "matches_tournament_id_index" ON "matches" USING btree ("tournament_id");--> statement-breakpoint
CREATE INDEX "teams_owner_id_change_index" ON "teams" USING btree ("owner_id","change") WHERE "teams"."change" > 0;--> statement-breakpoint
CREATE INDEX "fixtures_match_id_index" ON "fixtures" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "tournaments_owner_id_change_index" ON "tournaments" USING btree ("owner_id","change") WHERE "tournaments"."change" > 0;