import { sql } from 'kysely';
import { westernDigits } from '../../domain/text.js';
import { givenRows, matchesSearch } from '../db/fragments.js';

// With more phrases than this, matches are so common that a page fills in list order.
const FEW_PHRASES = 300;

const storePhrases = source => sql`
  insert into task_phrases (id, search)
  select task_phrase(title, container_id),
    fold(title || coalesce(' ' || (select code from containers where id = container_id), ''))
  from (select distinct title, container_id from ${source}) worded
  on conflict (org_id, id) do update set search = excluded.search where task_phrases.search <> excluded.search`;

export const notePhrases = (tx, changes) => {
  const reworded = changes
    .filter(
      ({ before, after }) =>
        before?.title !== after.title ||
        before.containerId !== after.containerId,
    )
    .map(({ after: { title, containerId } }) => ({ title, containerId }));
  if (reworded.length === 0) return;
  const source = givenRows(reworded, { title: 'text', containerId: 'uuid' });
  tx.runLast(storePhrases(source));
};

export const rewordPhrases = (tx, containerId) =>
  tx.runLast(storePhrases(sql`tasks where container_id = ${containerId}`));

export const rebuildPhrases = tx => tx.run(storePhrases(sql`tasks`));

/** The phrases, as `id`, that hold every typed word. */
export const phrasesWith = typed =>
  sql`select id from task_phrases where ${matchesSearch('search', typed)}`;

/** The start of the ids that the text names as a reference, if it can be one. */
export const referenceIn = typed =>
  /^#?([0-9a-f]{6})$/i.exec(westernDigits(typed))?.[1];

const orReference = (condition, typed) => {
  const start = referenceIn(typed);
  return start
    ? sql`(${condition} or r.id between ${start.padEnd(32, '0')} and ${start.padEnd(32, 'f')})`
    : condition;
};

export const matchesTyped = typed =>
  orReference(sql`r.phrase_id in (${phrasesWith(typed)})`, typed);

/**
 * The same as `matchesTyped`, in the form that suits how common the words are.
 * `offset 0` keeps the planner from reading every phrase to fill one page.
 */
export const planSearch = async (tx, typed) => {
  const ids = await tx.column(
    sql`${phrasesWith(typed)} limit ${sql.lit(FEW_PHRASES + 1)}`,
  );
  const few = ids.length <= FEW_PHRASES;
  const condition = few
    ? sql`r.phrase_id = any(${ids})`
    : sql`exists (${phrasesWith(typed)} and id = r.phrase_id offset 0)`;
  return { ids: few && ids, condition: orReference(condition, typed) };
};
