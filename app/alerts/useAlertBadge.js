import { usePendingCount } from '../../services/api/alerts';
import { useCanOpen } from '../navigation/useOpen';

/** How many alerts are neither acknowledged nor resolved; 0 for those who see none. */
const useAlertBadge = () => {
  const skip = !useCanOpen()('Alerts');
  return usePendingCount({}, { skip }) ?? 0;
};

export default useAlertBadge;
