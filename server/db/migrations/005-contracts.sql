create table beneficiaries (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  name text not null,
  type text not null check (type in ('municipality', 'district', 'company', 'facility_owner')),
  contact_label text,
  notes text,
  search text generated always as (fold(name)) stored,
  primary key (org_id, id)
);

create table contracts (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  number text not null,
  beneficiary_id uuid not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  value_halalas bigint not null check (value_halalas >= 0),
  status text not null check (status in ('draft', 'active', 'suspended', 'ended')),
  -- The last day that the job has dealt with; null stands for yesterday.
  generated_through date,
  renewed_from_id uuid,
  created_at timestamptz(3) not null default app_now(),
  search text generated always as (fold(number)) stored,
  primary key (org_id, id),
  unique (org_id, number),
  foreign key (org_id, beneficiary_id) references beneficiaries,
  foreign key (org_id, renewed_from_id) references contracts on delete set null (renewed_from_id)
);

create table contract_zones (
  org_id uuid not null,
  contract_id uuid not null,
  zone_id uuid not null,
  primary key (org_id, contract_id, zone_id),
  foreign key (org_id, contract_id) references contracts on delete cascade,
  foreign key (org_id, zone_id) references zones
);

create table contract_facilities (
  org_id uuid not null,
  contract_id uuid not null,
  facility_id uuid not null,
  primary key (org_id, contract_id, facility_id),
  foreign key (org_id, contract_id) references contracts on delete cascade,
  foreign key (org_id, facility_id) references facilities
);

create table contract_containers (
  org_id uuid not null,
  contract_id uuid not null,
  container_id uuid not null,
  primary key (org_id, contract_id, container_id),
  foreign key (org_id, contract_id) references contracts on delete cascade,
  foreign key (org_id, container_id) references containers
);

create table contract_routes (
  org_id uuid not null,
  contract_id uuid not null,
  route_id uuid not null,
  primary key (org_id, contract_id, route_id),
  foreign key (org_id, contract_id) references contracts on delete cascade,
  foreign key (org_id, route_id) references routes
);

create table service_lines (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  contract_id uuid not null,
  service_type text not null,
  target_type text not null check (target_type in ('zone', 'container', 'facility', 'route')),
  target_id uuid not null,
  frequency text not null check (frequency in ('daily', 'weekly', 'monthly')),
  weekdays int[] not null default '{}',
  day_of_month int check (day_of_month between 1 and 31),
  window_start time not null,
  window_end time not null check (window_end <> window_start),
  active boolean not null default true,
  team_id uuid,
  priority text not null default 'normal',
  created_at timestamptz(3) not null default app_now(),
  -- A removed line stays for the statements of the months in which it ran.
  removed_at timestamptz(3),
  primary key (org_id, id),
  foreign key (org_id, contract_id) references contracts on delete cascade,
  foreign key (org_id, team_id) references teams
);
create index on service_lines (org_id, contract_id, created_at, id);

create table schedule_exceptions (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  contract_id uuid not null,
  label text not null,
  "from" date not null,
  "to" date not null check ("to" >= "from"),
  action text not null check (action in ('skip', 'window')),
  window_start time,
  window_end time check (window_end <> window_start),
  created_at timestamptz(3) not null default app_now(),
  primary key (org_id, id),
  check (action = 'skip' or (window_start is not null and window_end is not null)),
  foreign key (org_id, contract_id) references contracts on delete cascade
);
create index on schedule_exceptions (org_id, contract_id, "from", id);

-- Days that an exception skipped, written as they pass, so that no later change
-- of plan can alter a past statement.
create table skipped_days (
  org_id uuid not null,
  contract_id uuid not null,
  day date not null,
  service_line_id uuid not null,
  service_type text not null,
  label text not null,
  primary key (org_id, contract_id, day, service_line_id),
  foreign key (org_id, service_line_id) references service_lines on delete cascade
);

create table contract_history (
  org_id uuid not null,
  contract_id uuid not null,
  position int not null,
  id uuid not null default gen_random_uuid(),
  kind text not null,
  -- Null when the server itself acted.
  user_id uuid,
  details jsonb not null,
  at timestamptz(3) not null default app_now(),
  primary key (org_id, contract_id, position),
  unique (org_id, id),
  foreign key (org_id, contract_id) references contracts on delete cascade
);
