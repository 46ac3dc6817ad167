CREATE TABLE "budget_spend" (
	"day" date NOT NULL,
	"meter" text NOT NULL,
	"spender" text NOT NULL,
	"used" integer NOT NULL,
	CONSTRAINT "budget_spend_day_meter_spender_pk" PRIMARY KEY("day","meter","spender")
);
--> statement-breakpoint
CREATE TABLE "grants" (
	"install_hash" text NOT NULL,
	"purchase_id" uuid NOT NULL,
	CONSTRAINT "grants_install_hash_purchase_id_pk" PRIMARY KEY("install_hash","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "intents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"install_hash" text NOT NULL,
	"vin" text NOT NULL,
	"reseller_report_id" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "intents_install_vin" UNIQUE("install_hash","vin")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"platform" text NOT NULL,
	"environment" text NOT NULL,
	"store_key" text NOT NULL,
	"vin" text NOT NULL,
	"reseller_report_id" text,
	"report" json,
	"purchased_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_store_key" UNIQUE("platform","store_key","environment")
);
--> statement-breakpoint
CREATE TABLE "valuations" (
	"key" text PRIMARY KEY NOT NULL,
	"reply" json NOT NULL,
	"fetched_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "grants_purchase" ON "grants" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "valuations_fetched_at" ON "valuations" USING btree ("fetched_at");