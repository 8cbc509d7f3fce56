-- All four tables are derived from tasks, their events and shifts, and are kept
-- right by the transaction that changes those. See server/workforce/upkeep.js.

-- From a move to in_progress until the next move. One that is still running ends
-- where it would stop counting, so time passing changes no row.
create table work_stretches (
  org_id uuid not null,
  task_id uuid not null,
  position int not null,
  user_id uuid not null,
  team_id uuid,
  zone_id uuid not null,
  contract_id uuid,
  started_at timestamptz(3) not null,
  ended_at timestamptz(3) not null,
  -- The status that ended it; null while the task is in progress.
  outcome text,
  service_type text not null,
  primary key (org_id, task_id, position)
);
create index on work_stretches (org_id, ended_at);
create index on work_stretches (org_id, zone_id, ended_at);
create index on work_stretches (org_id, contract_id, ended_at);
create index on work_stretches (org_id, user_id, ended_at);

-- One row for each task done.
create table task_credits (
  org_id uuid not null,
  task_id uuid not null,
  user_id uuid not null,
  team_id uuid,
  zone_id uuid not null,
  contract_id uuid,
  at timestamptz(3) not null,
  work_ms float8 not null,
  on_time boolean not null,
  -- Null when the place could not be checked.
  on_site boolean,
  -- Whether it was the team's task, and not the worker's own.
  by_crew boolean not null,
  service_type text not null
);
create index on task_credits (org_id, service_type, at);
create index on task_credits (org_id, zone_id, at);
create index on task_credits (org_id, contract_id, at);
create index on task_credits (org_id, user_id, at);
-- The trailing columns spare a filtered read most of the table.
create index on task_credits (org_id, team_id, at, zone_id, contract_id);

-- Who answers for a missed task that changed after it fell due. For any other
-- the task's own row says so, which is why creating a task writes nothing here.
create table task_charges (
  org_id uuid not null,
  task_id uuid not null,
  user_id uuid,
  team_id uuid,
  zone_id uuid not null,
  contract_id uuid,
  due_at timestamptz(3) not null,
  blocked boolean not null,
  service_type text not null,
  primary key (org_id, task_id)
);
create index on task_charges (org_id, due_at);

-- Sums by worker, team and the organisation's day. Running stretches and shifts
-- count in full; a reader takes off the part that is still to come.
create table work_days (
  org_id uuid not null,
  user_id uuid not null,
  day date not null,
  completed int not null,
  on_time int not null,
  on_site int not null,
  off_site int not null,
  crew int not null,
  work_ms float8 not null,
  active_ms float8 not null,
  shift_ms float8 not null,
  shift_active_ms float8 not null,
  team_id uuid,
  unique nulls not distinct (org_id, user_id, day, team_id)
);
create index on work_days (org_id, day);

create index on tasks (org_id, completed_by, completed_at) where completed_by is not null;
create index on task_events (org_id, at) where kind = 'move' and to_status = 'blocked';
