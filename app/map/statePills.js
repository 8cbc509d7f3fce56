import { useTranslation } from 'react-i18next';
import { conditionAt, FILL_BANDS } from '../../domain/fillBands';
import { useSession } from '../../services/session';
import { Pill, useFormat } from '../components';
import { CONDITION_LOOK } from './conditions';

/** A container's fill, or why it shows none. */
export const ConditionPill = ({ container }) => {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const { settings } = useSession();
  const condition = conditionAt(Date.now(), settings)(container);
  const label = FILL_BANDS.includes(condition)
    ? percent(container.fillPct)
    : t(`map.condition.${condition}`);
  return <Pill label={label} {...CONDITION_LOOK[condition]} />;
};

export const SignalPill = ({ lastSeen, stale }) => {
  const { t } = useTranslation();
  if (lastSeen === null) return <Pill label={t('map.noSignal')} />;
  return stale ? (
    <Pill icon="time-outline" label={t('map.silent')} />
  ) : (
    <Pill icon="radio-outline" tone="success" label={t('map.live')} />
  );
};
