import { useCallback, useState } from 'react';
import errorText from '../i18n/errorText';
import { showResult, showToast } from './dialogs';

/**
 * For writes outside a form. `run(work, doneText?)` shows a failure in a dialog,
 * and resolves to whether the work succeeded.
 */
const useAction = () => {
  const [busy, setBusy] = useState(false);
  const run = useCallback(async (work, doneText) => {
    setBusy(true);
    try {
      await work();
      if (doneText) showToast(doneText);
      return true;
    } catch (error) {
      showResult({ ok: false, message: errorText(error) });
      return false;
    } finally {
      setBusy(false);
    }
  }, []);
  return { run, busy };
};

export default useAction;
