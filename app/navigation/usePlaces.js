import { useTranslation } from 'react-i18next';
import { HOME_GRID, PLACE_LOOK } from './places';
import useBell from './useBell';
import { useCanOpen, useOpen } from './useOpen';

/** The named screens that this user can open, as items for `IconGrid` or `ListRow`. */
const usePlaces = (names = HOME_GRID) => {
  const { t } = useTranslation();
  const open = useOpen();
  const canOpen = useCanOpen();
  const { feed, badge } = useBell();
  return names.filter(canOpen).map(name => ({
    name,
    title: t(`common.screen.${name}`),
    badge: name === feed ? badge : 0,
    onPress: () => open(name),
    ...PLACE_LOOK[name],
  }));
};

export default usePlaces;
