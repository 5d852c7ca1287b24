-- The backstop behind the rulebook. It is deferrable so that one statement can move many shifts.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_never_overlap"
	EXCLUDE USING gist ("driver_uid" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
	WHERE ("status" = 'scheduled') DEFERRABLE;
