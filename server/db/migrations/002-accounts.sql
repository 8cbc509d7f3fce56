create table teams (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  name text not null,
  search text generated always as (fold(name)) stored,
  primary key (org_id, id),
  unique (org_id, name)
);

create table users (
  org_id uuid not null references organisations,
  id uuid not null default gen_random_uuid(),
  name text not null,
  email text not null unique check (email = lower(email)),
  password_hash text,
  role text not null check (role in ('operator', 'worker', 'admin')),
  team_id uuid,
  active boolean not null default true,
  locale text not null default 'en' check (locale in ('en', 'ar')),
  push_enabled boolean not null default true,
  muted_kinds text[] not null default '{}',
  share_location boolean not null default true,
  created_at timestamptz(3) not null default app_now(),
  search text generated always as (fold(name || ' ' || email)) stored,
  primary key (org_id, id),
  foreign key (org_id, team_id) references teams
);
create index on users (org_id, name, id);
create index on users (org_id, team_id);
create index on users (org_id) where role <> 'worker';

-- Work that syncs late is credited to the team its worker was in when it was done.
create table team_memberships (
  org_id uuid not null,
  user_id uuid not null,
  since timestamptz(3) not null,
  team_id uuid,
  primary key (org_id, user_id, since),
  foreign key (org_id, user_id) references users,
  foreign key (org_id, team_id) references teams on delete set null (team_id)
);

create function team_at(member uuid, moment timestamptz) returns uuid language sql stable
return (
  select team_id from team_memberships
  where user_id = member and since <= moment order by since desc limit 1
);

create table sessions (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  -- Every refresh token of one sign-in starts with the same random stem, so that
  -- after a restore a token newer than the backup still finds it.
  stem_hash text unique,
  restored boolean not null default false,
  -- The newest generation of refresh token that has been presented.
  used_generation int not null default 0,
  used_at timestamptz(3) not null default app_now(),
  primary key (org_id, id),
  foreign key (org_id, user_id) references users
);
create index on sessions (org_id, user_id);

create table refresh_tokens (
  org_id uuid not null,
  token_hash text not null,
  session_id uuid not null,
  generation int not null,
  created_at timestamptz(3) not null default app_now(),
  primary key (org_id, session_id, token_hash),
  foreign key (org_id, session_id) references sessions on delete cascade
);

-- Invitations and resets.
create table password_links (
  org_id uuid not null,
  token_hash text not null unique,
  user_id uuid not null,
  expires_at timestamptz(3) not null,
  primary key (org_id, user_id, token_hash),
  foreign key (org_id, user_id) references users
);

create table setup_links (
  token_hash text primary key,
  expires_at timestamptz(3) not null
);

create table attempts (
  key text primary key,
  count int not null,
  expires_at timestamptz(3) not null
);
grant select, insert, update, delete on setup_links, attempts to wasteops_app;

-- Before sign-in no organisation is known. These find it, and nothing more.
create function org_of_email(address text) returns uuid language sql stable security definer
return (select org_id from users where email = address);

create function org_of_token_stem(hash text) returns uuid language sql stable security definer
return (select org_id from sessions where stem_hash = hash);

create function org_of_password_link(hash text) returns uuid language sql stable security definer
return (select org_id from password_links where token_hash = hash);

-- Opens a unit of work in one round trip: drops to the restricted role, binds
-- the organisation, and reads its settings and the signed-in user afresh.
create function enter(organisation uuid, signed_in uuid, moment timestamptz)
returns table (org json, "user" json) language plpgsql as $$
begin
  perform set_config('role', 'wasteops_app', true),
    set_config('app.org', coalesce(organisation::text, ''), true),
    set_config('app.now', moment::text, true);
  return query
    select
      json_build_object(
        'id', o.org_id, 'name', o.name, 'timeZone', o.time_zone, 'locale', o.locale,
        'fullThresholdPct', o.full_threshold_pct, 'sensorOfflineMin', o.sensor_offline_min,
        'vehicleStaleMin', o.vehicle_stale_min, 'autoTaskOnFull', o.auto_task_on_full,
        'autoDistribute', o.auto_distribute),
      (select json_build_object(
          'id', u.id, 'name', u.name, 'role', u.role, 'teamId', u.team_id, 'active', u.active,
          'locale', u.locale, 'shareLocation', u.share_location, 'sessionId', s.id)
        from sessions s join users u on u.id = s.user_id where s.id = signed_in)
    from organisations o;
end $$;

create table notifications (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  kind text not null,
  -- A key of messages.notification; it is worded in the reader's language.
  message text not null,
  params jsonb not null,
  data jsonb not null,
  created_at timestamptz(3) not null default app_now(),
  read_at timestamptz(3),
  primary key (org_id, id),
  foreign key (org_id, user_id) references users
);
create index on notifications (org_id, user_id, created_at, id);
