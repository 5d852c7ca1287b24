-- A pg_dump of a made-up company, as version 1.0.0 stored it. Never edit it.

CREATE SCHEMA drizzle;

CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;

CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);

CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;

CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.alerts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    number bigint NOT NULL,
    company_id uuid NOT NULL,
    member_uid uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    target jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone,
    dismissed boolean DEFAULT false NOT NULL
);

ALTER TABLE public.alerts ALTER COLUMN number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.alerts_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.allowances (
    company_id uuid NOT NULL,
    member_uid uuid NOT NULL,
    type_id uuid NOT NULL,
    year integer NOT NULL,
    hours numeric NOT NULL
);

CREATE TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.calendar_feeds (
    member_uid uuid NOT NULL,
    company_id uuid NOT NULL,
    account_id uuid,
    token_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.companies (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    timezone text NOT NULL,
    currency text DEFAULT 'USD'::text NOT NULL,
    reminder_lead_days integer DEFAULT 30 NOT NULL,
    min_rest_hours numeric DEFAULT 8 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    version integer DEFAULT 1 NOT NULL
);

CREATE TABLE public.expenses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    date date NOT NULL,
    category text NOT NULL,
    amount_cents integer NOT NULL,
    currency text NOT NULL,
    vendor text DEFAULT ''::text NOT NULL,
    issue_id uuid,
    import_key text,
    version integer DEFAULT 1 NOT NULL
);

CREATE TABLE public.holidays (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    date date NOT NULL,
    name text NOT NULL
);

CREATE TABLE public.idempotency_keys (
    account_id uuid NOT NULL,
    key text NOT NULL,
    company_id uuid NOT NULL,
    fingerprint text NOT NULL,
    answer json NOT NULL
);

CREATE TABLE public.invites (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    code text NOT NULL,
    role text NOT NULL,
    member_uid uuid,
    created_by uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    used_by uuid,
    revoked boolean DEFAULT false NOT NULL
);

CREATE TABLE public.issues (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    reported_by uuid NOT NULL,
    category text NOT NULL,
    severity text NOT NULL,
    description text NOT NULL,
    photo_paths text[] DEFAULT '{}'::text[] NOT NULL,
    status text DEFAULT 'open'::text NOT NULL,
    history jsonb NOT NULL,
    notes jsonb DEFAULT '[]'::jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.members (
    uid uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    account_id uuid,
    display_name text NOT NULL,
    role text NOT NULL,
    active boolean DEFAULT true NOT NULL,
    phone text DEFAULT ''::text NOT NULL,
    max_hours_per_week numeric DEFAULT 60 NOT NULL,
    workdays integer[],
    unavailable_weekdays integer[] DEFAULT '{}'::integer[] NOT NULL,
    usual_vehicle_id uuid,
    push_enabled boolean DEFAULT true NOT NULL,
    version integer DEFAULT 1 NOT NULL
);

CREATE TABLE public.photos (
    company_id uuid NOT NULL,
    issue_id uuid NOT NULL,
    digest text NOT NULL,
    jpeg bytea NOT NULL
);

CREATE TABLE public.reminders (
    company_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    kind text NOT NULL,
    due_date date NOT NULL,
    sent_stages integer[] NOT NULL
);

CREATE TABLE public.reset_codes (
    account_id uuid NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.rules (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text DEFAULT ''::text NOT NULL,
    weekdays integer[] NOT NULL,
    start_time text NOT NULL,
    end_time text NOT NULL,
    min_drivers integer NOT NULL,
    max_drivers integer NOT NULL,
    driver_uids uuid[] NOT NULL,
    valid_from date NOT NULL,
    valid_to date,
    runs_on_holidays boolean DEFAULT false NOT NULL,
    last_generated_through date,
    last_generated_on date,
    version integer DEFAULT 1 NOT NULL
);

CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    token_hash text NOT NULL,
    account_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    push_token text,
    push_platform text
);

CREATE TABLE public.shifts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    driver_uid uuid NOT NULL,
    vehicle_id uuid,
    date date NOT NULL,
    start_time text NOT NULL,
    end_time text NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    source text NOT NULL,
    rule_id uuid,
    status text DEFAULT 'scheduled'::text NOT NULL,
    cancel_reason text,
    override text[] DEFAULT '{}'::text[] NOT NULL,
    overridden_by uuid,
    pinned boolean DEFAULT false NOT NULL,
    offered boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL
);

