import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/session';
import createFormat from './createFormat';
import useDirectionMark from './useDirectionMark';

const useFormat = () => {
  const { t } = useTranslation();
  const timeZone = useSession().settings?.timeZone ?? 'Asia/Riyadh';
  const mark = useDirectionMark();
  return useMemo(() => createFormat(t, timeZone, mark), [t, timeZone, mark]);
};

export default useFormat;
