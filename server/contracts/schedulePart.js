import { isDeepStrictEqual } from 'node:util';
import { invalidField } from '../http/Problem.js';
import { resourceRoutes } from '../records/resourceRoutes.js';
import { changeSchedule } from './changePlan.js';
import { recordHistory } from './history.js';

export const keepContract = (values, current) => {
  if (current && values.contractId !== current.contractId)
    throw invalidField('contractId', 'contract_fixed');
};

/**
 * The routes of a part of a contract's schedule, a `line` or an `exception`.
 * Each write is a change of plan and an entry in the contract's history.
 */
export const schedulePartRoutes = (
  part,
  resource,
  { remove = resource.remove } = {},
) => {
  const linesAmong = (...ids) => (part === 'line' ? ids : undefined);
  const changeStored = async (tx, id, change) => {
    const { contractId } = await resource.read(tx, id);
    return changeSchedule(
      tx,
      contractId,
      async () => change(await resource.read(tx, id)),
      linesAmong(id),
    );
  };
  const record = (tx, { contractId }, verb, details) =>
    recordHistory(tx, contractId, `${part}_${verb}`, details);

  return resourceRoutes(resource, {
    create: {
      handler: ({ tx, body }) =>
        changeSchedule(
          tx,
          body.contractId,
          async () => {
            const after = await resource.create(tx, body);
            await record(tx, after, 'added', { after });
            return after;
          },
          linesAmong(),
        ),
    },
    update: {
      handler: ({ tx, params, body }) =>
        changeStored(tx, params.id, async before => {
          const after = await resource.update(tx, before.id, body);
          if (!isDeepStrictEqual(before, after))
            await record(tx, after, 'changed', { before, after });
          return after;
        }),
    },
    remove: {
      handler: ({ tx, params }) =>
        changeStored(tx, params.id, async before => {
          await remove(tx, before.id);
          await record(tx, before, 'removed', { before });
        }),
    },
  });
};
