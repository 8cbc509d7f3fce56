import { serviceFor } from '../../domain/fillBands';
import { addDays, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { END_OF_WORKDAY } from '../components';

const TITLE_LENGTH = 120;
const STEP_MS = 15 * MINUTE_MS;

const roundedUp = ms =>
  new Date(Math.ceil(ms / STEP_MS) * STEP_MS).toISOString();

/** The usual due times, by name. The end of the day is offered while it is an hour away. */
export const dueChoices = (format, now) => {
  const today = format.today(now);
  const endOfDay = format.instantAt(today, END_OF_WORKDAY);
  return {
    twoHours: roundedUp(now + 2 * HOUR_MS),
    ...(Date.parse(endOfDay) > now + HOUR_MS && { endOfDay }),
    tomorrow: format.instantAt(addDays(today, 1), END_OF_WORKDAY),
  };
};

const clipped = title => title.slice(0, TITLE_LENGTH);

/** A title such as "Empty container C-104". `site` is `{kind, name}`. */
export const suggestTitle = (t, serviceType, site) =>
  site
    ? clipped(
        t(`tasks.suggest.${serviceType}.${site.kind}`, { name: site.name }),
      )
    : '';

/** What a container, facility, route or vehicle says about a task on it. */
export const SITE_KINDS = {
  container: {
    name: record => record.code,
    serviceType: record => serviceFor(record.status),
  },
  facility: { name: record => record.name, serviceType: () => 'cleaning' },
  route: { name: record => record.name, serviceType: () => 'collection' },
  vehicle: { name: record => record.plate, serviceType: () => 'maintenance' },
};

const dueFor = (kind, record, format, now) => {
  const { twoHours, endOfDay, tomorrow } = dueChoices(format, now);
  if (kind === 'route')
    return roundedUp(now + record.durationS * 1000 + 2 * HOUR_MS);
  if (record?.status === 'full' || kind === 'vehicle') return twoHours;
  return endOfDay ?? tomorrow;
};

const withoutAbsent = values =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value != null),
  );

/** The values of a new task on a `record` of some `kind`, or on none. Given `params` win. */
export const newDraft = ({ params, kind, record, t, format, now }) => {
  const site = record ? { kind, name: SITE_KINDS[kind].name(record) } : null;
  const serviceType =
    params.serviceType ?? SITE_KINDS[kind]?.serviceType(record) ?? 'collection';
  return {
    title: suggestTitle(t, serviceType, site),
    serviceType,
    priority: record?.status === 'full' ? 'high' : 'normal',
    zoneId: record?.zoneId,
    dueAt: dueFor(kind, record, format, now),
    ...(kind === 'vehicle' && {
      lat: record.lastLat,
      lng: record.lastLng,
      assigneeUserId: params.assigneeTeamId ? null : record.driverId,
    }),
    site,
    ...withoutAbsent(params),
  };
};

/** The values of a task that does another's work again. */
export const redoDraft = ({ original, t, format, now }) => {
  const { endOfDay, tomorrow } = dueChoices(format, now);
  return {
    ...original,
    title: original.redoOfId
      ? original.title
      : clipped(t('tasks.suggest.redo', { title: original.title })),
    dueAt: endOfDay ?? tomorrow,
    redoOfId: original.id,
    site: null,
  };
};
