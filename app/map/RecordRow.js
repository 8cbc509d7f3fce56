import { useTranslation } from 'react-i18next';
import { FILL_BANDS } from '../../domain/fillBands';
import { ListRow, Pill, TaskStatusPill, useFormat } from '../components';
import { SERVICE_TYPE_LOOK } from '../config/looks';
import CrewStatePill from '../workforce/CrewStatePill';
import { CONDITION_LOOK } from './conditions';
import { KIND_ICON, nameOfRecord } from './kinds';

const ConditionPill = ({ container, city }) => {
  const { t } = useTranslation();
  const condition = city.conditionOf(container);
  const label = FILL_BANDS.includes(condition)
    ? `${container.fillPct}%`
    : t(`map.condition.${condition}`);
  return <Pill label={label} {...CONDITION_LOOK[condition]} />;
};

export const SignalPill = ({ vehicle, city }) => {
  const { t } = useTranslation();
  if (vehicle.lastSeen === null) return <Pill label={t('map.noSignal')} />;
  return city.isStale(vehicle) ? (
    <Pill icon="time-outline" label={t('map.stale')} />
  ) : (
    <Pill icon="radio-outline" tone="success" label={t('map.live')} />
  );
};

const DETAILS = {
  container: (container, { t, format, city }) => ({
    subtitle: format.line(
      t(`messages.containerType.${container.type}`),
      container.zoneName,
    ),
    trailing: <ConditionPill container={container} city={city} />,
  }),
  vehicle: (vehicle, { format, city }) => ({
    subtitle: format.line(
      vehicle.driverName,
      vehicle.lastSeen && format.relative(vehicle.lastSeen),
    ),
    trailing: <SignalPill vehicle={vehicle} city={city} />,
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
      title={nameOfRecord(record)}
      {...DETAILS[kind](record, { t, format, city })}
      {...row}
    />
  );
};

export default RecordRow;
