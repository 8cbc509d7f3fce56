-- A worker's day shows what was cancelled today, without reading all that ever was.
create index on tasks (org_id, cancelled_at) where status = 'cancelled';
