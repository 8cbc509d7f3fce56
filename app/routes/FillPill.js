import { useTranslation } from 'react-i18next';
import { fillBand } from '../../domain/fillBands';
import { Pill, useFormat } from '../components';
import { CONDITION_LOOK } from '../map/conditions';

const FillPill = ({ fillPct }) => {
  const { t } = useTranslation();
  const { percent } = useFormat();
  if (fillPct === null) return <Pill label={t('routes.noReading')} />;
  return (
    <Pill {...CONDITION_LOOK[fillBand(fillPct)]} label={percent(fillPct)} />
  );
};

export default FillPill;
