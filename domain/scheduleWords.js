// Lines and windows in words. `t` translates the keys of domain/messages.

const weekdayName = (weekday, t) => t(`schedule.weekday.${weekday}`);

/** Runs of neighbouring weekdays; one may cross from Saturday into Sunday. */
const runsOf = weekdays =>
  weekdays
    .filter(weekday => !weekdays.includes((weekday + 6) % 7))
    .map(first => {
      const run = [first];
      while (weekdays.includes((first + run.length) % 7))
        run.push((first + run.length) % 7);
      return run;
    });

export const describeDays = ({ frequency, weekdays, dayOfMonth }, t) => {
  if (frequency === 'monthly') {
    return dayOfMonth === 31
      ? t('schedule.lastOfMonth')
      : t('schedule.dayOfMonth', { day: dayOfMonth });
  }
  if (weekdays.length % 7 === 0) return t('schedule.everyDay');
  return runsOf([...weekdays].sort())
    .map(run => run.map(weekday => weekdayName(weekday, t)))
    .flatMap(names =>
      names.length > 2
        ? t('schedule.weekdayRun', { first: names[0], last: names.pop() })
        : names,
    )
    .join(t('schedule.weekdaySeparator'));
};

export const describeWindow = ({ windowStart, windowEnd }, t) =>
  t('schedule.window', { start: windowStart, end: windowEnd });

/** "Cleaning, Zone North, Sun–Thu, 22:00–04:00, Team B". */
export const describeLine = (line, t) =>
  [
    t(`serviceType.${line.serviceType}`),
    line.targetName,
    describeDays(line, t),
    describeWindow(line, t),
    line.teamName,
  ]
    .filter(Boolean)
    .join(t('schedule.separator'));
