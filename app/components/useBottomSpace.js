import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../config/theme';

export const useIsTabScreen = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** How much of the screen's bottom the tab pill and the home bar cover. */
const useBottomSpace = () => {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? bottom + space.md + size.tabBar : bottom;
};

export default useBottomSpace;
