import { windowClose } from '../../domain/schedule.js';
import { remembered } from '../remembered.js';
import { translatorFor } from '../translate.js';

const MAX_TITLE_LENGTH = 120;

/**
 * Gives a function from a line-day to its task, as `createTasks` takes it.
 * Thousands of lines share a few windows and services, so those are worked out once.
 */
export const taskDrafter = ({ locale, timeZone }) => {
  const t = translatorFor(locale);
  const dueAtOf = remembered(
    lineDay => windowClose(lineDay, timeZone).toISOString(),
    {
      keyOf: ({ day, windowStart, windowEnd }) => day + windowStart + windowEnd,
    },
  );
  const titleStart = remembered(serviceType =>
    t('schedule.titleStart', { service: t(`serviceType.${serviceType}`) }),
  );
  return lineDay => {
    const { line, day } = lineDay;
    const target = type => (line.targetType === type ? line.targetId : null);
    return {
      title: (titleStart(line.serviceType) + line.targetName)
        .slice(0, MAX_TITLE_LENGTH)
        .toWellFormed(),
      serviceType: line.serviceType,
      priority: line.priority,
      zoneId: line.zoneId,
      containerId: target('container'),
      facilityId: target('facility'),
      routeId: target('route'),
      assigneeTeamId: line.teamId,
      contractId: line.contractId,
      serviceLineId: line.id,
      scheduledFor: day,
      dueAt: dueAtOf(lineDay),
    };
  };
};
