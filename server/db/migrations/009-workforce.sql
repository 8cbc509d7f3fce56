create index on tasks (org_id, completed_by, completed_at) where completed_by is not null;
