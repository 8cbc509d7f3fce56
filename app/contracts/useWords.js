import { useTranslation } from 'react-i18next';

/** The `t` that domain/scheduleWords takes. */
const useWords = () => useTranslation(undefined, { keyPrefix: 'messages' }).t;

export default useWords;
