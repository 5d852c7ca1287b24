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
    away_from timestamp with time zone,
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
	(1, 'f81e88eec728e6b70c893eaf32cad3e65cbde0bd6b9a0131dd42ee92dea1a361', 1799360986347),
	(2, 'ef188b65d9971a8f459b5758f5bd38f78128efb5b31a816df24d7bbf4abb820e', 1799360987982);

INSERT INTO public.accounts VALUES
	('b00bd0c7-a619-4b39-acd6-5ac56dbcdbe7', 'Dana Price', '68bdf30d-9540-48dd-b4ec-9f6db69e3586@example.com', '$argon2id$v=19$m=19456,t=2,p=1$zLmfyvOufBn4CRWOGa3UqA$uY6deHDr0TIZTN+2cOpamam0jnSNnoG7Lgtxtnoo+XU', '2027-06-01 15:00:00+00'),
	('d74c7a21-e204-492e-8eab-cd7fefd4d04c', 'Ana Ruiz', '45ecac6c-2dcb-46c2-bb54-d85b45772d20@example.com', '$argon2id$v=19$m=19456,t=2,p=1$SyLF9uDgovBEuOObw7ZeGA$p0ky+7Y3ScW8j3xnM0JBa2wdwCb232+oDH5ZDi3rsH0', '2027-06-01 15:00:00+00'),
	('da954956-9296-4c09-8dba-43514c939407', 'Zoë O''Neil', '007a2904-6520-4bbd-b7b0-47ecda7e9c4f@example.com', '$argon2id$v=19$m=19456,t=2,p=1$lsA5IzQOm7o4XXrXGTjiUg$yH9iyCgxBQnFX6kidVAN2dcQN7on51eG37wKfOnB1OA', '2027-06-01 15:00:00+00');

INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES
	('79ae5d24-7e52-4d0c-ab4e-63f80333a0d7', 1, '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', 'Added to your schedule', '3 shifts, from Mon, Jun 7', '{"id": "2027-06-07", "type": "day"}', '2027-06-01 15:00:00+00', NULL, false),
	('fb5d51c7-a09a-4e02-b342-4d12259b2515', 2, '929b901c-6619-4722-85d0-02018da344c6', '1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834', 'Added to your schedule', '3 shifts, from Mon, Jun 7', '{"id": "2027-06-07", "type": "day"}', '2027-06-01 15:00:00+00', NULL, false),
	('c11b20c2-bc42-4ea1-914b-13a396586ca5', 3, '929b901c-6619-4722-85d0-02018da344c6', '1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834', 'Your shift was cancelled', 'Mon, Jun 7, 06:00–14:00', '{"id": "7b145e5b-557c-471a-9358-da3ba79b4ac4", "type": "shift"}', '2027-06-01 15:00:00+00', NULL, false),
	('30283ed5-2e94-482c-a354-528757666c6e', 4, '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', 'Time off approved', 'Jun 8.', '{"id": "9135624f-a45c-4e94-8cf0-7e1ad65a12d1", "type": "timeoff"}', '2027-06-01 15:00:00+00', NULL, false),
	('4c5f291e-89c2-4f90-b9b2-454091259ecb', 5, '929b901c-6619-4722-85d0-02018da344c6', '80afdd2e-8077-46a5-b795-14e68085e4ec', 'New time-off request', 'Ana Ruiz, Jun 9. Vacation, 8 h.', '{"id": "fa219010-9491-494d-9de6-32e02edd1469", "type": "timeoff"}', '2027-06-01 15:00:00+00', NULL, false),
	('bc5921d8-a4fd-4ab9-9ede-00f1fec35941', 6, '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', 'Time off denied', 'Jun 9. Reason: Too few drivers', '{"id": "fa219010-9491-494d-9de6-32e02edd1469", "type": "timeoff"}', '2027-06-01 15:00:00+00', NULL, false),
	('3c19a26d-f29b-4061-8206-c8f4bbba67d8', 7, '929b901c-6619-4722-85d0-02018da344c6', '80afdd2e-8077-46a5-b795-14e68085e4ec', 'New time-off request', 'Ana Ruiz, Jun 15 from 09:00. Vacation, 2.5 h.', '{"id": "67438c78-4338-498c-9d30-7b7ba9b4e839", "type": "timeoff"}', '2027-06-01 15:00:00+00', NULL, false),
	('06235e0c-6ecc-402b-884a-08bacc271629', 8, '929b901c-6619-4722-85d0-02018da344c6', '1068a593-643e-4b1c-bd93-38257e107188', 'Unit 12 has a new issue', 'Brakes · Low, reported by Ana Ruiz.', '{"id": "ce765f17-6eb4-480c-90d9-ef0b1893ba92", "type": "issue"}', '2027-06-01 15:00:00+00', NULL, false),
	('6be7ee77-a9b0-42e9-afc6-e56c118e7ca0', 9, '929b901c-6619-4722-85d0-02018da344c6', '80afdd2e-8077-46a5-b795-14e68085e4ec', 'Unit 12 has a new issue', 'Brakes · Low, reported by Ana Ruiz.', '{"id": "ce765f17-6eb4-480c-90d9-ef0b1893ba92", "type": "issue"}', '2027-06-01 15:00:00+00', NULL, false),
	('81026cda-270e-4c44-b307-c55e1590cda1', 10, '929b901c-6619-4722-85d0-02018da344c6', '1068a593-643e-4b1c-bd93-38257e107188', 'Unit 12: registration due in 9 days', 'The date is Jun 10, 2027. Open the vehicle to enter the new one.', '{"id": "4003d392-e7a7-4cc1-9364-403a59255bad", "type": "vehicle"}', '2027-06-01 15:00:00+00', NULL, false),
	('8a4ad757-cf38-42d2-9bbb-042e4055242a', 11, '929b901c-6619-4722-85d0-02018da344c6', '80afdd2e-8077-46a5-b795-14e68085e4ec', 'Unit 12: registration due in 9 days', 'The date is Jun 10, 2027. Open the vehicle to enter the new one.', '{"id": "4003d392-e7a7-4cc1-9364-403a59255bad", "type": "vehicle"}', '2027-06-01 15:00:00+00', NULL, false);

