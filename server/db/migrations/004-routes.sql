create table routes (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  name text not null,
  zone_id uuid not null,
  vehicle_id uuid not null,
  depot_lat float8 not null,
  depot_lng float8 not null,
  distance_m int not null,
  duration_s int not null,
  created_at timestamptz(3) not null default app_now(),
  search text generated always as (fold(name)) stored,
  primary key (org_id, id),
  foreign key (org_id, zone_id) references zones,
  foreign key (org_id, vehicle_id) references vehicles
);

create table route_stops (
  org_id uuid not null,
  route_id uuid not null,
  container_id uuid not null,
  position int not null,
  primary key (org_id, route_id, container_id),
  foreign key (org_id, route_id) references routes on delete cascade,
  foreign key (org_id, container_id) references containers
);
create index on route_stops (org_id, container_id);
