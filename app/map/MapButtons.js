import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { currentLocation } from '../../services/device/location';
import { Divider, IconButton, showToast } from '../components';
import { radius, space, themedStyles } from '../config/theme';
import { boundsOfPoints } from './shapes';

// `latest` is a ref, so that a pan does not draw the buttons again.
const Controls = ({ latest, withHome }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  const locate = async () => {
    const here = await currentLocation();
    if (!here) return showToast(t('map.noLocation'), { ok: false });
    const { view, onLocated } = latest.current;
    if (!view.surface.current) return;
    view.fit(boundsOfPoints([here]), { maxZoom: 16 });
    onLocated?.(here);
  };

  return (
    <>
      {withHome && (
        <IconButton
          raised
          icon="scan-outline"
          label={t('map.showAll')}
          onPress={() => latest.current.view.goHome()}
        />
      )}
      <IconButton
        raised
        icon="locate"
        label={t('map.myLocation')}
        onPress={locate}
      />
      <View style={styles.pair}>
        <IconButton
          icon="add"
          label={t('map.zoomIn')}
          onPress={() => latest.current.view.zoomBy(1)}
        />
        <Divider />
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          onPress={() => latest.current.view.zoomBy(-1)}
        />
      </View>
    </>
  );
};
const KeptControls = memo(Controls);

/** Zoom and "my location", and `withHome` the way back, under any children, at the foot of a `MapFrame`. */
const MapButtons = ({ view, bottom = 0, withHome, onLocated, children }) => {
  const styles = useStyles();
  const latest = useRef(null);
  latest.current = { view, onLocated };

  if (!view.camera) return null;
  return (
    <View style={[styles.column, { bottom: bottom + space.md }]}>
      {children}
      <KeptControls latest={latest} withHome={withHome} />
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) => ({
  column: {
    position: 'absolute',
    end: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  pair: {
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
}));

export default MapButtons;
