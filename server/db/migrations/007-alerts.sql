create table alerts (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  kind text not null check (kind in
    ('container_full', 'sensor_offline', 'vehicle_stale', 'task_overdue', 'task_blocked')),
  ref_type text not null,
  ref_id uuid not null,
  -- The values of messages.notification.<kind>; it is worded in the reader's language.
  params jsonb not null,
  created_at timestamptz(3) not null default app_now(),
  resolved_at timestamptz(3),
  ack_by uuid,
  ack_at timestamptz(3),
  primary key (org_id, id),
  foreign key (org_id, ack_by) references users
);
create unique index alerts_one_open_per_cause on alerts (org_id, ref_id, kind) where resolved_at is null;
create unique index alerts_one_overdue_per_task on alerts (org_id, ref_id) where kind = 'task_overdue';
create index on alerts (org_id, created_at, id);
create index on alerts (org_id, kind, created_at, id);
create index on alerts (org_id, ref_id);
create index on alerts (org_id, created_at, id) where resolved_at is null and ack_at is null;
