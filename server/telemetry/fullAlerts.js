import { sql } from 'kysely';
import { HOUR_MS } from '../../domain/time.js';
import { raiseAlerts } from '../alerts/raise.js';
import { createTasks } from '../tasks/createTasks.js';
import { translatorFor } from '../translate.js';

const COLLECT_WITHIN_MS = 4 * HOUR_MS;

const createCollectionTasks = async (tx, containerIds) => {
  const uncovered = await tx.rows(sql`
    select c.id, c.code, c.zone_id from containers c
    where c.id = any(${containerIds}) and not exists (
      select from tasks t
      where t.container_id = c.id and t.service_type = 'collection' and t.status not in ('done', 'cancelled'))`);
  const t = translatorFor(tx.org.locale);
  await createTasks(
    tx,
    uncovered.map(({ id, code, zoneId }) => ({
      title: t('autoTask.title', { code }),
      serviceType: 'collection',
      priority: 'high',
      zoneId,
      containerId: id,
      dueAt: new Date(tx.now.getTime() + COLLECT_WITHIN_MS).toISOString(),
    })),
  );
};

/** Raises an alert for each `{id, code, fillPct, resolved}`. The caller holds the containers' locks. */
export const raiseFullAlerts = async (tx, fillings) => {
  const raised = await raiseAlerts(
    tx,
    fillings.map(({ id, code, fillPct, resolved }) => ({
      kind: 'container_full',
      refId: id,
      params: { code, fillPct },
      resolved,
    })),
  );
  const stillFull = raised.filter(alert => !alert.resolvedAt);
  if (tx.org.autoTaskOnFull && stillFull.length > 0)
    await createCollectionTasks(
      tx,
      stillFull.map(alert => alert.refId),
    );
};
