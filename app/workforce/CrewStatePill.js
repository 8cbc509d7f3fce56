import { useTranslation } from 'react-i18next';
import { Pill } from '../components';
import { TASK_STATUS_LOOK } from '../config/looks';

export const CREW_STATE_LOOK = {
  blocked: TASK_STATUS_LOOK.blocked,
  idle: { icon: 'cafe-outline', tone: 'success' },
  working: TASK_STATUS_LOOK.in_progress,
  off: { icon: 'moon-outline', tone: 'neutral' },
};

const CrewStatePill = ({ state }) => {
  const { t } = useTranslation();
  return (
    <Pill label={t(`workforce.state.${state}`)} {...CREW_STATE_LOOK[state]} />
  );
};

export default CrewStatePill;
