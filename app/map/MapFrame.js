import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Direction } from '../components';
import { radius, themedStyles } from '../config/theme';
import ScaleBar from './ScaleBar';
import Surface from './surface/Surface';

const NONE = [];

/**
 * A map with its scale bar, for a `view` from `useMapView`. It fills its parent, or is a
 * card of the given `height`. Children float over it, and `bottom` says how much of its
 * foot they cover. `surface/Surface.js` documents the rest.
 */
const MapFrame = ({
  view,
  label,
  height,
  bottom = 0,
  gestures = 'all',
  markers = NONE,
  polygons = NONE,
  lines = NONE,
  children,
  ...handlers
}) => {
  const styles = useStyles();
  const events = useRef(null);
  const latest = { ...handlers, onCamera: view.onCamera };
  events.current ??= latest;
  useLayoutEffect(() => {
    events.current = latest;
  });

  return (
    <View
      testID="map-frame"
      onLayout={view.onLayout}
      style={[styles.frame, height ? [styles.card, { height }] : styles.fill]}
    >
      {view.camera && (
        <Direction ltr>
          <Surface
            ref={view.surface}
            label={label}
            initialCamera={view.camera}
            size={view.size}
            gestures={gestures}
            markers={markers}
            polygons={polygons}
            lines={lines}
            events={events}
            bottom={bottom}
          />
        </Direction>
      )}
      {view.camera && <ScaleBar camera={view.camera} bottom={bottom} />}
      {children}
    </View>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  frame: { overflow: 'hidden', backgroundColor: tones.neutral.tint },
  fill: { flex: 1 },
  card: {
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export default MapFrame;
