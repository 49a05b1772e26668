ALTER TABLE "documents" ADD COLUMN "revision" integer;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "shared" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "superseded" boolean DEFAULT false NOT NULL;