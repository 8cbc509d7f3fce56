import { useTranslation } from 'react-i18next';
import { isOverdue } from '../../domain/taskMoves';
import {
  Card,
  Column,
  Divider,
  Fact,
  Notice,
  Row,
  ServiceTypeTile,
  Text,
  useCanOpen,
  useFormat,
  useNow,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import TaskMarks from '../myTasks/TaskMarks';

const SITE_CHECK_TONES = { on_site: 'success', off_site: 'warning' };

const siteKindOf = task => (task.containerId ? 'container' : 'facility');

const Facts = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const open = useOpen();
  const canOpen = useCanOpen();
  const link = (name, params) =>
    canOpen(name) ? () => open(name, params) : undefined;
  const { containerId, facilityId, siteCheck, siteDistanceM } = task;
  const verdict = siteCheck && t(`messages.siteCheck.${siteCheck}`);

  const facts = [
    {
      name: 'due',
      icon: 'time-outline',
      value: format.dateTime(task.dueAt, now),
      tone: isOverdue(task, now) ? 'danger' : undefined,
    },
    task.completedAt && {
      name: 'completed',
      icon: 'checkmark-circle-outline',
      value: format.dateTime(task.completedAt, now),
    },
    siteCheck && {
      name: 'siteCheck',
      icon: 'locate-outline',
      tone: SITE_CHECK_TONES[siteCheck],
      value: format.line(
        verdict,
        siteDistanceM !== null && format.distance(siteDistanceM),
      ),
    },
    {
      name: task.assigneeTeamId ? 'team' : 'assignee',
      icon: task.assigneeTeamId ? 'people-outline' : 'person-outline',
      value: task.assigneeName ?? t('myTasks.detail.unassigned'),
    },
    { name: 'zone', icon: 'shapes-outline', value: task.zoneName },
    task.site?.name && {
      name: siteKindOf(task),
      icon: containerId ? 'trash-outline' : 'business-outline',
      value: task.site.name,
      onPress: link('Map', containerId ? { containerId } : { facilityId }),
    },
    task.contractId && {
      name: 'contract',
      icon: 'document-text-outline',
      value: task.contractNumber,
      onPress: link('ContractDetail', { id: task.contractId }),
    },
    task.redoOfId && {
      name: 'redoOf',
      icon: 'refresh-outline',
      value: task.redoOfId.slice(0, 6).toUpperCase(),
      onPress: link('TaskDetail', { id: task.redoOfId }),
    },
  ].filter(Boolean);

  return (
    <Card>
      <Row gap={space.md}>
        <ServiceTypeTile serviceType={task.serviceType} />
        <Column fill gap={0}>
          <Text variant="title" role="heading" aria-level={2} selectable>
            {task.title}
          </Text>
          <Text color="muted">
            {t(`messages.serviceType.${task.serviceType}`)}
          </Text>
        </Column>
      </Row>
      <TaskMarks task={task} now={now} />
      {task.status === 'blocked' && (
        <Notice
          tone="warning"
          icon="hand-left-outline"
          message={task.blockedReason}
        />
      )}
      {Boolean(task.description) && <Text selectable>{task.description}</Text>}
      <Divider />
      {facts.map(({ name, ...fact }) => (
        <Fact key={name} label={t(`myTasks.detail.fact.${name}`)} {...fact} />
      ))}
    </Card>
  );
};

export default Facts;
