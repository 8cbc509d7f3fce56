import { describeLine } from '../../domain/scheduleWords';
import { CONTRACT_STATUS_LOOK } from '../config/looks';
import { describeException } from './exceptionWords';
import { moveName } from './useStatusMove';

const VERB_LOOK = {
  added: { icon: 'add', tone: 'success' },
  changed: { icon: 'create-outline', tone: 'brand' },
  removed: { icon: 'trash-outline', tone: 'danger' },
};

const fieldChange = ({ field, from, to }, { t, format }) => {
  const show =
    {
      startDate: format.date,
      endDate: format.date,
      valueHalalas: format.money,
    }[field] ?? String;
  return t('contracts.history.fieldChange', {
    field: t(`contracts.field.${field}`),
    from: show(from),
    to: show(to),
  });
};

const linkChanges = ({ field, ...counts }, { t }) =>
  ['added', 'removed']
    .filter(verb => counts[verb] > 0)
    .map(verb =>
      t(`contracts.history.links.${verb}`, {
        field: t(`contracts.field.${field}`),
        number: counts[verb],
      }),
    );

/** A line or an exception that was added, changed or removed. */
const partEntry = (kind, { before, after }, describe, t) => ({
  ...VERB_LOOK[kind.split('_')[1]],
  title: t(`contracts.history.${kind}`),
  lines: [describe(after ?? before)],
  formerly: before && after && describe(before),
});

const lineEntry = (kind, details, { t, words }) => {
  const { before, after, count = 1 } = details;
  const withPriority = line =>
    line.priority === 'normal'
      ? describeLine(line, words)
      : t('contracts.history.withPriority', {
          line: describeLine(line, words),
          priority: words(`priority.${line.priority}`),
        });
  const entry = partEntry(kind, details, withPriority, t);
  if (count > 1) {
    const targetName = `${after.targetName} (+${count - 1})`;
    return {
      ...entry,
      title: t('contracts.line.added', { count }),
      lines: [withPriority({ ...after, targetName })],
    };
  }
  if (!before || !after || before.active === after.active) return entry;
  return {
    ...entry,
    ...(after.active
      ? { icon: 'play', tone: 'success' }
      : { icon: 'pause', tone: 'warning' }),
    title: t(`contracts.line.${after.active ? 'resume' : 'pause'}Done`),
  };
};

/** A history entry as `{icon, tone, title, lines, formerly}`; `tools` is `{t, words, format}`. */
export const describeEntry = ({ kind, details }, tools) => {
  const { t, format } = tools;
  const title = t(`contracts.history.${kind}`, {
    from: details.from,
    to: details.to,
  });
  switch (kind) {
    case 'created':
      return { icon: 'document-text-outline', tone: 'brand', title, lines: [] };
    case 'renewed':
      return { icon: 'copy-outline', tone: 'accent', title, lines: [] };
    case 'status':
      return {
        ...CONTRACT_STATUS_LOOK[details.to],
        title: t(`contracts.move.${moveName(details.from, details.to)}.done`),
        lines: [],
      };
    case 'generated':
      return {
        icon: 'flash-outline',
        tone: 'accent',
        title: t('contracts.generate.created', { count: details.created }),
        lines: [format.range(details.from, details.to)],
      };
    case 'changed':
      return {
        ...VERB_LOOK.changed,
        title,
        lines: [
          ...details.fields.map(change => fieldChange(change, tools)),
          ...details.links.flatMap(change => linkChanges(change, tools)),
        ],
      };
    default:
      return kind.startsWith('line_')
        ? lineEntry(kind, details, tools)
        : partEntry(
            kind,
            details,
            exception =>
              format.line(exception.label, describeException(exception, tools)),
            t,
          );
  }
};
