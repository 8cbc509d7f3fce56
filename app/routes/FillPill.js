import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/session';
import { Pill } from '../components';
import { CONTAINER_STATUS_LOOK } from '../config/looks';
import useFormat from '../i18n/useFormat';

const FillPill = ({ fillPct }) => {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const { fullThresholdPct } = useSession().settings;
  if (fillPct === null) return <Pill label={t('routes.noReading')} />;
  const look =
    fillPct >= fullThresholdPct
      ? CONTAINER_STATUS_LOOK.full
      : { tone: 'brand' };
  return <Pill {...look} label={percent(fillPct)} />;
};

export default FillPill;
