import { RowFault } from './refusals.js';

const SAMPLE_SIZE = 5;

/** What a file would do: the records to write, and the reply to give. */
export class Plan {
  writes = [];
  reply = { created: 0, updated: 0, errors: [], sample: [] };

  /** Runs `work`, and lists a RowFault that it throws as the row's error. */
  attempt(row, work, describe) {
    try {
      work();
    } catch (fault) {
      if (!(fault instanceof RowFault)) throw fault;
      this.reply.errors.push({ row: row.number, ...describe(fault) });
    }
  }

  accept(record, { known, changed, preview }) {
    this.reply[known ? 'updated' : 'created'] += 1;
    if (changed) this.writes.push(record);
    if (this.reply.sample.length < SAMPLE_SIZE)
      this.reply.sample.push(preview());
  }
}
