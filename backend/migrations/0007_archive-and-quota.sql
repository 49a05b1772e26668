ALTER TABLE "companies" ADD COLUMN "storage_gb" double precision DEFAULT 100 NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "archived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "permits" SET "search_text" = translate("search_text", 'łøđ', 'lod');--> statement-breakpoint
-- A trip dated outside these years could not be read, and broke its company's whole list.
UPDATE "trips" SET "started_at" = "last_contact_at" WHERE "started_at" NOT BETWEEN '1970-01-01Z' AND '9000-01-01Z';--> statement-breakpoint
UPDATE "trips" SET "ended_at" = "last_contact_at" WHERE "ended_at" NOT BETWEEN '1970-01-01Z' AND '9000-01-01Z';
