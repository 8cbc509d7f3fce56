import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { takeInterruptedTask, useOutboxLoaded } from '../../services/outbox';
import { showToast, useOpen } from '../components';

/** Returns to the task whose camera was open when the system killed the app. */
const useResumeDraft = ready => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const open = useOpen();
  const loaded = useOutboxLoaded();
  useEffect(() => {
    const id = ready && loaded && dispatch(takeInterruptedTask());
    if (!id) return;
    open('TaskDetail', { id });
    showToast(t('myTasks.photo.interrupted'), { ok: false });
  }, [dispatch, loaded, open, ready, t]);
};

export default useResumeDraft;
