create table zones (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  name text not null,
  polygon jsonb not null,
  created_at timestamptz(3) not null default app_now(),
  search text generated always as (fold(name)) stored,
  primary key (org_id, id)
);

create table team_zones (
  org_id uuid not null,
  zone_id uuid not null,
  team_id uuid not null,
  primary key (org_id, zone_id, team_id),
  foreign key (org_id, zone_id) references zones on delete cascade,
  foreign key (org_id, team_id) references teams on delete cascade
);

-- Half-empty pages let a reading update its row without touching the indexes.
create table containers (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  code text not null,
  type text not null check (type in ('bin240', 'bin1100', 'skip', 'underground')),
  capacity_l int not null,
  lat float8 not null,
  lng float8 not null,
  zone_id uuid not null,
  sensor_id text,
  -- Networks differ in how they case a device's EUI.
  sensor_key text generated always as (lower(sensor_id)) stored,
  damaged boolean not null default false,
  fill_pct int check (fill_pct between 0 and 100),
  fill_at timestamptz(3),
  last_emptied_at timestamptz(3),
  -- The running sums of domain/fillForecast.js, and what they give for the present threshold.
  fill_trend json,
  full_at timestamptz(3),
  search text generated always as (fold(code || ' ' || coalesce(sensor_id, ''))) stored,
  primary key (org_id, id),
  unique (org_id, code),
  constraint containers_org_id_sensor_id_key unique (org_id, sensor_key),
  foreign key (org_id, zone_id) references zones
) with (fillfactor = 60);
create index on containers (org_id, zone_id, code, id);

create table facilities (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  name text not null,
  kind text not null,
  lat float8 not null,
  lng float8 not null,
  zone_id uuid not null,
  search text generated always as (fold(name || ' ' || kind)) stored,
  primary key (org_id, id),
  foreign key (org_id, zone_id) references zones
);

create table vehicles (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  plate text not null,
  tracker_id text,
  capacity_kg int,
  driver_id uuid,
  last_lat float8,
  last_lng float8,
  last_heading int,
  last_speed_kmh int,
  last_seen timestamptz(3),
  search text generated always as (fold(plate || ' ' || coalesce(tracker_id, ''))) stored,
  primary key (org_id, id),
  unique (org_id, plate),
  unique (org_id, tracker_id),
  foreign key (org_id, driver_id) references users
) with (fillfactor = 50);
