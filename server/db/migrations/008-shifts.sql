-- One worker's shifts never overlap.
create table shifts (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  started_at timestamptz(3) not null,
  ended_at timestamptz(3),
  auto_closed boolean not null default false,
  corrected boolean not null default false,
  primary key (org_id, id),
  check (ended_at >= started_at),
  foreign key (org_id, user_id) references users
);
create index on shifts (org_id, user_id, started_at);
create index on shifts (org_id, started_at);
create unique index on shifts (org_id, user_id) where ended_at is null;

-- Every Start and End a phone sent, so that a repeat is known and one that
-- arrives out of order finds its partner.
create table shift_actions (
  org_id uuid not null,
  user_id uuid not null,
  kind text not null check (kind in ('start', 'end')),
  id uuid not null,
  at timestamptz(3) not null,
  received_at timestamptz(3) not null default app_now(),
  primary key (org_id, user_id, kind, id),
  foreign key (org_id, user_id) references users
);
create index on shift_actions (org_id, user_id, at);

create table shift_corrections (
  org_id uuid not null,
  shift_id uuid not null,
  position int not null,
  user_id uuid not null,
  at timestamptz(3) not null default app_now(),
  reason text not null,
  -- The times it replaced; both null when it added the shift.
  was_started_at timestamptz(3),
  was_ended_at timestamptz(3),
  primary key (org_id, shift_id, position),
  foreign key (org_id, shift_id) references shifts,
  foreign key (org_id, user_id) references users
);

create table worker_positions (
  org_id uuid not null,
  user_id uuid not null,
  at timestamptz(3) not null,
  id uuid,
  lat float8 not null,
  lng float8 not null,
  primary key (org_id, user_id, at),
  foreign key (org_id, user_id) references users
);
create unique index on worker_positions (org_id, user_id, id) where id is not null;
