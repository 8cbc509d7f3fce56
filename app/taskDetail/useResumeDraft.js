import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { takeInterruptedTask, useOutboxLoaded } from '../../services/outbox';
import { useOpen } from '../navigation/useOpen';

/** Returns to the task whose camera was open when the system killed the app. */
const useResumeDraft = ready => {
  const dispatch = useDispatch();
  const open = useOpen();
  const loaded = useOutboxLoaded();
  useEffect(() => {
    const id = ready && loaded && dispatch(takeInterruptedTask());
    if (id) open('TaskDetail', { id });
  }, [dispatch, loaded, open, ready]);
};

export default useResumeDraft;
