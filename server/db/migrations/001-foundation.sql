-- Requests and jobs run as this role, which row-level security binds to one
-- organisation. Roles belong to the cluster, so it may exist already.
do $$
begin
  if not exists (select from pg_roles where rolname = 'wasteops_app') then
    create role wasteops_app nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$
begin
  set local role wasteops_app;
  reset role;
exception when insufficient_privilege then
  grant wasteops_app to current_user;
end $$;

create function app_org() returns uuid language sql stable parallel safe
return nullif(current_setting('app.org', true), '')::uuid;

-- The server's clock, so that tests and the demo can move it.
create function app_now() returns timestamptz language sql stable parallel safe
return coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

-- The twin of foldForSearch in domain/text.js.
create function fold(words text) returns text language sql immutable parallel safe
return lower(translate(
  regexp_replace(normalize(words, nfkd), '[\u0300-\u036f\u064b-\u065f\u0670\u0640]', '', 'g'),
  'ىیةٱ٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹',
  'ييها01234567890123456789'
));

-- Runs after every migration, so no table with an org_id can be left open.
create function secure_new_tables() returns void language plpgsql as $$
declare
  target regclass;
begin
  for target in
    select c.oid from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = current_schema()::regnamespace and c.relkind = 'r'
      and a.attname = 'org_id' and not c.relrowsecurity
  loop
    execute format('alter table %s enable row level security', target);
    execute format('alter table %s alter org_id set default app_org()', target);
    execute format('create policy own_organisation on %s using (org_id = (select app_org()))', target);
    execute format('grant select, insert, update, delete on %s to wasteops_app', target);
  end loop;
end $$;

create table secrets (
  name text primary key,
  value text not null
);

create table job_claims (slot timestamptz primary key);
grant select, insert, delete on job_claims to wasteops_app;

create table organisations (
  org_id uuid primary key,
  name text not null,
  time_zone text not null,
  locale text not null check (locale in ('en', 'ar')),
  full_threshold_pct int not null default 80,
  sensor_offline_min int not null default 180,
  vehicle_stale_min int not null default 10,
  auto_task_on_full boolean not null default false,
  auto_distribute boolean not null default false,
  created_at timestamptz(3) not null default app_now()
);

create function organisation_ids() returns setof uuid language sql stable security definer
begin atomic
  select org_id from organisations order by created_at;
end;

create table change_counters (
  org_id uuid primary key references organisations,
  seq bigint not null default 0,
  -- Changes up to here are gone, so an older cursor has expired.
  pruned_seq bigint not null default 0
) with (fillfactor = 10);

create table changes (
  org_id uuid not null,
  seq bigint not null,
  type text not null,
  id uuid not null,
  -- Whether operators and admins hear of it, and which users, teams or
  -- whole organisation do besides.
  for_staff boolean not null,
  audience uuid[],
  at timestamptz(3) not null default app_now(),
  primary key (org_id, seq)
);
create index on changes (org_id, seq) where audience is not null;