CREATE TABLE public.sign_in_codes (
    code_hash text NOT NULL,
    account_id uuid NOT NULL,
    code_challenge text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.slot_exclusions (
    company_id uuid NOT NULL,
    date date NOT NULL,
    rule_id uuid NOT NULL,
    driver_uid uuid NOT NULL
);

CREATE TABLE public.time_off_requests (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    driver_uid uuid NOT NULL,
    type_id uuid NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL,
    partial_hours numeric,
    partial_start text,
    away_until timestamp with time zone,
    hours numeric NOT NULL,
    charged_dates date[] NOT NULL,
    note text DEFAULT ''::text NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    decided_by uuid,
    decision_reason text,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.time_off_types (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    key text DEFAULT 'other'::text NOT NULL,
    paid boolean DEFAULT true NOT NULL,
    unlimited boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL
);

CREATE TABLE public.vehicles (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    unit_number text NOT NULL,
    plate text DEFAULT ''::text NOT NULL,
    make_model text DEFAULT ''::text NOT NULL,
    year integer,
    registration_expiry date,
    next_inspection date,
    status text DEFAULT 'active'::text NOT NULL,
    version integer DEFAULT 1 NOT NULL
);

ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);

INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, '36a34745c3bc439e7327feb47c7aefe5581c086a93f3203495c5c35a7dc26abe', 1799359186766),
	(2, 'ef188b65d9971a8f459b5758f5bd38f78128efb5b31a816df24d7bbf4abb820e', 1799359189118);

INSERT INTO public.accounts VALUES
	('536b1505-fda2-4e3b-a075-477ab9112c47', 'Dana Price', '86a3b178-8e77-4c2f-94cc-87582c4aaf62@example.com', '$argon2id$v=19$m=19456,t=2,p=1$nlRceP3Ua6F5i+h1rFGiOQ$eoszxzQELmP2rhDdFscqRh15R81oWeg5eUD4fZpYOyw', '2027-06-01 15:00:00+00'),
	('0603002f-4136-481a-b126-549def9aee78', 'Ana Ruiz', 'd1aeef9d-2e0b-4f57-b657-26993b7dc8a0@example.com', '$argon2id$v=19$m=19456,t=2,p=1$W8TNb1jv5IkY89qV5m8o2Q$5mXNdhxWKfay8aec8RAQZOU6lfDsX7ukCfqOTdeXqwE', '2027-06-01 15:00:00+00'),
	('bb585f8d-8f9e-428c-ab77-85b7ca408075', 'Zoë O''Neil', '2caacf50-738b-42d5-afd4-c8342dbc4ff6@example.com', '$argon2id$v=19$m=19456,t=2,p=1$/dN/MZt61OuGt1xpH8OqsQ$ZcR1lQ3q8HScCawf4vBGLVrc5oQXLMP3zaZeVlA5qJ4', '2027-06-01 15:00:00+00');

INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES
	('ec4f3932-f18a-4836-a23f-935df1b8efcd', 1, '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', 'Added to your schedule', '3 shifts, from Mon, Jun 7', '{"id": "2027-06-07", "type": "day"}', '2027-06-01 15:00:00+00', NULL, false),
	('b8013001-91d2-47b5-9827-46084e0d161a', 2, '72bf552a-b1eb-4911-8348-b92e50015c0a', '342c83c2-3924-459c-bd9d-58c7d4cf6a78', 'Added to your schedule', '3 shifts, from Mon, Jun 7', '{"id": "2027-06-07", "type": "day"}', '2027-06-01 15:00:00+00', NULL, false),
	('61b814a6-a084-43b9-990b-1c059349ecdd', 3, '72bf552a-b1eb-4911-8348-b92e50015c0a', '342c83c2-3924-459c-bd9d-58c7d4cf6a78', 'Your shift was cancelled', 'Mon, Jun 7, 06:00–14:00', '{"id": "19571784-b127-460f-856c-2472f74688b9", "type": "shift"}', '2027-06-01 15:00:00+00', NULL, false),
	('55e93fd6-c6ff-4694-99a5-f58cb14a7015', 4, '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', 'Time off approved', 'Jun 8.', '{"id": "8d6ceed9-6a07-4596-a150-b23c9cd2b3d7", "type": "timeoff"}', '2027-06-01 15:00:00+00', NULL, false),
	('6897971e-81b7-49ff-90fc-9a3a1aae3c18', 5, '72bf552a-b1eb-4911-8348-b92e50015c0a', '6c0a8ed3-a964-4134-ac03-921758516d10', 'New time-off request', 'Ana Ruiz, Jun 9. Vacation, 8 h.', '{"id": "0d38e4ca-b92c-43c1-bb0b-25b0852cc828", "type": "timeoff"}', '2027-06-01 15:00:00+00', NULL, false),
	('11e35f4a-85e3-43b5-b1c9-c4e9a6ae3005', 6, '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', 'Time off denied', 'Jun 9. Reason: Too few drivers', '{"id": "0d38e4ca-b92c-43c1-bb0b-25b0852cc828", "type": "timeoff"}', '2027-06-01 15:00:00+00', NULL, false),
	('9ef284ce-aedd-4503-9fea-e1034c19898e', 7, '72bf552a-b1eb-4911-8348-b92e50015c0a', '6c0a8ed3-a964-4134-ac03-921758516d10', 'New time-off request', 'Ana Ruiz, Jun 15 from 09:00. Vacation, 2.5 h.', '{"id": "8080c14e-6ad6-42e9-aaee-a34c28171b7a", "type": "timeoff"}', '2027-06-01 15:00:00+00', NULL, false),
	('74024df1-440e-4468-beb9-8754532aa893', 8, '72bf552a-b1eb-4911-8348-b92e50015c0a', '6c0a8ed3-a964-4134-ac03-921758516d10', 'Unit 12 has a new issue', 'Brakes · Low, reported by Ana Ruiz.', '{"id": "bdb96138-2bba-4d74-845a-0ca187232066", "type": "issue"}', '2027-06-01 15:00:00+00', NULL, false),
	('d93cb477-57d9-4b27-8abb-73b4e0c277d6', 9, '72bf552a-b1eb-4911-8348-b92e50015c0a', '73549e33-5aa1-4ea7-ac4c-42df9501e73d', 'Unit 12 has a new issue', 'Brakes · Low, reported by Ana Ruiz.', '{"id": "bdb96138-2bba-4d74-845a-0ca187232066", "type": "issue"}', '2027-06-01 15:00:00+00', NULL, false),
	('25c74484-7098-4a9f-b323-d4139302f9c5', 10, '72bf552a-b1eb-4911-8348-b92e50015c0a', '6c0a8ed3-a964-4134-ac03-921758516d10', 'Unit 12: registration due in 9 days', 'The date is Jun 10, 2027. Open the vehicle to enter the new one.', '{"id": "98145c3a-a6ad-40c9-9656-0fed8fc6b168", "type": "vehicle"}', '2027-06-01 15:00:00+00', NULL, false),
	('78afd3a1-47aa-4ba6-b80d-32c338f875bc', 11, '72bf552a-b1eb-4911-8348-b92e50015c0a', '73549e33-5aa1-4ea7-ac4c-42df9501e73d', 'Unit 12: registration due in 9 days', 'The date is Jun 10, 2027. Open the vehicle to enter the new one.', '{"id": "98145c3a-a6ad-40c9-9656-0fed8fc6b168", "type": "vehicle"}', '2027-06-01 15:00:00+00', NULL, false);

