import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Row,
  Tap,
  Text,
  useFormat,
  useOpen,
} from '../components';
import { size, space } from '../config/theme';
import CrewStatePill from './CrewStatePill';

const Doing = ({ worker, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { task, openTasks, id, name } = worker;
  const waiting =
    openTasks > 0 && t('workforce.openTasks', { count: openTasks });
  const openList = () =>
    open('TaskList', { title: name, assigneeId: id, status: 'open' });
  if (!task) {
    return (
      <Tap onPress={waiting ? openList : undefined} style={styles.doing}>
        <Text color={waiting ? 'brand' : 'muted'}>
          {waiting || t('workforce.noOwnTasks')}
        </Text>
      </Tap>
    );
  }
  const lasted = format.duration(
    Math.max(0, now - Date.parse(task.since)) / 1000,
  );
  return (
    <Tap
      onPress={() => open('TaskDetail', { id: task.id })}
      style={styles.doing}
    >
      <Text variant="label" color="brand" numberOfLines={2}>
        {task.title}
      </Text>
      <Row gap={space.xs}>
        <Icon name="time-outline" size={13} color="muted" />
        <Column fill>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {format.line(lasted, task.blockedReason ?? waiting)}
          </Text>
        </Column>
      </Row>
    </Tap>
  );
};

/** What one worker is doing now, with a way to give them more. */
const CrewCard = ({ worker, now, onPress, onGive }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = worker.onShift
    ? t('workforce.onShiftSince', { time: format.time(worker.shiftStartedAt) })
    : worker.state !== 'off' && t('workforce.shiftNotStarted');
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={worker.name} size={44} />}
        title={worker.name}
        subtitle={format.line(shift, worker.teamName)}
        trailing={<CrewStatePill state={worker.state} />}
        onPress={onPress}
      />
      <Divider />
      <Row style={styles.footer}>
        <Doing worker={worker} now={now} />
        <Button
          writes
          variant="plain"
          icon="add-circle-outline"
          title={t('workforce.give.action')}
          label={t('workforce.give.title', { name: worker.name })}
          onPress={onGive}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  footer: {
    paddingStart: space.gutter,
    paddingEnd: space.sm,
    paddingVertical: space.xs,
  },
  doing: { flex: 1, minHeight: size.target, justifyContent: 'center' },
});

export default CrewCard;
