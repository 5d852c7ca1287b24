CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"push_token" text,
	"push_platform" text,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"member_uid" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	"dismissed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"member_uid" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"account_id" uuid,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "calendar_feeds_account" UNIQUE("account_id"),
	CONSTRAINT "calendar_feeds_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"reminder_lead_days" integer DEFAULT 30 NOT NULL,
	"min_rest_hours" numeric DEFAULT 8 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"date" date NOT NULL,
	"category" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"vendor" text DEFAULT '' NOT NULL,
	"issue_id" uuid,
	"import_key" text,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"account_id" uuid NOT NULL,
	"key" text NOT NULL,
	"company_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json NOT NULL,
	CONSTRAINT "idempotency_keys_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "issues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"reported_by" uuid NOT NULL,
	"category" text NOT NULL,
	"severity" text NOT NULL,
	"description" text NOT NULL,
	"photo_paths" text[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"history" jsonb NOT NULL,
	"notes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "issues_in_company" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"company_id" uuid NOT NULL,
	"issue_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photos_company_id_issue_id_digest_pk" PRIMARY KEY("company_id","issue_id","digest")
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "holidays_date" UNIQUE("company_id","date")
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"weekdays" integer[] NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"min_drivers" integer NOT NULL,
	"max_drivers" integer NOT NULL,
	"driver_uids" uuid[] NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date,
	"runs_on_holidays" boolean DEFAULT false NOT NULL,
	"last_generated_through" date,
	"last_generated_on" date,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "rules_in_company" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_uid" uuid NOT NULL,
	"vehicle_id" uuid,
	"date" date NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"source" text NOT NULL,
	"rule_id" uuid,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"cancel_reason" text,
	"override" text[] DEFAULT '{}' NOT NULL,
	"overridden_by" uuid,
	"pinned" boolean DEFAULT false NOT NULL,
	"offered" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slot_exclusions" (
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"rule_id" uuid NOT NULL,
	"driver_uid" uuid NOT NULL,
	CONSTRAINT "slot_exclusions_company_id_date_rule_id_driver_uid_pk" PRIMARY KEY("company_id","date","rule_id","driver_uid")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"code" text NOT NULL,
	"role" text NOT NULL,
	"member_uid" uuid,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_by" uuid,
	"revoked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"account_id" uuid,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"max_hours_per_week" numeric DEFAULT 60 NOT NULL,
	"workdays" integer[],
	"unavailable_weekdays" integer[] DEFAULT '{}' NOT NULL,
	"usual_vehicle_id" uuid,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "members_account" UNIQUE("account_id"),
	CONSTRAINT "members_in_company" UNIQUE("company_id","uid")
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"company_id" uuid NOT NULL,
	"member_uid" uuid NOT NULL,
	"type_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"hours" numeric NOT NULL,
	CONSTRAINT "allowances_member_uid_type_id_year_pk" PRIMARY KEY("member_uid","type_id","year")
);
--> statement-breakpoint
CREATE TABLE "time_off_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_uid" uuid NOT NULL,
	"type_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"partial_hours" numeric,
	"partial_start" text,
	"away_from" timestamp with time zone,
	"away_until" timestamp with time zone,
	"hours" numeric NOT NULL,
	"charged_dates" date[] NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"decided_by" uuid,
	"decision_reason" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "time_off_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text DEFAULT 'other' NOT NULL,
	"paid" boolean DEFAULT true NOT NULL,
	"unlimited" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "time_off_types_in_company" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"company_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"due_date" date NOT NULL,
	"sent_stages" integer[] NOT NULL,
	CONSTRAINT "reminders_company_id_vehicle_id_kind_pk" PRIMARY KEY("company_id","vehicle_id","kind")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"unit_number" text NOT NULL,
	"plate" text DEFAULT '' NOT NULL,
	"make_model" text DEFAULT '' NOT NULL,
	"year" integer,
	"registration_expiry" date,
	"next_inspection" date,
	"status" text DEFAULT 'active' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "vehicles_in_company" UNIQUE("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_member" FOREIGN KEY ("company_id","member_uid") REFERENCES "public"."members"("company_id","uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_account_id_members_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."members"("account_id") ON DELETE cascade ON UPDATE set null;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_member" FOREIGN KEY ("company_id","member_uid") REFERENCES "public"."members"("company_id","uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_vehicle" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_issue" FOREIGN KEY ("company_id","issue_id") REFERENCES "public"."issues"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_vehicle" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_reporter" FOREIGN KEY ("company_id","reported_by") REFERENCES "public"."members"("company_id","uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_issue" FOREIGN KEY ("company_id","issue_id") REFERENCES "public"."issues"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_driver" FOREIGN KEY ("company_id","driver_uid") REFERENCES "public"."members"("company_id","uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_vehicle" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_rule" FOREIGN KEY ("company_id","rule_id") REFERENCES "public"."rules"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_exclusions" ADD CONSTRAINT "slot_exclusions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_member" FOREIGN KEY ("company_id","member_uid") REFERENCES "public"."members"("company_id","uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_vehicle" FOREIGN KEY ("company_id","usual_vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_member" FOREIGN KEY ("company_id","member_uid") REFERENCES "public"."members"("company_id","uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_type" FOREIGN KEY ("company_id","type_id") REFERENCES "public"."time_off_types"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_requests" ADD CONSTRAINT "time_off_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_requests" ADD CONSTRAINT "requests_driver" FOREIGN KEY ("company_id","driver_uid") REFERENCES "public"."members"("company_id","uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_requests" ADD CONSTRAINT "requests_type" FOREIGN KEY ("company_id","type_id") REFERENCES "public"."time_off_types"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_types" ADD CONSTRAINT "time_off_types_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_vehicle" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_push_token" ON "sessions" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "alerts_by_member" ON "alerts" USING btree ("company_id","member_uid","number");--> statement-breakpoint
CREATE INDEX "alerts_unread" ON "alerts" USING btree ("member_uid") WHERE "alerts"."read_at" is null;--> statement-breakpoint
CREATE INDEX "expenses_by_date" ON "expenses" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "expenses_by_vehicle" ON "expenses" USING btree ("vehicle_id","date");--> statement-breakpoint
CREATE INDEX "expenses_corrected" ON "expenses" USING btree ("company_id") WHERE "expenses"."version" > 1;--> statement-breakpoint
CREATE INDEX "expenses_by_issue" ON "expenses" USING btree ("issue_id") WHERE "expenses"."issue_id" is not null;--> statement-breakpoint
CREATE INDEX "idempotency_keys_company" ON "idempotency_keys" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "issues_by_time" ON "issues" USING btree ("company_id","created_at");--> statement-breakpoint
CREATE INDEX "issues_by_vehicle" ON "issues" USING btree ("vehicle_id","created_at");--> statement-breakpoint
CREATE INDEX "issues_by_reporter" ON "issues" USING btree ("reported_by","created_at");--> statement-breakpoint
CREATE INDEX "issues_open" ON "issues" USING btree ("company_id","vehicle_id") WHERE "issues"."status" <> 'resolved';--> statement-breakpoint
CREATE INDEX "shifts_by_date" ON "shifts" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "shifts_by_driver" ON "shifts" USING btree ("driver_uid","date");--> statement-breakpoint
CREATE INDEX "shifts_by_vehicle" ON "shifts" USING btree ("vehicle_id","date") WHERE "shifts"."vehicle_id" is not null;--> statement-breakpoint
CREATE INDEX "shifts_offered" ON "shifts" USING btree ("company_id","date") WHERE "shifts"."offered";--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_one_seat" ON "shifts" USING btree ("rule_id","date","driver_uid") WHERE "shifts"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "invites_company" ON "invites" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "requests_by_start" ON "time_off_requests" USING btree ("company_id","start_date","id");--> statement-breakpoint
CREATE INDEX "requests_by_end" ON "time_off_requests" USING btree ("company_id","end_date");--> statement-breakpoint
CREATE INDEX "requests_by_driver" ON "time_off_requests" USING btree ("driver_uid","end_date");--> statement-breakpoint
CREATE INDEX "requests_pending" ON "time_off_requests" USING btree ("company_id","start_date","id") WHERE "time_off_requests"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_unit_number" ON "vehicles" USING btree ("company_id",lower("unit_number")) WHERE "vehicles"."status" <> 'retired';