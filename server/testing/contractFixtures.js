import { plannedLineDays } from '../contracts/plan.js';
import { unique } from './fixtures.js';

export const feb = date => `2027-02-${String(date).padStart(2, '0')}`;

/** Makes an organisation's contracts through the API; each takes fields to override. */
export const contractFixtures = ({ operator, add, transact }) => {
  const beneficiary = fields =>
    operator.post('/beneficiaries', {
      name: unique('Municipality'),
      type: 'municipality',
      ...fields,
    });
  const contractBody = async fields => ({
    number: unique('CT'),
    beneficiaryId: fields?.beneficiaryId ?? (await beneficiary()).id,
    startDate: '2020-01-01',
    endDate: '2099-12-31',
    valueHalalas: 100_000_00,
    status: 'active',
    zoneIds: fields?.zoneIds ?? [(await add.zone()).id],
    ...fields,
  });
  const lineBody = (contract, fields) => ({
    contractId: contract.id,
    serviceType: 'cleaning',
    targetType: 'zone',
    targetId: contract.zoneIds[0],
    frequency: 'daily',
    windowStart: '06:00',
    windowEnd: '14:00',
    ...fields,
  });
  const tasksOf = async (contract, query = '') =>
    (
      await operator.get(
        `/tasks?contractId=${contract.id}&sort=dueAt&limit=1000&${query}`,
      )
    ).items;
  return {
    beneficiary,
    contractBody,
    lineBody,
    contract: async fields =>
      operator.post('/contracts', await contractBody(fields)),
    line: (contract, fields) =>
      operator.post('/service-lines', lineBody(contract, fields)),
    exception: (contract, from, to, fields) =>
      operator.post('/schedule-exceptions', {
        contractId: contract.id,
        label: 'Eid',
        action: 'skip',
        from,
        to,
        ...fields,
      }),
    generate: async (contract, from, to = from) =>
      (await operator.post(`/contracts/${contract.id}/generate`, { from, to }))
        .created,
    setStatus: (contract, status) =>
      operator.patch(`/contracts/${contract.id}`, { status }),
    editLine: (line, fields) =>
      operator.patch(`/service-lines/${line.id}`, fields),
    tasksOf,
    /** The day of the month of each open task. */
    openDates: async contract =>
      (await tasksOf(contract, 'status=open')).map(task =>
        Number(task.scheduledFor.slice(8)),
      ),
    /** The line-days between two dates of February that have no task, as "03 skipped". */
    withoutTasks: async (contract, from, to) =>
      Array.from(
        await transact(tx =>
          plannedLineDays(tx, contract.id, feb(from), feb(to)),
        ),
      )
        .map(
          ({ day, skipped }) =>
            `${day.slice(8)} ${skipped ? 'skipped' : 'planned'}`,
        )
        .sort(),
  };
};
