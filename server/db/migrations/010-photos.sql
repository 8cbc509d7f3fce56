create table task_photos (
  org_id uuid not null,
  -- The id of the photo's event.
  id uuid not null,
  task_id uuid not null,
  image bytea not null,
  thumbnail bytea not null,
  primary key (org_id, id),
  foreign key (org_id, task_id) references tasks
);

-- JPEG does not compress, so the attempt is skipped.
alter table task_photos alter image set storage external, alter thumbnail set storage external;