INSERT INTO public.allowances VALUES
	('929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', '83ba58c0-ffe8-4bb4-a59e-0e6abdb40586', 2027, 120);

INSERT INTO public.attempts VALUES
	('invite:pN53U9HkCUJyZRSHnJcQefQRaqyr0_VV5jvi0OuDUjM', 0, '2027-06-01 15:15:00+00'),
	('signUp:EsoXtJryKJQ28wPgFmAwoh5SXSZuIJJnQzgBqP1AcaA', 3, '2027-06-01 15:15:00+00'),
	('invite:BPCZiLgNGuqXGSw8DGJ1KJ0fsDv7bnYNw9LQ1Vol274', 0, '2027-06-01 15:15:00+00'),
	('password:lP0YPbW0ZqSklprEXau_GJc1r5xqwWDI5PiDclXFiCY', 0, '2027-06-01 15:15:00+00'),
	('password:jBJaJTL78AMkG5Hk75GweK5AHk9ZbVhJ6ApzLk53f04', 1, '2027-06-01 15:15:00+00'),
	('password:_sohFVboMN7tHIrCCVBWJ8lIAnyNxqJU_JXnKTKVuFE', 0, '2027-06-01 15:15:00+00');

INSERT INTO public.calendar_feeds VALUES
	('998cc04e-836f-455d-83db-9da7a1a0e71c', '929b901c-6619-4722-85d0-02018da344c6', 'd74c7a21-e204-492e-8eab-cd7fefd4d04c', 'tO8P-Bbk4yD8K3j5zSm8HGAf6OhbJSRbgAy5lRZVKjI', '2027-06-01 15:00:00+00');

INSERT INTO public.companies VALUES
	('929b901c-6619-4722-85d0-02018da344c6', 'Test Haul', 'America/Chicago', 'USD', 30, 8, '2027-06-01 15:00:00+00', 1);

INSERT INTO public.expenses VALUES
	('53062c91-4357-46af-8bde-95979aed9eec', '929b901c-6619-4722-85d0-02018da344c6', '4003d392-e7a7-4cc1-9364-403a59255bad', '2027-06-01', 'repair', 45000, 'USD', 'Lakeside Garage', 'ce765f17-6eb4-480c-90d9-ef0b1893ba92', NULL, 1),
	('bfbd219a-29ce-478a-8677-792ce6e80c18', '929b901c-6619-4722-85d0-02018da344c6', 'edbcfdc3-7964-40db-8822-d28061e103ac', '2027-06-01', 'repair', 1250, 'USD', '', NULL, NULL, 1);

