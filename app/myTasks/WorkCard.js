import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Icon,
  IconLine,
  ProgressBar,
  Row,
  ServiceTypeTile,
  Tap,
  Text,
  useFormat,
  useOpen,
} from '../components';
import { space, themedStyles } from '../config/theme';
import siteName from '../tasks/siteName';
import StepButtons from './StepButtons';
import TaskMarks from './TaskMarks';

const Line = props => <IconLine variant="body" lines={2} {...props} />;

const StopProgress = ({ stops }) => {
  const { t } = useTranslation();
  const done = stops.filter(stop => stop.doneAt).length;
  const next = stops.find(stop => !stop.doneAt);
  const label = t('myTasks.stops.progress', { done, total: stops.length });
  return (
    <Column gap={space.xs}>
      <Row spread wrap>
        <Text variant="label">{label}</Text>
        {next && (
          <Text color="muted">
            {t('myTasks.stops.next', { code: next.code })}
          </Text>
        )}
      </Row>
      <ProgressBar
        tone="success"
        height={6}
        label={label}
        value={(100 * done) / stops.length}
      />
    </Column>
  );
};

/** A task in the worker's day. With `steps` it has buttons, large ones if it `isNext`. */
const WorkCard = ({ task, now, isNext, steps }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const open = useOpen();
  const place = format.line(siteName(task), task.zoneName);
  const time = task.completedAt
    ? t('myTasks.doneAt', { time: format.time(task.completedAt) })
    : t('myTasks.dueAt', { time: format.dateTime(task.dueAt, now) });

  return (
    <Card testID={`task-${task.id}`} style={isNext && styles.next}>
      <Tap
        onPress={() => open('TaskDetail', { id: task.id })}
        style={styles.summary}
      >
        <Row spread align="flex-start">
          <Column fill>
            <TaskMarks task={task} now={now} />
          </Column>
          {task.routeOrder != null && (
            <Text variant="label" color="brand">
              {t('myTasks.stops.order', { order: task.routeOrder })}
            </Text>
          )}
        </Row>
        <Row gap={space.md}>
          <ServiceTypeTile serviceType={task.serviceType} />
          <Column fill gap={0}>
            <Text variant="heading" numberOfLines={2}>
              {task.title}
            </Text>
            <Line icon="location-outline">{place}</Line>
            <Line icon="time-outline">{time}</Line>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        {task.status === 'blocked' && (
          <Line icon="hand-left-outline" tone="warning">
            {task.blockedReason}
          </Line>
        )}
        {task.stops.length > 0 && <StopProgress stops={task.stops} />}
      </Tap>
      {steps && (
        <StepButtons byStops task={task} steps={steps} large={isNext} />
      )}
    </Card>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  next: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  summary: { gap: 10 },
}));

export default memo(WorkCard);
