import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { zoneAt } from '../../domain/zoneShapes';
import containers from '../../services/api/containers';
import facilities from '../../services/api/facilities';
import routes from '../../services/api/routes';
import tasks from '../../services/api/tasks';
import vehicles from '../../services/api/vehicles';
import zones from '../../services/api/zones';
import { Loaded, Screen, useFormat } from '../components';
import { newDraft, redoDraft } from './drafts';
import TaskForm from './TaskForm';

const titleKeyOf = ({ id, redoOfId }) => {
  if (id) return 'tasks.form.edit';
  return redoOfId ? 'tasks.form.redo' : 'tasks.add';
};

/** Loads what the params name, and opens the form filled in from it. */
const TaskFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [now] = useState(Date.now);
  const params = route.params ?? {};
  const sources = {
    task: tasks.useOne(params.id),
    original: tasks.useOne(params.redoOfId),
    container: containers.useOne(params.containerId),
    facility: facilities.useOne(params.facilityId),
    route: routes.useOne(params.routeId),
    vehicle: vehicles.useOne(params.vehicleId),
  };
  const [kind, source] =
    Object.entries(sources).find(
      ([, { record, error, isLoading }]) => record || error || isLoading,
    ) ?? [];
  const record = source?.record;
  const context = { t, format, now };
  const isNew = !params.id && !params.redoOfId;
  const draft =
    isNew &&
    (!source || record) &&
    newDraft({ params, kind, record, ...context });
  const needsZone = Boolean(draft) && !draft.zoneId && draft.lat != null;
  const zoneList = zones.useAll(undefined, { skip: !needsZone });

  const title = t(titleKeyOf(params));
  if ((source && !record) || zoneList.isLoading) {
    return (
      <Screen title={title}>
        <Loaded query={{ error: source?.error, refetch: source?.refetch }} />
      </Screen>
    );
  }
  if (params.id) return <TaskForm title={title} task={record} />;
  if (params.redoOfId)
    return (
      <TaskForm
        title={title}
        original={record}
        draft={redoDraft({ original: record, ...context })}
      />
    );
  const zoneId = draft.zoneId ?? zoneAt(zoneList.items, draft)?.id;
  return <TaskForm title={title} draft={{ ...draft, zoneId }} />;
};

export default TaskFormScreen;