INSERT INTO public.allowances VALUES
	('72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', '8bfdd538-8fb5-4820-a47b-c339d9408563', 2027, 120);

INSERT INTO public.attempts VALUES
	('invite:8UREGdrKqtDiPgVn_qZwyHrflusmFLflnqp5t-meDfY', 0, '2027-06-01 15:15:00+00'),
	('signUp:EsoXtJryKJQ28wPgFmAwoh5SXSZuIJJnQzgBqP1AcaA', 3, '2027-06-01 15:15:00+00'),
	('invite:Ypp9Fg2O5feaPbRTEwuvAQUpDiuM2Q76k31KV8ToYRA', 0, '2027-06-01 15:15:00+00'),
	('password:TPr8HnucX9xN9hBmGRa4bDNyyySotHgN5it-BT5d604', 0, '2027-06-01 15:15:00+00'),
	('password:qA13Ll5u6JqYctjCK8nahgqohdaTwQvxKvkO6rioWOY', 1, '2027-06-01 15:15:00+00'),
	('password:n9rbwbON1x8kyazWfCqyzLGdbO0peB00vys3Vc2Pvlc', 0, '2027-06-01 15:15:00+00');

INSERT INTO public.calendar_feeds VALUES
	('4c24d1b8-a127-4c34-a2b8-59bca291c4a9', '72bf552a-b1eb-4911-8348-b92e50015c0a', '0603002f-4136-481a-b126-549def9aee78', 'yYIv3V11ilgr6Kob1UY4b-pYjExA95pYgG7BQah8K9Y', '2027-06-01 15:00:00+00');

INSERT INTO public.companies VALUES
	('72bf552a-b1eb-4911-8348-b92e50015c0a', 'Test Haul', 'America/Chicago', 'USD', 30, 8, '2027-06-01 15:00:00+00', 1);

INSERT INTO public.expenses VALUES
	('3134daac-6a26-4beb-9a05-9b278249686a', '72bf552a-b1eb-4911-8348-b92e50015c0a', '98145c3a-a6ad-40c9-9656-0fed8fc6b168', '2027-06-01', 'repair', 45000, 'USD', 'Lakeside Garage', 'bdb96138-2bba-4d74-845a-0ca187232066', NULL, 1),
	('ad1d6d79-2fde-4b8b-ace2-e3594a3a824e', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'f5a1554f-34f9-4d01-bfa8-315db6c1967d', '2027-06-01', 'repair', 1250, 'USD', '', NULL, NULL, 1);