INSERT INTO public.holidays VALUES
	('67aa39fb-22b3-4424-870c-cea2923fbfb3', '929b901c-6619-4722-85d0-02018da344c6', '2027-07-05', 'Independence Day');

INSERT INTO public.idempotency_keys VALUES
	('b00bd0c7-a619-4b39-acd6-5ac56dbcdbe7', 'b4b86019-7648-44aa-9d1d-f08f15ea729f', '929b901c-6619-4722-85d0-02018da344c6', 'N-ESCigJjG484O4sEcntGUo5X5nULR7vXFnctyiWxgU', '{"id":"1e3bc451-7d01-4ea5-a942-7eb1b89edb17","companyId":"929b901c-6619-4722-85d0-02018da344c6","unitNumber":"15","plate":"","makeModel":"","year":null,"registrationExpiry":null,"nextInspection":null,"status":"active","version":1}'),
	('b00bd0c7-a619-4b39-acd6-5ac56dbcdbe7', 'bb312c3a-80b7-4cf3-9d00-bef9afaa603f', '929b901c-6619-4722-85d0-02018da344c6', 'KRtwSDkY-9q0xUgCVhif6clhz3IaaBKv1vb_q0CTuqE', '{"id":"ce765f17-6eb4-480c-90d9-ef0b1893ba92","companyId":"929b901c-6619-4722-85d0-02018da344c6","vehicleId":"4003d392-e7a7-4cc1-9364-403a59255bad","reportedBy":"998cc04e-836f-455d-83db-9da7a1a0e71c","category":"brakes","severity":"low","description":"Pedal goes soft","photoPaths":["/issues/ce765f17-6eb4-480c-90d9-ef0b1893ba92/photos/e14Hucn1Uokwisw0GxfSfbL7FybSpu0Nekx0Wa9-iQk"],"status":"acknowledged","history":[{"at":"2027-06-01T15:00:00.000Z","by":"998cc04e-836f-455d-83db-9da7a1a0e71c","note":"","status":"open"},{"at":"2027-06-01T15:00:00.000Z","by":"1068a593-643e-4b1c-bd93-38257e107188","note":"Booked in","status":"acknowledged"}],"notes":[{"at":"2027-06-01T15:00:00.000Z","by":"80afdd2e-8077-46a5-b795-14e68085e4ec","note":"Pads ordered"}],"createdAt":"2027-06-01T15:00:00.000Z"}');

INSERT INTO public.invites VALUES
	('05f6db14-5ad3-44b2-a325-03a116cbb837', '929b901c-6619-4722-85d0-02018da344c6', 'HDKQMYN3', 'driver', NULL, '80afdd2e-8077-46a5-b795-14e68085e4ec', '2027-06-08 15:00:00+00', '998cc04e-836f-455d-83db-9da7a1a0e71c', false),
	('75034520-6da5-452b-abb1-4358f4167b44', '929b901c-6619-4722-85d0-02018da344c6', 'UHXKMMCU', 'fleet', NULL, '80afdd2e-8077-46a5-b795-14e68085e4ec', '2027-06-08 15:00:00+00', '1068a593-643e-4b1c-bd93-38257e107188', false),
	('14dd2c1d-3b1e-4373-ad01-3fb958c389bf', '929b901c-6619-4722-85d0-02018da344c6', 'J4GQTJWN', 'driver', '1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834', '80afdd2e-8077-46a5-b795-14e68085e4ec', '2027-06-08 15:00:00+00', NULL, false);

INSERT INTO public.issues VALUES
	('ce765f17-6eb4-480c-90d9-ef0b1893ba92', '929b901c-6619-4722-85d0-02018da344c6', '4003d392-e7a7-4cc1-9364-403a59255bad', '998cc04e-836f-455d-83db-9da7a1a0e71c', 'brakes', 'low', 'Pedal goes soft', '{/issues/ce765f17-6eb4-480c-90d9-ef0b1893ba92/photos/e14Hucn1Uokwisw0GxfSfbL7FybSpu0Nekx0Wa9-iQk}', 'acknowledged', '[{"at": "2027-06-01T15:00:00.000Z", "by": "998cc04e-836f-455d-83db-9da7a1a0e71c", "note": "", "status": "open"}, {"at": "2027-06-01T15:00:00.000Z", "by": "1068a593-643e-4b1c-bd93-38257e107188", "note": "Booked in", "status": "acknowledged"}]', '[{"at": "2027-06-01T15:00:00.000Z", "by": "80afdd2e-8077-46a5-b795-14e68085e4ec", "note": "Pads ordered"}]', '2027-06-01 15:00:00+00');

