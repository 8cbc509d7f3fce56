import { useTranslation } from 'react-i18next';
import { ListRow, TaskStatusPill, useFormat } from '../components';
import { nameOf } from '../components/pickers/ChosenLabel';
import { SERVICE_TYPE_LOOK } from '../config/looks';
import CrewStatePill from '../workforce/CrewStatePill';
import { KIND_ICON } from './kinds';
import { ConditionPill, SignalPill } from './statePills';

const DETAILS = {
  container: (container, { t, format }) => ({
    subtitle: format.line(
      t(`messages.containerType.${container.type}`),
      container.zoneName,
    ),
    trailing: <ConditionPill container={container} />,
  }),
  vehicle: (vehicle, { format, city }) => ({
    subtitle: format.line(
      vehicle.driverName,
      vehicle.lastSeen && format.relative(vehicle.lastSeen),
    ),
    trailing: (
      <SignalPill lastSeen={vehicle.lastSeen} stale={city.isStale(vehicle)} />
    ),
  }),
  task: (task, { format }) => ({
    ...SERVICE_TYPE_LOOK[task.serviceType],
    subtitle: format.line(task.assigneeName, format.dateTime(task.dueAt)),
    trailing: <TaskStatusPill status={task.status} />,
  }),
  worker: worker => ({
    subtitle: worker.teamName,
    trailing: <CrewStatePill state={worker.state} />,
  }),
  facility: (facility, { format }) => ({
    subtitle: format.line(facility.kind, facility.zoneName),
  }),
  route: (route, { format }) => ({
    subtitle: format.line(route.vehiclePlate, format.distance(route.distanceM)),
  }),
  zone: () => ({}),
};

/** Any record of the map as a row. */
const RecordRow = ({ kind, record, city, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      icon={KIND_ICON[kind]}
      title={nameOf(record)}
      {...DETAILS[kind](record, { t, format, city })}
      {...row}
    />
  );
};

export default RecordRow;
