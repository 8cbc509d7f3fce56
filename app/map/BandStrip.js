import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FILL_BANDS } from '../../domain/fillBands';
import { Column, IconButton, Row, Tap, Text, useFormat } from '../components';
import { radius, size, space, themedStyles, useTheme } from '../config/theme';
import { CONDITION_LOOK } from './conditions';
import { containerFace } from './faces/containers';
import FaceView from './faces/FaceView';

/** The three bands with their counts: a legend, and a filter at one tap. */
const BandStrip = ({ filters, bottom, counted, onSheet }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormat();
  const { conditions, counts } = filters;

  const band = name => {
    const chosen = conditions.includes(name);
    const count = format.number(counted ? counts.conditions[name] : null);
    const label = t(`map.condition.${name}`);
    const { tint } = theme.tones[CONDITION_LOOK[name].tone];
    const others = conditions.filter(other => other !== name);
    return (
      <Tap
        key={name}
        role="checkbox"
        aria-checked={chosen}
        onPress={() =>
          filters.set({ conditions: chosen ? others : [...others, name] })
        }
        style={[styles.band, chosen && { backgroundColor: tint }]}
      >
        <View style={styles.mark}>
          <FaceView face={containerFace(theme, name, null)} />
        </View>
        <Column fill gap={0}>
          <Text variant="label" weight="bold" numberOfLines={1}>
            {count}
          </Text>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            style={styles.name}
          >
            {label}
          </Text>
        </Column>
      </Tap>
    );
  };

  return (
    <View style={[styles.place, { bottom }]}>
      <Row gap={2} style={styles.strip}>
        {FILL_BANDS.map(band)}
        <IconButton
          icon="list"
          color="brand"
          label={t('map.inView')}
          onPress={() => onSheet({})}
        />
      </Row>
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) => ({
  place: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  strip: {
    width: '100%',
    maxWidth: 420,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  band: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.tile,
  },
  mark: { marginHorizontal: -6, transform: [{ scale: 0.58 }] },
  name: { marginTop: -4 },
}));

export default memo(BandStrip);