INSERT INTO public.members VALUES
	('80afdd2e-8077-46a5-b795-14e68085e4ec', '929b901c-6619-4722-85d0-02018da344c6', 'b00bd0c7-a619-4b39-acd6-5ac56dbcdbe7', 'Dana Price', 'admin', true, '', 60, NULL, '{}', NULL, true, 1),
	('998cc04e-836f-455d-83db-9da7a1a0e71c', '929b901c-6619-4722-85d0-02018da344c6', 'd74c7a21-e204-492e-8eab-cd7fefd4d04c', 'Ana Ruiz', 'driver', true, '', 60, NULL, '{}', NULL, true, 1),
	('1068a593-643e-4b1c-bd93-38257e107188', '929b901c-6619-4722-85d0-02018da344c6', 'da954956-9296-4c09-8dba-43514c939407', 'Zoë O''Neil', 'fleet', true, '', 60, NULL, '{}', NULL, true, 1),
	('1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834', '929b901c-6619-4722-85d0-02018da344c6', NULL, 'Ben Okafor', 'driver', true, '555 0142', 60, '{1,2,3,4}', '{}', '4003d392-e7a7-4cc1-9364-403a59255bad', true, 1);

INSERT INTO public.photos VALUES
	('929b901c-6619-4722-85d0-02018da344c6', 'ce765f17-6eb4-480c-90d9-ef0b1893ba92', 'e14Hucn1Uokwisw0GxfSfbL7FybSpu0Nekx0Wa9-iQk', '\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc0001108001e002803012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000608ffc40014110100000000000000000000000000000000ffda000c03010002110311003f009d008e6910000000000000007fffd9');

INSERT INTO public.reminders VALUES
	('929b901c-6619-4722-85d0-02018da344c6', '4003d392-e7a7-4cc1-9364-403a59255bad', 'registration', '2027-06-10', '{30}');

INSERT INTO public.reset_codes VALUES
	('d74c7a21-e204-492e-8eab-cd7fefd4d04c', 'A8BlhFq6bNd1J68HAkOI93W-8Kd7JzeczoDo_XzwgtA', '2027-06-01 16:00:00+00');

INSERT INTO public.rules VALUES
	('5e4981a9-cac6-4be7-9e97-03e74f8845db', '929b901c-6619-4722-85d0-02018da344c6', 'Early', '{1,2,3}', '06:00', '14:00', 2, 3, '{998cc04e-836f-455d-83db-9da7a1a0e71c,1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834}', '2027-06-07', '2027-06-13', false, '2027-06-13', '2027-06-01', 1);

INSERT INTO public.sessions VALUES
	('0c88dc27-d56f-4fac-9da2-f18fc0f425bb', 'Z_vaxgD6J_8pB2yzoVAnjPvq85IswuMVtk1NBfm20Xo', 'b00bd0c7-a619-4b39-acd6-5ac56dbcdbe7', '2027-07-01 15:00:00+00', NULL, NULL),
	('d4040626-1b78-42cb-964d-536abead270f', 'vWMG7KcZB_9fdeyzFsOGu7WufKl-IbjSaGnvCPk3LVk', 'd74c7a21-e204-492e-8eab-cd7fefd4d04c', '2027-07-01 15:00:00+00', NULL, NULL),
	('c7fc05fe-fc92-4d82-93b7-3508d41e373e', 'Qhr7iG64hJxpjJIXtp6kUhoOD9fpyvXljfhKxp9rZwI', 'da954956-9296-4c09-8dba-43514c939407', '2027-07-01 15:00:00+00', NULL, NULL),
	('6a24258e-ddd1-40dd-ab53-ec5c82d59eee', 'C1KKk9M9DGrje-YnX3L8OCuua0ImeZUt66y-dbn3XOo', 'b00bd0c7-a619-4b39-acd6-5ac56dbcdbe7', '2027-07-01 15:00:00+00', NULL, NULL);

