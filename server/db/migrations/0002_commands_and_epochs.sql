ALTER TYPE "public"."entity" ADD VALUE 'ruleSet';--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rule_sets" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"change" bigint NOT NULL,
	"name" text NOT NULL,
	"other_fields" json DEFAULT '{}'::json NOT NULL,
	CONSTRAINT "rule_sets_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
DROP TABLE "change_numbers" CASCADE;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "epoch" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "other_fields" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "log_size" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "closed_by_restore" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "players" ADD COLUMN "other_fields" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "teams" ADD COLUMN "other_fields" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "closed_by_restore" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "rule_sets" ADD CONSTRAINT "rule_sets_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rule_sets_owner_id_change_index" ON "rule_sets" USING btree ("owner_id","change") WHERE "rule_sets"."change" > 0;