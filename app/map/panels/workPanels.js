import { useTranslation } from 'react-i18next';
import {
  Button,
  Fact,
  PriorityPill,
  TaskStatusPill,
  useFormat,
  useOpen,
} from '../../components';
import RouteFigures from '../../routes/RouteFigures';
import CrewStatePill from '../../workforce/CrewStatePill';
import Panel from './Panel';
import { CreateTaskHere, OpenTasks } from './parts';

export const TaskPanel = ({ record: task, frame }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (
    <Panel
      frame={frame}
      title={task.title}
      subtitle={format.line(
        t(`messages.serviceType.${task.serviceType}`),
        task.site?.name,
        task.zoneName,
      )}
      badge={<TaskStatusPill status={task.status} />}
      footer={
        <Button
          title={t('map.task.open')}
          onPress={() => open('TaskDetail', { id: task.id })}
        />
      }
    >
      <Fact
        icon="person-outline"
        label={t('map.task.assignee')}
        value={task.assigneeName}
      />
      <Fact
        icon="alarm-outline"
        label={t('map.task.due')}
        value={format.dateTime(task.dueAt)}
        tone={task.overdue ? 'danger' : undefined}
      />
      <Fact icon="flag-outline" label={t('map.task.priority')}>
        <PriorityPill priority={task.priority} />
      </Fact>
    </Panel>
  );
};

export const WorkerPanel = ({ record: worker, city, frame }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { id, lat, lng, task } = worker;
  const place = lat === null ? null : { lat, lng };
  return (
    <Panel
      frame={frame}
      title={worker.name}
      subtitle={worker.teamName}
      badge={<CrewStatePill state={worker.state} />}
      footer={
        <CreateTaskHere city={city} params={{ assigneeUserId: id, ...place }} />
      }
    >
      <Fact
        icon="time-outline"
        label={t('map.lastSeen')}
        value={format.relative(worker.positionAt)}
      />
      <Fact
        icon="log-in-outline"
        label={t('map.worker.since')}
        value={format.time(worker.shiftStartedAt)}
      />
      {task && (
        <Fact
          icon="clipboard-outline"
          label={t('map.worker.task')}
          value={task.title}
          onPress={() => open('TaskDetail', { id: task.id })}
        />
      )}
      <OpenTasks
        city={city}
        filter={{ assigneeUserId: id }}
        more={{ assigneeId: id }}
      />
      <Button
        variant="secondary"
        title={t('map.details')}
        onPress={() => open('WorkerFigures', { id })}
      />
    </Panel>
  );
};

export const RoutePanel = ({ record: route, city, frame, onShow }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const { id, zoneId } = route;
  return (
    <Panel
      frame={frame}
      title={route.name}
      subtitle={route.zoneName}
      footer={<CreateTaskHere city={city} params={{ routeId: id, zoneId }} />}
    >
      <RouteFigures tour={route} />
      <Fact
        icon="bus-outline"
        label={t('routes.vehicle')}
        value={route.vehiclePlate}
        onPress={() => onShow({ kind: 'vehicle', id: route.vehicleId })}
      />
      <OpenTasks city={city} filter={{ routeId: id }} />
      <Button
        variant="secondary"
        title={t('map.details')}
        onPress={() => open('RouteDetail', { id })}
      />
    </Panel>
  );
};
