import { memo } from 'react';
import { Platform, View } from 'react-native';
import { scaleBar } from '../../domain/viewport';
import { useSession } from '../../services/session';
import { Text, useFormat } from '../components';
import { space, themedStyles } from '../config/theme';

const LONGEST = 84;
// Google's logo, which must stay in sight, has the corner on phones.
const ABOVE_LOGO = Platform.select({ web: space.sm, default: 36 });

const Corner = ({ metres, width, bottom }) => {
  const styles = useStyles();
  const format = useFormat();
  const { mapTileUrl, mapAttribution } = useSession().settings ?? {};

  return (
    <View style={[styles.corner, { bottom: bottom + ABOVE_LOGO }]}>
      <Text variant="caption" weight="medium" style={styles.words}>
        {format.distance(metres)}
      </Text>
      <View style={[styles.bar, { width }]} />
      {Platform.OS === 'web' && Boolean(mapTileUrl && mapAttribution) && (
        <Text variant="caption" style={styles.words}>
          {mapAttribution}
        </Text>
      )}
    </View>
  );
};

const KeptCorner = memo(Corner);

/** The scale, and in a browser the credit for the tiles. */
const ScaleBar = ({ camera, bottom }) => {
  const { metres, width } = scaleBar(camera, LONGEST);
  return (
    <KeptCorner metres={metres} width={Math.round(width)} bottom={bottom} />
  );
};

const useStyles = themedStyles(({ colors }) => ({
  corner: {
    position: 'absolute',
    start: space.md,
    maxWidth: '55%',
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  words: { textShadowColor: colors.card, textShadowRadius: 3 },
  bar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.muted,
  },
}));

export default ScaleBar;