INSERT INTO public.holidays VALUES
	('a116fbdd-23ac-48dc-8fb1-7478a7501cc2', '72bf552a-b1eb-4911-8348-b92e50015c0a', '2027-07-05', 'Independence Day');

INSERT INTO public.idempotency_keys VALUES
	('536b1505-fda2-4e3b-a075-477ab9112c47', '3bfb54e6-ebd7-4d67-8886-fe0d42187c19', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'g_T6vnfWDvbc5gkW6mCtHmG5mTMP78ouexLwbRsegGc', '{"id":"f93776ab-75c3-4498-8baa-384a219141f9","companyId":"72bf552a-b1eb-4911-8348-b92e50015c0a","unitNumber":"15","plate":"","makeModel":"","year":null,"registrationExpiry":null,"nextInspection":null,"status":"active","version":1}'),
	('536b1505-fda2-4e3b-a075-477ab9112c47', '425e3a53-f568-4062-995e-3cb4d180477a', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'JETG3anH6zXVQ4Me1YgVLb0oRlWi6YSqkqLtQHTN7fM', '{"id":"bdb96138-2bba-4d74-845a-0ca187232066","companyId":"72bf552a-b1eb-4911-8348-b92e50015c0a","vehicleId":"98145c3a-a6ad-40c9-9656-0fed8fc6b168","reportedBy":"4c24d1b8-a127-4c34-a2b8-59bca291c4a9","category":"brakes","severity":"low","description":"Pedal goes soft","photoPaths":["/issues/bdb96138-2bba-4d74-845a-0ca187232066/photos/KNJxWmc0x8WKRnadnASvM1CFwghDfKIVe1Di1lgWa8I"],"status":"acknowledged","history":[{"at":"2027-06-01T15:00:00.000Z","by":"4c24d1b8-a127-4c34-a2b8-59bca291c4a9","note":"","status":"open"},{"at":"2027-06-01T15:00:00.000Z","by":"73549e33-5aa1-4ea7-ac4c-42df9501e73d","note":"Booked in","status":"acknowledged"}],"notes":[{"at":"2027-06-01T15:00:00.000Z","by":"6c0a8ed3-a964-4134-ac03-921758516d10","note":"Pads ordered"}],"createdAt":"2027-06-01T15:00:00.000Z"}');

