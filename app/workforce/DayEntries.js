import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  Pill,
  ServiceTypeTile,
  useFormat,
  useOpen,
} from '../components';
import lateArrival from '../taskDetail/lateArrival';
import { OUTCOME_TONES, outcomeOf } from './DayLanes';
import useOpenTasks from './useOpenTasks';

/** Words for an entry's times; a time outside `day` names its own. */
const useTimes = day => {
  const { t } = useTranslation();
  const format = useFormat();
  const moment = instant =>
    format.dayOf(instant) === day
      ? format.time(instant)
      : format.dateTime(instant);
  return ({ startedAt, endedAt }) => {
    if (!endedAt)
      return t('workforce.onShiftSince', { time: moment(startedAt) });
    const seconds = (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
    return t('workforce.day.times', {
      from: moment(startedAt),
      to: moment(endedAt),
      length: format.duration(seconds),
    });
  };
};

const ShiftRows = ({ shift, timesOf, onCorrect }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <ListRow
        icon={shift.autoClosed ? 'warning-outline' : 'time-outline'}
        tone={shift.autoClosed ? 'warning' : 'brand'}
        title={t(`workforce.day.${shift.autoClosed ? 'forgotten' : 'shift'}`)}
        subtitle={[
          timesOf(shift),
          lateArrival(t, format, shift.startedAt, shift.receivedAt),
        ]
          .filter(Boolean)
          .join('\n')}
        trailing={
          onCorrect && (
            <Button
              writes
              variant="plain"
              title={t('workforce.correct.action')}
              label={t('workforce.correct.title')}
              onPress={onCorrect}
            />
          )
        }
      />
      {shift.corrections.map((correction, index) => {
        const { userName: name, wasStartedAt, wasEndedAt, reason } = correction;
        const when = format.dateTime(correction.at);
        const was =
          wasStartedAt &&
          t('workforce.correct.was', {
            times: timesOf({ startedAt: wasStartedAt, endedAt: wasEndedAt }),
          });
        return (
          <ListRow
            key={index}
            icon="pencil"
            tone="neutral"
            title={t(`workforce.correct.${was ? 'by' : 'addedBy'}`, {
              name,
              when,
            })}
            subtitle={[was, reason].filter(Boolean).join('\n')}
          />
        );
      })}
    </>
  );
};

const StretchRow = ({ stretch, timesOf }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const outcome = outcomeOf(stretch);
  return (
    <ListRow
      leading={<ServiceTypeTile serviceType={stretch.serviceType} size={40} />}
      title={stretch.title}
      subtitle={[timesOf(stretch), stretch.capped && t('workforce.day.capped')]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <Pill
          label={t(`workforce.day.outcome.${outcome}`)}
          tone={OUTCOME_TONES[outcome]}
        />
      }
      onPress={() => open('TaskDetail', { id: stretch.taskId })}
    />
  );
};

/** A worker's shifts and stretches of work on one day, in order. */
const DayEntries = ({ lane, day, crewTasks, onCorrect }) => {
  const { t } = useTranslation();
  const timesOf = useTimes(day);
  const openTasks = useOpenTasks({ from: day, to: day, userId: lane.id });
  const entries = [...lane.shifts, ...lane.stretches].sort(
    (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt),
  );
  return (
    <Card flush>
      {entries.map(entry =>
        entry.taskId ? (
          <StretchRow
            key={entry.taskId + entry.startedAt}
            stretch={entry}
            timesOf={timesOf}
          />
        ) : (
          <ShiftRows
            key={entry.id}
            shift={entry}
            timesOf={timesOf}
            onCorrect={onCorrect && (() => onCorrect(entry))}
          />
        ),
      )}
      {crewTasks > 0 && (
        <ListRow
          icon="people-outline"
          title={t('workforce.set.crew')}
          subtitle={t('workforce.tasks', { count: crewTasks })}
          onPress={() => openTasks('crew')}
        />
      )}
    </Card>
  );
};

export default DayEntries;
