import { sql } from 'kysely';
import * as z from 'zod';
import { progressOf, RECENT_DAYS } from '../../domain/contractProgress.js';
import { addDays, instantAt } from '../../domain/time.js';
import { CONTRACT_STATUSES } from '../../domain/vocabulary.js';
import { lookUp } from '../db/fragments.js';
import { out } from '../http/wire.js';
import { IS_OVERDUE } from '../tasks/filters.js';

/** What names the contract aliased `r` in a list of figures. */
export const HEADING_COLUMNS = sql`
  r.id, r.number, r.status,
  ${sql.raw(lookUp('beneficiaries', 'name', 'r.beneficiary_id'))} as beneficiary_name`;

export const headingShape = {
  id: out.id,
  number: out.text,
  beneficiaryName: out.text,
  status: z.enum(CONTRACT_STATUSES),
};

export const recentFrom = tx => addDays(tx.today, 1 - RECENT_DAYS);

// The bound on the due time lets the index of open tasks pass over an old backlog.
export const isRecentMiss = tx =>
  sql`${IS_OVERDUE} and r.due_at >= ${instantAt(recentFrom(tx), '00:00', tx.org.timeZone)}
    and r.contract_day between ${recentFrom(tx)} and ${tx.today}`;

export const figuresOf = (
  contract,
  { done, planned, recentlyMissed },
  today,
) => ({
  ...progressOf(contract, { done, planned }, today),
  done,
  planned,
  incompleteCount: planned - done,
  recentlyMissed,
});
