import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { markRead } from '../../services/api/notifications';
import { PushGateway } from '../../services/push/PushGateway';
import { useCanOpen, useOpen } from './useOpen';

/** Marks a notification read and opens what it is about: its task, or else the feed it came from. */
export const useOpenNotification = () => {
  const dispatch = useDispatch();
  const open = useOpen();
  const canOpen = useCanOpen();
  return useCallback(
    ({ id, readAt, data }) => {
      // Offline it simply stays unread.
      if (!readAt) dispatch(markRead([id])).catch(() => {});
      if (data?.taskId && canOpen('TaskDetail'))
        open('TaskDetail', { id: data.taskId });
      else open(canOpen('Alerts') ? 'Alerts' : 'Notifications');
    },
    [dispatch, open, canOpen],
  );
};

const useNotificationTaps = listening => {
  const openNotification = useOpenNotification();
  useEffect(
    () => (listening ? PushGateway.onOpen(openNotification) : undefined),
    [listening, openNotification],
  );
};

export default useNotificationTaps;
