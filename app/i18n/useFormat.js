import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/session';
import createFormat from './createFormat';

const useFormat = () => {
  const { t } = useTranslation();
  const timeZone = useSession().settings?.timeZone ?? 'Asia/Riyadh';
  return useMemo(() => createFormat(t, timeZone), [t, timeZone]);
};

export default useFormat;
