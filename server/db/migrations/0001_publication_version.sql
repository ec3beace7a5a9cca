ALTER TABLE "matches" ADD COLUMN "publication_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "publication_version" integer DEFAULT 0 NOT NULL;