INSERT INTO public.invites VALUES
	('fa25dece-05a2-4e0a-9951-104d47cde26d', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'C6UEJQRN', 'driver', NULL, '6c0a8ed3-a964-4134-ac03-921758516d10', '2027-06-08 15:00:00+00', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', false),
	('6b415338-d1db-4f44-9480-2edc0d542dc0', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'RGVVU77F', 'fleet', NULL, '6c0a8ed3-a964-4134-ac03-921758516d10', '2027-06-08 15:00:00+00', '73549e33-5aa1-4ea7-ac4c-42df9501e73d', false),
	('2597e6cb-fe1a-443e-9226-c4f49e2f0a9b', '72bf552a-b1eb-4911-8348-b92e50015c0a', '3CWFK9WY', 'driver', '342c83c2-3924-459c-bd9d-58c7d4cf6a78', '6c0a8ed3-a964-4134-ac03-921758516d10', '2027-06-08 15:00:00+00', NULL, false);

INSERT INTO public.issues VALUES
	('bdb96138-2bba-4d74-845a-0ca187232066', '72bf552a-b1eb-4911-8348-b92e50015c0a', '98145c3a-a6ad-40c9-9656-0fed8fc6b168', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', 'brakes', 'low', 'Pedal goes soft', '{/issues/bdb96138-2bba-4d74-845a-0ca187232066/photos/KNJxWmc0x8WKRnadnASvM1CFwghDfKIVe1Di1lgWa8I}', 'acknowledged', '[{"at": "2027-06-01T15:00:00.000Z", "by": "4c24d1b8-a127-4c34-a2b8-59bca291c4a9", "note": "", "status": "open"}, {"at": "2027-06-01T15:00:00.000Z", "by": "73549e33-5aa1-4ea7-ac4c-42df9501e73d", "note": "Booked in", "status": "acknowledged"}]', '[{"at": "2027-06-01T15:00:00.000Z", "by": "6c0a8ed3-a964-4134-ac03-921758516d10", "note": "Pads ordered"}]', '2027-06-01 15:00:00+00');

INSERT INTO public.members VALUES
	('6c0a8ed3-a964-4134-ac03-921758516d10', '72bf552a-b1eb-4911-8348-b92e50015c0a', '536b1505-fda2-4e3b-a075-477ab9112c47', 'Dana Price', 'admin', true, '', 60, NULL, '{}', NULL, true, 1),
	('4c24d1b8-a127-4c34-a2b8-59bca291c4a9', '72bf552a-b1eb-4911-8348-b92e50015c0a', '0603002f-4136-481a-b126-549def9aee78', 'Ana Ruiz', 'driver', true, '', 60, NULL, '{}', NULL, true, 1),
	('73549e33-5aa1-4ea7-ac4c-42df9501e73d', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'bb585f8d-8f9e-428c-ab77-85b7ca408075', 'Zoë O''Neil', 'fleet', true, '', 60, NULL, '{}', NULL, true, 1),
	('342c83c2-3924-459c-bd9d-58c7d4cf6a78', '72bf552a-b1eb-4911-8348-b92e50015c0a', NULL, 'Ben Okafor', 'driver', true, '555 0142', 60, '{1,2,3,4}', '{}', '98145c3a-a6ad-40c9-9656-0fed8fc6b168', true, 1);

INSERT INTO public.photos VALUES
	('72bf552a-b1eb-4911-8348-b92e50015c0a', 'bdb96138-2bba-4d74-845a-0ca187232066', 'KNJxWmc0x8WKRnadnASvM1CFwghDfKIVe1Di1lgWa8I', '\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000608ffc40014110100000000000000000000000000000000ffda000c03010002110311003f009d001ca45fffd9');

INSERT INTO public.reminders VALUES
	('72bf552a-b1eb-4911-8348-b92e50015c0a', '98145c3a-a6ad-40c9-9656-0fed8fc6b168', 'registration', '2027-06-10', '{30}');

INSERT INTO public.reset_codes VALUES
	('0603002f-4136-481a-b126-549def9aee78', 'K5yez8ahTIEOHH6QVJWw9AMxT7ovkl0n-93jbVIFtCU', '2027-06-01 16:00:00+00');

INSERT INTO public.rules VALUES
	('bf961c51-7588-4d89-a52f-87670b50a72f', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'Early', '{1,2,3}', '06:00', '14:00', 2, 3, '{4c24d1b8-a127-4c34-a2b8-59bca291c4a9,342c83c2-3924-459c-bd9d-58c7d4cf6a78}', '2027-06-07', '2027-06-13', false, '2027-06-13', '2027-06-01', 1);

INSERT INTO public.sessions VALUES
	('a2e1674a-4369-4fd6-a345-c3a2f6c382a8', 'jsh1ZJEElOXeEUdB3cH4tAPRluRjMmvhtjAvdPKke1g', '536b1505-fda2-4e3b-a075-477ab9112c47', '2027-07-01 15:00:00+00', NULL, NULL),
	('644e2dc3-f6da-4b0a-8538-723b6a10b6e7', 'QD990JIrGUH5efAU7S4zsxxDUyrl-fUiomw8EdM5hO0', '0603002f-4136-481a-b126-549def9aee78', '2027-07-01 15:00:00+00', NULL, NULL),
	('70764a74-af32-449b-8312-24a0add09a56', 'yUhZwmtJFzwj-Kg7w4evM5sBLoYi44vWl2OK6_zns1E', 'bb585f8d-8f9e-428c-ab77-85b7ca408075', '2027-07-01 15:00:00+00', NULL, NULL),
	('57ce6202-e232-4b81-aa17-b99e74274797', '_eZ1HTcXJzG71ayR_JYJCER2virM4saekbJF458mYGA', '536b1505-fda2-4e3b-a075-477ab9112c47', '2027-07-01 15:00:00+00', NULL, NULL);

INSERT INTO public.shifts VALUES
	('6c995efa-726a-4a17-97b3-f10d0f567713', '72bf552a-b1eb-4911-8348-b92e50015c0a', '342c83c2-3924-459c-bd9d-58c7d4cf6a78', '98145c3a-a6ad-40c9-9656-0fed8fc6b168', '2027-06-08', '06:00', '14:00', '2027-06-08 11:00:00+00', '2027-06-08 19:00:00+00', 'rule', 'bf961c51-7588-4d89-a52f-87670b50a72f', 'scheduled', NULL, '{}', NULL, false, false, 1),
	('6ab2dae3-e45a-4ed8-8696-695dfa2e9651', '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', NULL, '2027-06-09', '06:00', '14:00', '2027-06-09 11:00:00+00', '2027-06-09 19:00:00+00', 'rule', 'bf961c51-7588-4d89-a52f-87670b50a72f', 'scheduled', NULL, '{}', NULL, false, false, 1),
	('b7a211cb-c05c-4ebb-b2af-e8338ce9ea69', '72bf552a-b1eb-4911-8348-b92e50015c0a', '342c83c2-3924-459c-bd9d-58c7d4cf6a78', '98145c3a-a6ad-40c9-9656-0fed8fc6b168', '2027-06-09', '06:00', '14:00', '2027-06-09 11:00:00+00', '2027-06-09 19:00:00+00', 'rule', 'bf961c51-7588-4d89-a52f-87670b50a72f', 'scheduled', NULL, '{}', NULL, false, false, 1),
	('19571784-b127-460f-856c-2472f74688b9', '72bf552a-b1eb-4911-8348-b92e50015c0a', '342c83c2-3924-459c-bd9d-58c7d4cf6a78', '98145c3a-a6ad-40c9-9656-0fed8fc6b168', '2027-06-07', '06:00', '14:00', '2027-06-07 11:00:00+00', '2027-06-07 19:00:00+00', 'rule', 'bf961c51-7588-4d89-a52f-87670b50a72f', 'cancelled', 'by_hand', '{}', NULL, false, false, 2),
	('5683a59d-5d48-4bff-a89e-bf628a5821d6', '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', NULL, '2027-06-07', '06:00', '14:00', '2027-06-07 11:00:00+00', '2027-06-07 19:00:00+00', 'rule', 'bf961c51-7588-4d89-a52f-87670b50a72f', 'scheduled', NULL, '{}', NULL, false, true, 2),
	('23d2a31e-bfaf-466a-a565-db8051a3067c', '72bf552a-b1eb-4911-8348-b92e50015c0a', '6c0a8ed3-a964-4134-ac03-921758516d10', NULL, '2027-06-03', '06:00', '14:00', '2027-06-03 11:00:00+00', '2027-06-03 19:00:00+00', 'self', NULL, 'scheduled', NULL, '{}', NULL, true, false, 1),
	('064ae6c7-82ee-407e-865b-212b0e0859d1', '72bf552a-b1eb-4911-8348-b92e50015c0a', '6c0a8ed3-a964-4134-ac03-921758516d10', NULL, '2027-06-10', '06:00', '14:00', '2027-06-10 11:00:00+00', '2027-06-10 19:00:00+00', 'self', NULL, 'scheduled', NULL, '{}', NULL, true, false, 1),
	('71e11b64-ce6f-47f2-b000-90c7d094958f', '72bf552a-b1eb-4911-8348-b92e50015c0a', '6c0a8ed3-a964-4134-ac03-921758516d10', NULL, '2027-06-11', '06:00', '14:00', '2027-06-11 11:00:00+00', '2027-06-11 19:00:00+00', 'self', NULL, 'scheduled', NULL, '{}', NULL, true, false, 1),
	('000ab98f-1bb3-4708-a8f4-a962f087b8c3', '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', NULL, '2027-06-08', '06:00', '14:00', '2027-06-08 11:00:00+00', '2027-06-08 19:00:00+00', 'rule', 'bf961c51-7588-4d89-a52f-87670b50a72f', 'cancelled', 'time_off', '{}', NULL, false, false, 2);

INSERT INTO public.sign_in_codes VALUES
	('44IqjmvfNFHF1w1Iopv9onIoKdDrW9tYJeRvOTaWrgY', '0603002f-4136-481a-b126-549def9aee78', '-3UOSJRowLUU0q9l-QwxmiwcYUX_mehIHF88SdtLAO0', '2027-06-01 15:01:00+00');

INSERT INTO public.slot_exclusions VALUES
	('72bf552a-b1eb-4911-8348-b92e50015c0a', '2027-06-07', 'bf961c51-7588-4d89-a52f-87670b50a72f', '342c83c2-3924-459c-bd9d-58c7d4cf6a78'),
	('72bf552a-b1eb-4911-8348-b92e50015c0a', '2027-06-08', 'bf961c51-7588-4d89-a52f-87670b50a72f', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9');

INSERT INTO public.time_off_requests VALUES
	('8d6ceed9-6a07-4596-a150-b23c9cd2b3d7', '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', '8bfdd538-8fb5-4820-a47b-c339d9408563', '2027-06-08', '2027-06-08', NULL, NULL, NULL, 8, '{2027-06-08}', 'Moving house', 'approved', '6c0a8ed3-a964-4134-ac03-921758516d10', NULL, '2027-06-01 15:00:00+00'),
	('0d38e4ca-b92c-43c1-bb0b-25b0852cc828', '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', '8bfdd538-8fb5-4820-a47b-c339d9408563', '2027-06-09', '2027-06-09', NULL, NULL, NULL, 8, '{2027-06-09}', '', 'denied', '6c0a8ed3-a964-4134-ac03-921758516d10', 'Too few drivers', '2027-06-01 15:00:00+00'),
	('8080c14e-6ad6-42e9-aaee-a34c28171b7a', '72bf552a-b1eb-4911-8348-b92e50015c0a', '4c24d1b8-a127-4c34-a2b8-59bca291c4a9', '8bfdd538-8fb5-4820-a47b-c339d9408563', '2027-06-15', '2027-06-15', 2.5, '09:00', NULL, 2.5, '{2027-06-15}', '', 'pending', NULL, NULL, '2027-06-01 15:00:00+00'),
	('a05c1593-cf93-45fc-aebb-9d338a019bac', '72bf552a-b1eb-4911-8348-b92e50015c0a', '6c0a8ed3-a964-4134-ac03-921758516d10', '8bfdd538-8fb5-4820-a47b-c339d9408563', '2027-06-21', '2027-06-21', NULL, NULL, NULL, 8, '{2027-06-21}', '', 'pending', NULL, NULL, '2027-06-01 15:00:00+00');

INSERT INTO public.time_off_types VALUES
	('8bfdd538-8fb5-4820-a47b-c339d9408563', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'Vacation', 'vacation', true, false, 1),
	('d03b0825-ad3c-4de0-b13e-ded63fe78fcf', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'Sick', 'sick', true, false, 1),
	('f98ee5ee-60fc-426a-a90f-8a515f75733b', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'Personal', 'personal', true, false, 1),
	('df7e396b-32a0-4765-a32e-74a92acebad5', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'Other', 'other', false, true, 1),
	('0ec0a8f7-2d69-45fe-b953-8b1f048f150f', '72bf552a-b1eb-4911-8348-b92e50015c0a', 'Jury duty', 'other', true, true, 1);

INSERT INTO public.vehicles VALUES
	('98145c3a-a6ad-40c9-9656-0fed8fc6b168', '72bf552a-b1eb-4911-8348-b92e50015c0a', '12', 'KD 4471', 'Ford Transit', 2022, '2027-06-10', '2027-11-01', 'active', 1),
	('f5a1554f-34f9-4d01-bfa8-315db6c1967d', '72bf552a-b1eb-4911-8348-b92e50015c0a', '14', '', '', NULL, NULL, NULL, 'active', 1),
	('3523243a-9a3c-44c0-afc7-5b2e1b96e19a', '72bf552a-b1eb-4911-8348-b92e50015c0a', '3', '', '', NULL, NULL, NULL, 'active', 1),
	('f93776ab-75c3-4498-8baa-384a219141f9', '72bf552a-b1eb-4911-8348-b92e50015c0a', '15', '', '', NULL, NULL, NULL, 'active', 1);

SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);

SELECT pg_catalog.setval('public.alerts_number_seq', 11, true);

ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_unique UNIQUE (email);

ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_member_uid_type_id_year_pk PRIMARY KEY (member_uid, type_id, year);

ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);

ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_account UNIQUE (account_id);

ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_pkey PRIMARY KEY (member_uid);

ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_token UNIQUE (token_hash);

ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_date UNIQUE (company_id, date);

ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_account_id_key_pk PRIMARY KEY (account_id, key);

ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_code_unique UNIQUE (code);

ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.issues
    ADD CONSTRAINT issues_in_company UNIQUE (company_id, id);

ALTER TABLE ONLY public.issues
    ADD CONSTRAINT issues_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_account UNIQUE (account_id);

ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_in_company UNIQUE (company_id, uid);

ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY (uid);

ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_company_id_issue_id_digest_pk PRIMARY KEY (company_id, issue_id, digest);

ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_company_id_vehicle_id_kind_pk PRIMARY KEY (company_id, vehicle_id, kind);

ALTER TABLE ONLY public.reset_codes
    ADD CONSTRAINT reset_codes_pkey PRIMARY KEY (account_id);

ALTER TABLE ONLY public.rules
    ADD CONSTRAINT rules_in_company UNIQUE (company_id, id);

ALTER TABLE ONLY public.rules
    ADD CONSTRAINT rules_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token UNIQUE (token_hash);

ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_never_overlap EXCLUDE USING gist (driver_uid WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE ((status = 'scheduled'::text)) DEFERRABLE;

ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (code_hash);

ALTER TABLE ONLY public.slot_exclusions
    ADD CONSTRAINT slot_exclusions_company_id_date_rule_id_driver_uid_pk PRIMARY KEY (company_id, date, rule_id, driver_uid);

ALTER TABLE ONLY public.time_off_requests
    ADD CONSTRAINT time_off_requests_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.time_off_types
    ADD CONSTRAINT time_off_types_in_company UNIQUE (company_id, id);

ALTER TABLE ONLY public.time_off_types
    ADD CONSTRAINT time_off_types_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT vehicles_in_company UNIQUE (company_id, id);

ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT vehicles_pkey PRIMARY KEY (id);

CREATE INDEX alerts_by_member ON public.alerts USING btree (company_id, member_uid, number);

CREATE INDEX alerts_unread ON public.alerts USING btree (member_uid) WHERE (read_at IS NULL);

CREATE INDEX expenses_by_date ON public.expenses USING btree (company_id, date);

CREATE INDEX expenses_by_issue ON public.expenses USING btree (issue_id) WHERE (issue_id IS NOT NULL);

CREATE INDEX expenses_by_vehicle ON public.expenses USING btree (vehicle_id, date);

CREATE INDEX expenses_corrected ON public.expenses USING btree (company_id) WHERE (version > 1);

CREATE INDEX idempotency_keys_company ON public.idempotency_keys USING btree (company_id);

CREATE INDEX invites_company ON public.invites USING btree (company_id);

CREATE INDEX issues_by_reporter ON public.issues USING btree (reported_by, created_at);

CREATE INDEX issues_by_time ON public.issues USING btree (company_id, created_at);

CREATE INDEX issues_by_vehicle ON public.issues USING btree (vehicle_id, created_at);

CREATE INDEX issues_open ON public.issues USING btree (company_id, vehicle_id) WHERE (status <> 'resolved'::text);

CREATE INDEX requests_by_driver ON public.time_off_requests USING btree (driver_uid, end_date);

CREATE INDEX requests_by_end ON public.time_off_requests USING btree (company_id, end_date);

CREATE INDEX requests_by_start ON public.time_off_requests USING btree (company_id, start_date, id);

CREATE INDEX requests_pending ON public.time_off_requests USING btree (company_id, start_date, id) WHERE (status = 'pending'::text);

CREATE INDEX sessions_account ON public.sessions USING btree (account_id);

CREATE INDEX sessions_push_token ON public.sessions USING btree (push_token);

CREATE INDEX shifts_by_date ON public.shifts USING btree (company_id, date);

CREATE INDEX shifts_by_driver ON public.shifts USING btree (driver_uid, date);

CREATE INDEX shifts_by_vehicle ON public.shifts USING btree (vehicle_id, date) WHERE (vehicle_id IS NOT NULL);

CREATE INDEX shifts_offered ON public.shifts USING btree (company_id, date) WHERE offered;

CREATE UNIQUE INDEX shifts_one_seat ON public.shifts USING btree (rule_id, date, driver_uid) WHERE (status = 'scheduled'::text);

CREATE UNIQUE INDEX vehicles_unit_number ON public.vehicles USING btree (company_id, lower(unit_number)) WHERE (status <> 'retired'::text);

ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_member FOREIGN KEY (company_id, member_uid) REFERENCES public.members(company_id, uid);

ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_member FOREIGN KEY (company_id, member_uid) REFERENCES public.members(company_id, uid);

ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_type FOREIGN KEY (company_id, type_id) REFERENCES public.time_off_types(company_id, id);

ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_account_id_members_account_id_fk FOREIGN KEY (account_id) REFERENCES public.members(account_id) ON UPDATE SET NULL ON DELETE CASCADE;

ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_member FOREIGN KEY (company_id, member_uid) REFERENCES public.members(company_id, uid);

ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_issue FOREIGN KEY (company_id, issue_id) REFERENCES public.issues(company_id, id);

ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_vehicle FOREIGN KEY (company_id, vehicle_id) REFERENCES public.vehicles(company_id, id);

ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_member FOREIGN KEY (company_id, member_uid) REFERENCES public.members(company_id, uid);

ALTER TABLE ONLY public.issues
    ADD CONSTRAINT issues_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.issues
    ADD CONSTRAINT issues_reporter FOREIGN KEY (company_id, reported_by) REFERENCES public.members(company_id, uid);

ALTER TABLE ONLY public.issues
    ADD CONSTRAINT issues_vehicle FOREIGN KEY (company_id, vehicle_id) REFERENCES public.vehicles(company_id, id);

ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);

ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_vehicle FOREIGN KEY (company_id, usual_vehicle_id) REFERENCES public.vehicles(company_id, id);

ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_issue FOREIGN KEY (company_id, issue_id) REFERENCES public.issues(company_id, id);

ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_vehicle FOREIGN KEY (company_id, vehicle_id) REFERENCES public.vehicles(company_id, id);

ALTER TABLE ONLY public.time_off_requests
    ADD CONSTRAINT requests_driver FOREIGN KEY (company_id, driver_uid) REFERENCES public.members(company_id, uid);

ALTER TABLE ONLY public.time_off_requests
    ADD CONSTRAINT requests_type FOREIGN KEY (company_id, type_id) REFERENCES public.time_off_types(company_id, id);

ALTER TABLE ONLY public.reset_codes
    ADD CONSTRAINT reset_codes_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.rules
    ADD CONSTRAINT rules_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_driver FOREIGN KEY (company_id, driver_uid) REFERENCES public.members(company_id, uid);

ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_rule FOREIGN KEY (company_id, rule_id) REFERENCES public.rules(company_id, id);

ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_vehicle FOREIGN KEY (company_id, vehicle_id) REFERENCES public.vehicles(company_id, id);

ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.slot_exclusions
    ADD CONSTRAINT slot_exclusions_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.time_off_requests
    ADD CONSTRAINT time_off_requests_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.time_off_types
    ADD CONSTRAINT time_off_types_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT vehicles_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;