INSERT INTO public.shifts VALUES
	('1724c4b1-6b45-497c-9ba5-61edc3a991ec', '929b901c-6619-4722-85d0-02018da344c6', '1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834', '4003d392-e7a7-4cc1-9364-403a59255bad', '2027-06-08', '06:00', '14:00', '2027-06-08 11:00:00+00', '2027-06-08 19:00:00+00', 'rule', '5e4981a9-cac6-4be7-9e97-03e74f8845db', 'scheduled', NULL, '{}', NULL, false, false, 1),
	('03e92299-9d96-490c-b7a3-3a9624605910', '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', NULL, '2027-06-09', '06:00', '14:00', '2027-06-09 11:00:00+00', '2027-06-09 19:00:00+00', 'rule', '5e4981a9-cac6-4be7-9e97-03e74f8845db', 'scheduled', NULL, '{}', NULL, false, false, 1),
	('b29e6bd1-f89d-4c61-bd0e-2c0007b439d7', '929b901c-6619-4722-85d0-02018da344c6', '1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834', '4003d392-e7a7-4cc1-9364-403a59255bad', '2027-06-09', '06:00', '14:00', '2027-06-09 11:00:00+00', '2027-06-09 19:00:00+00', 'rule', '5e4981a9-cac6-4be7-9e97-03e74f8845db', 'scheduled', NULL, '{}', NULL, false, false, 1),
	('7b145e5b-557c-471a-9358-da3ba79b4ac4', '929b901c-6619-4722-85d0-02018da344c6', '1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834', '4003d392-e7a7-4cc1-9364-403a59255bad', '2027-06-07', '06:00', '14:00', '2027-06-07 11:00:00+00', '2027-06-07 19:00:00+00', 'rule', '5e4981a9-cac6-4be7-9e97-03e74f8845db', 'cancelled', 'by_hand', '{}', NULL, false, false, 2),
	('5b701111-40fb-4ace-8a47-e95f1d9fd638', '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', NULL, '2027-06-07', '06:00', '14:00', '2027-06-07 11:00:00+00', '2027-06-07 19:00:00+00', 'rule', '5e4981a9-cac6-4be7-9e97-03e74f8845db', 'scheduled', NULL, '{}', NULL, false, true, 2),
	('4753e482-8229-4afd-9809-287cf459c94b', '929b901c-6619-4722-85d0-02018da344c6', '80afdd2e-8077-46a5-b795-14e68085e4ec', NULL, '2027-06-03', '06:00', '14:00', '2027-06-03 11:00:00+00', '2027-06-03 19:00:00+00', 'self', NULL, 'scheduled', NULL, '{}', NULL, true, false, 1),
	('49b6a632-e7ba-4ab1-b58d-1f70280517a1', '929b901c-6619-4722-85d0-02018da344c6', '80afdd2e-8077-46a5-b795-14e68085e4ec', NULL, '2027-06-10', '06:00', '14:00', '2027-06-10 11:00:00+00', '2027-06-10 19:00:00+00', 'self', NULL, 'scheduled', NULL, '{}', NULL, true, false, 1),
	('8eb82572-cd2b-43fa-9cae-5de5ab9657eb', '929b901c-6619-4722-85d0-02018da344c6', '80afdd2e-8077-46a5-b795-14e68085e4ec', NULL, '2027-06-11', '06:00', '14:00', '2027-06-11 11:00:00+00', '2027-06-11 19:00:00+00', 'self', NULL, 'scheduled', NULL, '{}', NULL, true, false, 1),
	('44ee5335-38b7-44e3-96ff-241e30c8ebf0', '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', NULL, '2027-06-08', '06:00', '14:00', '2027-06-08 11:00:00+00', '2027-06-08 19:00:00+00', 'rule', '5e4981a9-cac6-4be7-9e97-03e74f8845db', 'cancelled', 'time_off', '{}', NULL, false, false, 2);

INSERT INTO public.sign_in_codes VALUES
	('FZxT77EciAo6iTzKfCoR8E3WIec7DplaYronzqGsyAU', 'd74c7a21-e204-492e-8eab-cd7fefd4d04c', 'AbLKOWFTBSVcfYfQ1PCFHx2YcPW9DpfO6Lrp8Z_t_jg', '2027-06-01 15:01:00+00');

