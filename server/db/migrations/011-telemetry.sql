create table ingest_keys (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  name text not null,
  kind text not null check (kind in ('readings', 'positions')),
  device_id text,
  key_hash text not null unique,
  created_at timestamptz(3) not null default app_now(),
  last_used_at timestamptz(3),
  primary key (org_id, id)
);

-- A device names no organisation. This finds it, for those who hold a key.
create function ingest_keys_of(hashes text[]) returns setof ingest_keys language sql stable security definer
begin atomic
  select * from ingest_keys where key_hash = any(hashes);
end;

-- The two histories have no foreign key, whose check would double the cost of a
-- row. They are written under their device's row lock, and deleted with it.
create table sensor_readings (
  org_id uuid not null,
  container_id uuid not null,
  at timestamptz(3) not null,
  fill_pct smallint not null check (fill_pct between 0 and 100),
  primary key (org_id, container_id, at)
);

create table vehicle_positions (
  org_id uuid not null,
  vehicle_id uuid not null,
  at timestamptz(3) not null,
  lat float8 not null,
  lng float8 not null,
  heading smallint,
  speed_kmh smallint,
  primary key (org_id, vehicle_id, at)
);

-- Messages that were not stored, counted by device and reason.
create table discards (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  kind text not null check (kind in ('readings', 'positions')),
  device_id text,
  reason text not null,
  source text not null,
  count bigint not null,
  last_at timestamptz(3) not null default app_now(),
  primary key (org_id, id),
  unique nulls not distinct (org_id, kind, device_id, reason)
);
