import { useTranslation } from 'react-i18next';
import { useOutboxCounts } from '../../services/outbox';
import { useShift } from '../../services/shift';
import { EVERYONE, WORKERS } from '../navigation/roles';

export { default as ar } from '../locales/ar/myTasks.json';
export { default as en } from '../locales/en/myTasks.json';

export default [
  {
    name: 'MyTasks',
    path: 'my-tasks',
    roles: WORKERS,
    load: () => import('./MyTasksScreen'),
  },
  {
    name: 'Outbox',
    path: 'outbox',
    roles: EVERYONE,
    load: () => import('./OutboxScreen'),
  },
  {
    name: 'TaskDetail',
    path: 'tasks/:id',
    roles: EVERYONE,
    load: () => import('../taskDetail/TaskDetailScreen'),
  },
];

export const useSignOutWarning = () => {
  const { t } = useTranslation();
  const { waiting } = useOutboxCounts();
  const { startedAt } = useShift(Date.now());
  if (waiting > 0) return t('myTasks.signOut.unsent', { count: waiting });
  return startedAt ? t('myTasks.signOut.onShift') : null;
};
