-- Every permit, revision and trip so far has one route part.
ALTER TABLE "permits" ADD COLUMN "parts" json;--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "changed_in" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "revisions" ADD COLUMN "parts" json;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "part_id" text DEFAULT 'main' NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ALTER COLUMN "part_id" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "ended_early" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "trips" SET "ended_early" = true FROM "revisions"
WHERE "revisions"."permit_id" = "trips"."permit_id" AND "revisions"."revision" = "trips"."revision"
  AND "state" = 'finished' AND "progress_m" > 0 AND "progress_m" < "length_m" - 100;--> statement-breakpoint
UPDATE "revisions" SET "parts" = json_build_array(json_build_object(
  'id', 'main', 'label', '1', 'name', '', 'loaded', true,
  'lengthM', "length_m", 'vehicleProfile', "vehicle_profile"));--> statement-breakpoint
UPDATE "permits" SET "parts" = json_build_array(json_build_object(
  'id', 'main', 'label', '1', 'name', '', 'loaded', true,
  'lengthM', "length_m", 'vehicleProfile', "vehicle_profile", 'vehicleEdit', "vehicle_edit",
  'driven', EXISTS (SELECT FROM "trips" WHERE "permit_id" = "permits"."id"
    AND "mode" = 'transport' AND "state" = 'finished' AND NOT "ended_early")));--> statement-breakpoint
UPDATE "permits" SET "changed_in" = json_build_object('main', "revision") WHERE "revision" > 0;--> statement-breakpoint
UPDATE "permits" SET "status" = 'ready'
WHERE "status" = 'completed' AND "parts" -> 0 ->> 'driven' = 'false';--> statement-breakpoint
ALTER TABLE "permits" ALTER COLUMN "parts" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "revisions" ALTER COLUMN "parts" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" DROP COLUMN "length_m";--> statement-breakpoint
ALTER TABLE "permits" DROP COLUMN "vehicle_profile";--> statement-breakpoint
ALTER TABLE "permits" DROP COLUMN "vehicle_edit";--> statement-breakpoint
ALTER TABLE "revisions" DROP COLUMN "vehicle_profile";--> statement-breakpoint
ALTER TABLE "revisions" DROP COLUMN "length_m";
