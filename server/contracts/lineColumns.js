import { sql } from 'kysely';
import { lookUp } from '../db/fragments.js';

const ofTarget = ({ zone, container, facility, route }) => `case r.target_type
  when 'zone' then ${zone}
  when 'container' then ${lookUp('containers', container, 'r.target_id')}
  when 'facility' then ${lookUp('facilities', facility, 'r.target_id')}
  else ${lookUp('routes', route, 'r.target_id')} end`;

/** The name of the target of the service line aliased `r`. */
export const TARGET_NAME = sql.raw(
  ofTarget({
    zone: lookUp('zones', 'name', 'r.target_id'),
    container: 'code',
    facility: 'name',
    route: 'name',
  }),
);

const TARGET_ZONE = ofTarget({
  zone: 'r.target_id',
  container: 'zone_id',
  facility: 'zone_id',
  route: 'zone_id',
});

export const LINE_COLUMNS = sql`
  r.id, r.org_id, r.contract_id, r.service_type, r.target_type, r.target_id, r.frequency, r.weekdays,
  r.day_of_month, r.window_start, r.window_end, r.active, r.team_id, r.priority, r.created_at,
  ${TARGET_NAME} as target_name, ${sql.raw(TARGET_ZONE)} as zone_id,
  case when r.team_id is not null then ${sql.raw(lookUp('teams', 'name', 'r.team_id'))} end as team_name`;

export const NOT_REMOVED = sql`r.removed_at is null`;
