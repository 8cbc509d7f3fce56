import { usePendingCount } from '../../services/api/alerts';
import { useUnreadCount } from '../../services/api/notifications';
import { useCanOpen } from './useOpen';

/** The screen that the bell opens, and what waits there: pending alerts for staff, or else unread notifications. */
const useBell = () => {
  const seesAlerts = useCanOpen()('Alerts');
  const pending = usePendingCount({}, { skip: !seesAlerts });
  const unread = useUnreadCount({ skip: seesAlerts });
  return {
    feed: seesAlerts ? 'Alerts' : 'Notifications',
    badge: pending ?? unread ?? 0,
  };
};

export default useBell;
