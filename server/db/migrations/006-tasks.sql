-- Scheduled work repeats, so a million tasks have a few thousand such phrases.
create function task_phrase(title text, container uuid) returns uuid language sql immutable parallel safe
return md5(title || coalesce(container::text, ''))::uuid;

create table tasks (
  org_id uuid not null,
  id uuid not null,
  title text not null,
  description text,
  service_type text not null
    check (service_type in ('collection', 'cleaning', 'maintenance', 'inspection', 'repair')),
  priority text not null check (priority in ('low', 'normal', 'high', 'urgent')),
  zone_id uuid not null,
  container_id uuid,
  facility_id uuid,
  route_id uuid,
  -- A point of its own, for work at no container or facility.
  lat float8,
  lng float8,
  assignee_user_id uuid,
  assignee_team_id uuid,
  contract_id uuid,
  service_line_id uuid,
  scheduled_for date,
  -- scheduled_for, or else the organisation's date at due_at.
  contract_day date not null,
  due_at timestamptz(3) not null,
  status text not null
    check (status in ('new', 'assigned', 'in_progress', 'blocked', 'done', 'cancelled')),
  blocked_reason text,
  completed_at timestamptz(3),
  completed_by uuid,
  completed_team_id uuid,
  site_check text check (site_check in ('on_site', 'off_site', 'unverified')),
  site_distance_m int,
  photo_count int not null default 0,
  cancelled_at timestamptz(3),
  cancel_cause text check (cancel_cause in ('operator', 'plan', 'contract_ended')),
  redo_of_id uuid,
  created_by uuid,
  created_at timestamptz(3) not null default app_now(),
  updated_at timestamptz(3) not null default app_now(),
  version int not null default 1,
  phrase_id uuid generated always as (task_phrase(title, container_id)) stored,
  primary key (org_id, id),
  check (assignee_user_id is null or assignee_team_id is null),
  foreign key (org_id, zone_id) references zones,
  foreign key (org_id, container_id) references containers,
  foreign key (org_id, facility_id) references facilities,
  foreign key (org_id, route_id) references routes,
  foreign key (org_id, assignee_user_id) references users,
  foreign key (org_id, assignee_team_id) references teams,
  foreign key (org_id, completed_team_id) references teams,
  foreign key (org_id, contract_id) references contracts,
  foreign key (org_id, service_line_id) references service_lines,
  foreign key (org_id, redo_of_id) references tasks
);

-- A day withdrawn by a change of plan may be generated again; no other may.
create unique index tasks_one_per_line_and_day on tasks (org_id, service_line_id, scheduled_for)
  where service_line_id is not null and cancel_cause is distinct from 'plan';

create index on tasks (org_id, due_at, id);
create index on tasks (org_id, status, due_at, id);
create index on tasks (org_id, zone_id, due_at, id);
create index on tasks (org_id, assignee_user_id, due_at, id) where assignee_user_id is not null;
create index on tasks (org_id, assignee_team_id, due_at, id) where assignee_team_id is not null;
create index on tasks (org_id, contract_id, contract_day) where contract_id is not null;
create index on tasks (org_id, container_id, due_at) where container_id is not null;
create index on tasks (org_id, contract_id, due_at) where contract_id is not null;
create index on tasks (org_id, service_line_id) where service_line_id is not null;
create index on tasks (org_id, facility_id, due_at) where facility_id is not null;
create index on tasks (org_id, route_id, due_at) where route_id is not null;
create index on tasks (org_id, priority, due_at) where priority <> 'normal';
create index on tasks (org_id, phrase_id);
create index on tasks (org_id, completed_at) where completed_at is not null;
create index on tasks (org_id, redo_of_id) where redo_of_id is not null;

-- Open tasks are few among the history, and are what people look at.
create index on tasks (org_id, due_at, id) include (service_type, priority, status, phrase_id)
  where status not in ('done', 'cancelled');
create index on tasks (org_id, zone_id, due_at, id) where status not in ('done', 'cancelled');
create index on tasks (org_id, contract_id, due_at, id)
  where status not in ('done', 'cancelled') and contract_id is not null;
create index on tasks (org_id, assignee_user_id, due_at, id)
  where status not in ('done', 'cancelled') and assignee_user_id is not null;
create index on tasks (org_id, assignee_team_id, due_at, id)
  where status not in ('done', 'cancelled') and assignee_team_id is not null;

-- Packed into one page, teams would be read whole for each row of a list that names one.
alter table teams set (fillfactor = 10);

-- What search reads in place of the tasks: each folded title with its container's code.
create table task_phrases (
  org_id uuid not null,
  id uuid not null,
  search text not null,
  primary key (org_id, id)
);

-- How many tasks there are in each scope; server/tasks/tallies.js lists the scopes.
create table task_tallies (
  org_id uuid not null,
  scope text collate "C" not null,
  service_type text not null,
  priority text not null,
  status text not null,
  tasks int not null,
  primary key (org_id, scope, service_type, priority, status)
) with (fillfactor = 60);

create table task_events (
  org_id uuid not null,
  task_id uuid not null,
  -- The order in which the task's events were stored.
  position int not null,
  id uuid not null,
  kind text not null check (kind in ('move', 'assign', 'edit', 'note', 'photo', 'stop')),
  -- Null when the server itself acted.
  user_id uuid,
  from_status text not null,
  to_status text not null,
  note text,
  -- The task's assignee and version once this event was stored.
  assignee_user_id uuid,
  assignee_team_id uuid,
  version int not null,
  details jsonb,
  lat float8,
  lng float8,
  distance_m int,
  at timestamptz(3) not null,
  received_at timestamptz(3) not null default app_now(),
  conflict boolean not null default false,
  applied boolean not null default true,
  primary key (org_id, task_id, position),
  unique (org_id, id),
  foreign key (org_id, task_id) references tasks
);

create table task_stops (
  org_id uuid not null,
  task_id uuid not null,
  container_id uuid not null,
  position int not null,
  done_at timestamptz(3),
  done_by uuid,
  primary key (org_id, task_id, container_id),
  foreign key (org_id, task_id) references tasks,
  foreign key (org_id, container_id) references containers
);
