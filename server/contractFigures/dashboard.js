import { sql } from 'kysely';
import { progressOverTime } from '../../domain/contractProgress.js';
import { percentOf } from '../../domain/percent.js';
import { SERVICE_TYPES } from '../../domain/vocabulary.js';
import { contracts } from '../contracts/contracts.js';
import { figuresOf, isRecentMiss, recentFrom } from './figures.js';

/** The work due to date: a row for each day, one for each service type, and last the total. */
const countTasks = (tx, id) =>
  tx.rows(sql`
    select r.contract_day as day, r.service_type, count(*) as planned,
      count(*) filter (where r.status = 'done') as done,
      count(*) filter (where ${isRecentMiss(tx)}) as recently_missed
    from tasks r
    where r.contract_id = ${id} and r.contract_day <= ${tx.today} and r.status <> 'cancelled'
    group by grouping sets (r.contract_day, r.service_type, ()) order by 1, 2`);

export const readDashboard = async (tx, id) => {
  const { today } = tx;
  const [contract, counts] = await Promise.all([
    contracts.read(tx, id),
    countTasks(tx, id),
  ]);
  return {
    ...figuresOf(contract, counts.at(-1), today),
    today,
    recentFrom: recentFrom(tx),
    linked: {
      zones: contract.zoneIds.length,
      facilities: contract.facilityIds.length,
      containers: contract.containerIds.length,
      routes: contract.routeIds.length,
    },
    overTime: progressOverTime(
      counts.filter(row => row.day),
      contract.startDate,
      today,
    ),
    byServiceType: SERVICE_TYPES.flatMap(type =>
      counts.filter(row => row.serviceType === type),
    ).map(({ serviceType, done, planned }) => ({
      serviceType,
      done,
      planned,
      pct: percentOf(done, planned),
    })),
  };
};
