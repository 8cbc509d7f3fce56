import { useSyncExternalStore } from 'react';
import i18next from './index';

// Every icon asks, and `useTranslation` copies the whole of i18next for each caller.
const listeners = new Set();
i18next.on('languageChanged', () => listeners.forEach(listener => listener()));

const subscribe = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};
const isRtl = () => i18next.language === 'ar';

const useIsRtl = () => useSyncExternalStore(subscribe, isRtl);

export default useIsRtl;