INSERT INTO public.slot_exclusions VALUES
	('929b901c-6619-4722-85d0-02018da344c6', '2027-06-07', '5e4981a9-cac6-4be7-9e97-03e74f8845db', '1bdd6b5a-f06b-4e06-88a5-ca2b4a75e834'),
	('929b901c-6619-4722-85d0-02018da344c6', '2027-06-08', '5e4981a9-cac6-4be7-9e97-03e74f8845db', '998cc04e-836f-455d-83db-9da7a1a0e71c');

INSERT INTO public.time_off_requests VALUES
	('9135624f-a45c-4e94-8cf0-7e1ad65a12d1', '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', '83ba58c0-ffe8-4bb4-a59e-0e6abdb40586', '2027-06-08', '2027-06-08', NULL, NULL, NULL, NULL, 8, '{2027-06-08}', 'Moving house', 'approved', '80afdd2e-8077-46a5-b795-14e68085e4ec', NULL, '2027-06-01 15:00:00+00'),
	('fa219010-9491-494d-9de6-32e02edd1469', '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', '83ba58c0-ffe8-4bb4-a59e-0e6abdb40586', '2027-06-09', '2027-06-09', NULL, NULL, NULL, NULL, 8, '{2027-06-09}', '', 'denied', '80afdd2e-8077-46a5-b795-14e68085e4ec', 'Too few drivers', '2027-06-01 15:00:00+00'),
	('67438c78-4338-498c-9d30-7b7ba9b4e839', '929b901c-6619-4722-85d0-02018da344c6', '998cc04e-836f-455d-83db-9da7a1a0e71c', '83ba58c0-ffe8-4bb4-a59e-0e6abdb40586', '2027-06-15', '2027-06-15', 2.5, '09:00', NULL, NULL, 2.5, '{2027-06-15}', '', 'pending', NULL, NULL, '2027-06-01 15:00:00+00'),
	('65747d09-61ac-4e7b-b5c6-2ebb14101561', '929b901c-6619-4722-85d0-02018da344c6', '80afdd2e-8077-46a5-b795-14e68085e4ec', '83ba58c0-ffe8-4bb4-a59e-0e6abdb40586', '2027-06-21', '2027-06-21', NULL, NULL, NULL, NULL, 8, '{2027-06-21}', '', 'pending', NULL, NULL, '2027-06-01 15:00:00+00');

INSERT INTO public.time_off_types VALUES
	('83ba58c0-ffe8-4bb4-a59e-0e6abdb40586', '929b901c-6619-4722-85d0-02018da344c6', 'Vacation', 'vacation', true, false, 1),
	('70f24aea-ed7e-4b45-b220-e97d80516c5a', '929b901c-6619-4722-85d0-02018da344c6', 'Sick', 'sick', true, false, 1),
	('b8e0770b-6041-47b1-881d-eef477e174d3', '929b901c-6619-4722-85d0-02018da344c6', 'Personal', 'personal', true, false, 1),
	('caebe91d-4bfa-479d-8cb1-efea0574a825', '929b901c-6619-4722-85d0-02018da344c6', 'Other', 'other', false, true, 1),
	('c954b764-d235-4ac9-b5d6-3e0d924c4086', '929b901c-6619-4722-85d0-02018da344c6', 'Jury duty', 'other', true, true, 1);

INSERT INTO public.vehicles VALUES
	('4003d392-e7a7-4cc1-9364-403a59255bad', '929b901c-6619-4722-85d0-02018da344c6', '12', 'KD 4471', 'Ford Transit', 2022, '2027-06-10', '2027-11-01', 'active', 1),
	('edbcfdc3-7964-40db-8822-d28061e103ac', '929b901c-6619-4722-85d0-02018da344c6', '14', '', '', NULL, NULL, NULL, 'active', 1),
	('6fa23cbd-7666-4972-8cbd-af22c63414c6', '929b901c-6619-4722-85d0-02018da344c6', '3', '', '', NULL, NULL, NULL, 'active', 1),
	('1e3bc451-7d01-4ea5-a942-7eb1b89edb17', '929b901c-6619-4722-85d0-02018da344c6', '15', '', '', NULL, NULL, NULL, 'active', 1);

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
