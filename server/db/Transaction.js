import { sql } from 'kysely';
import { dayOf } from '../../domain/time.js';
import { translatorFor } from '../translate.js';
import { givenRows } from './fragments.js';
import { Queries } from './Queries.js';

/**
 * One unit of work inside one organisation. `org` holds its settings, `user` the
 * signed-in user (null for jobs and devices), and `now` the time it began.
 */
export class Transaction extends Queries {
  #changes = new Map();
  #lastWrites = [];
  #listeners;

  constructor(client, { org, user, now, locale, listeners }) {
    super(client);
    this.org = org;
    this.user = user;
    this.now = now;
    this.locale = locale ?? user?.locale ?? org?.locale ?? 'en';
    this.t = translatorFor(this.locale);
    this.#listeners = listeners;
  }

  /** This transaction as another user sees it, for reading only. */
  as(user, locale) {
    const { client, org, now } = this;
    return new Transaction(client, { org, now, user, locale });
  }

  get today() {
    return dayOf(this.now, this.org.timeZone);
  }

  /**
   * Puts a record on the change feed when this commits. Staff hear of it unless
   * `forStaff` is false, and so do the users, teams or organisation in `audience`.
   */
  changed(type, id, { audience, forStaff = true } = {}) {
    if (!this.#changes.has(type)) this.#changes.set(type, new Map());
    const ofType = this.#changes.get(type);
    const change = ofType.get(id) ?? { type, id, forStaff };
    ofType.set(id, change);
    change.forStaff = forStaff;
    const added = audience?.filter(Boolean);
    if (added?.length > 0)
      change.audience = [...new Set([...(change.audience ?? []), ...added])];
  }

  /**
   * Holds a write back until the commit. Along with a change for the feed it runs under
   * the counter's lock, so rows that every writer touches add no wait and no deadlock.
   */
  runLast(query) {
    this.#lastWrites.push(query);
  }

  /** Lets other features react, inside this transaction, to what one of them did. */
  async announce(happening, details) {
    for (const listener of this.#listeners[happening] ?? [])
      await listener(this, details);
  }

  /**
   * Commits, and gives the changes. They are numbered last and under the
   * counter's row lock, so numbers become visible in order and a reader skips none.
   */
  async commit() {
    const changes = [].concat(
      ...[...this.#changes.values()].map(ofType => [...ofType.values()]),
    );
    const numbering =
      changes.length > 0 &&
      this.run(sql`
        with counter as (
          update change_counters set seq = seq + ${changes.length}
          returning seq - ${changes.length} as before
        )
        insert into changes (seq, type, id, for_staff, audience)
        select before + ordinal, type, id, for_staff, audience
        from counter, ${givenRows(changes, { type: 'text', id: 'uuid', forStaff: 'boolean', audience: 'uuid[]' })}`);
    const [, , { command }] = await Promise.all([
      numbering,
      Promise.all(this.#lastWrites.map(query => this.run(query))),
      this.script('commit'),
    ]);
    if (command !== 'COMMIT')
      throw new Error('A failed statement was ignored, so nothing was saved');
    return changes;
  }
}
