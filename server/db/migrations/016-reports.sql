create index on tasks (org_id, contract_day, due_at, id);
create index on task_stops (org_id, container_id, done_at);
