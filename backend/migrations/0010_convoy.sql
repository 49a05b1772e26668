CREATE TABLE "sightings" (
	"trip_id" text PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sighting" json NOT NULL,
	"follows" text
);
--> statement-breakpoint
CREATE TABLE "saved_vehicles" (
	"id" text PRIMARY KEY NOT NULL,
	"company_id" text NOT NULL,
	"name" text NOT NULL,
	"vehicle" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "assigned_to" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "rest_stop_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "last_left_for_rest" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sightings" ADD CONSTRAINT "sightings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_vehicles" ADD CONSTRAINT "saved_vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "saved_vehicles_name" ON "saved_vehicles" USING btree ("company_id",lower("name"));--> statement-breakpoint
CREATE INDEX "permits_assigned" ON "permits" USING gin ("assigned_to");