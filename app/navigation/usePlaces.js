import { useTranslation } from 'react-i18next';
import useAlertBadge from '../alerts/useAlertBadge';
import { HOME_GRID, PLACE_LOOK } from './places';
import { useCanOpen, useOpen } from './useOpen';

/** The named screens that this user can open, as items for `IconGrid` or `ListRow`. */
const usePlaces = (names = HOME_GRID) => {
  const { t } = useTranslation();
  const open = useOpen();
  const canOpen = useCanOpen();
  const alertCount = useAlertBadge();
  return names.filter(canOpen).map(name => ({
    name,
    title: t(`common.screen.${name}`),
    badge: name === 'Alerts' ? alertCount : 0,
    onPress: () => open(name),
    ...PLACE_LOOK[name],
  }));
};

export default usePlaces;
