import { useCallback, useEffect } from 'react';
import { PushGateway } from '../../services/push/PushGateway';
import { useCanOpen, useOpen } from './useOpen';

/** Opens what a notification is about: its task, or else the feed it came from. */
export const useOpenNotification = () => {
  const open = useOpen();
  const canOpen = useCanOpen();
  return useCallback(
    ({ data }) => {
      if (data?.taskId && canOpen('TaskDetail'))
        open('TaskDetail', { id: data.taskId });
      else open(canOpen('Alerts') ? 'Alerts' : 'Notifications');
    },
    [open, canOpen],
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
