-- A row lasts while its user's import is being stored, so any node can report on it.
create table import_progress (
  org_id uuid not null,
  user_id uuid not null,
  done int not null,
  total int not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references users on delete cascade
);
