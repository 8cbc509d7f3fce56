import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOverdue } from '../../domain/taskMoves';
import {
  Card,
  ChoiceMark,
  Column,
  Divider,
  IconLine,
  PriorityPill,
  Row,
  ServiceTypeTile,
  TaskStatusPill,
  Text,
  useFormat,
  useNow,
  useOpen,
} from '../components';
import { PRESSING_PRIORITIES } from '../config/looks';
import { space } from '../config/theme';
import siteName from './siteName';

const Timing = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (task.completedAt) {
    const late = new Date(task.completedAt) > new Date(task.dueAt);
    const time = format.dateTime(task.completedAt, now);
    return (
      <IconLine icon="checkmark-done" tone={late ? 'warning' : undefined}>
        {t(late ? 'tasks.card.doneLate' : 'tasks.card.doneAt', { time })}
      </IconLine>
    );
  }
  const time = format.dateTime(task.dueAt, now);
  return isOverdue(task, now) ? (
    <IconLine icon="alarm" tone="danger">
      {t('tasks.card.overdue', { time })}
    </IconLine>
  ) : (
    <IconLine icon="time-outline">{time}</IconLine>
  );
};

const Holder = ({ task }) => {
  const { t } = useTranslation();
  if (task.assigneeName) {
    return (
      <IconLine
        icon={task.assigneeTeamId ? 'people-outline' : 'person-outline'}
      >
        {task.assigneeName}
      </IconLine>
    );
  }
  return (
    <IconLine
      icon="person-add-outline"
      tone={task.status === 'new' ? 'warning' : undefined}
    >
      {t('tasks.unassigned')}
    </IconLine>
  );
};

const placeOf = (task, t) => {
  const { stops, zoneName } = task;
  const progress =
    stops.length > 0 &&
    t('tasks.card.stops', {
      done: stops.filter(stop => stop.doneAt).length,
      total: stops.length,
    });

  return [siteName(task), progress, zoneName];
};

/**
 * A task in a list. It opens the task unless `onPress(task)` is given.
 * With `selected` set, true or false, it is a checkbox.
 */
const TaskCard = ({ task, onPress, onLongPress, selected }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const choosing = selected !== undefined;
  const about = [
    t(`messages.serviceType.${task.serviceType}`),
    ...placeOf(task, t),
  ];
  return (
    <Card
      testID="task-card"
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={selected}
      selected={selected}
      onPress={() =>
        onPress ? onPress(task) : open('TaskDetail', { id: task.id })
      }
      onLongPress={onLongPress && (() => onLongPress(task))}
      style={styles.card}
    >
      <Row gap={6}>
        {choosing && <ChoiceMark multiple selected={selected} size={22} />}
        <Text
          variant="caption"
          weight="bold"
          color="brand"
          numberOfLines={1}
          style={styles.fill}
        >
          {task.reference}
        </Text>
        {PRESSING_PRIORITIES.includes(task.priority) && (
          <PriorityPill priority={task.priority} />
        )}
        <TaskStatusPill status={task.status} />
      </Row>
      <Row gap={space.md}>
        <ServiceTypeTile serviceType={task.serviceType} size={46} />
        <Column fill gap={0}>
          <Text variant="heading" numberOfLines={2}>
            {task.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {format.line(...about)}
          </Text>
        </Column>
      </Row>
      {Boolean(task.blockedReason) && (
        <IconLine icon="hand-left-outline" tone="warning">
          {task.blockedReason}
        </IconLine>
      )}
      {task.siteCheck === 'off_site' && (
        <IconLine icon="location-outline" tone="warning">
          {t('messages.siteCheck.off_site')}
        </IconLine>
      )}
      <Divider />
      <Row spread gap={space.md}>
        <View>
          <Timing task={task} />
        </View>
        <Holder task={task} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: 14, paddingVertical: space.md },
  fill: { flex: 1 },
});

export default memo(TaskCard);
