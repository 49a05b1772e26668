CREATE TABLE "structures" (
	"company_id" text NOT NULL,
	"number" text NOT NULL,
	"source" text NOT NULL,
	"place" json NOT NULL,
	CONSTRAINT "structures_company_id_number_source_pk" PRIMARY KEY("company_id","number","source")
);
--> statement-breakpoint
ALTER TABLE "structures" ADD CONSTRAINT "structures_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;