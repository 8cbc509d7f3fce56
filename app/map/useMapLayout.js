import { useWindowDimensions } from 'react-native';
import { useBottomSpace, useIsRtl } from '../components';
import { space } from '../config/theme';

export const SIDE_WIDTH = 380;
const WIDE_FROM = 860;
const BARS = { top: 112, search: 64, bottom: 64 };
const AIR = 28;

/**
 * How the Map tab shares its room. `open` is the padding around what the bars leave
 * free, and `beside` the same while a panel is up: at the side when `wide`, else `peek` high.
 */
const useMapLayout = () => {
  const { width, height } = useWindowDimensions();
  const isRtl = useIsRtl();
  const tabSpace = useBottomSpace();
  const wide = width >= WIDE_FROM;
  const foot = tabSpace + space.sm;
  const peek = Math.round(Math.min(height * 0.54, 400 + tabSpace));
  const open = {
    top: (wide ? BARS.search : BARS.top) + space.md,
    right: space.gutter,
    bottom: foot + BARS.bottom + space.md,
    left: space.gutter,
  };
  const around = { top: BARS.search + AIR, right: AIR, left: AIR };
  const beside = wide
    ? {
        ...around,
        bottom: open.bottom + AIR,
        [isRtl ? 'right' : 'left']: SIDE_WIDTH + 2 * AIR,
      }
    : { ...around, bottom: peek + AIR };
  return {
    wide,
    foot,
    peek,
    open,
    beside,
    aboveStrip: foot + BARS.bottom - space.sm,
  };
};

export default useMapLayout;
