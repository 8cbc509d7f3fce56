import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONDITIONS, SOON_HOURS } from '../../domain/fillBands';
import { CONTAINER_TYPES } from '../../domain/vocabulary';
import {
  Chip,
  ChipRow,
  FilterChip,
  Icon,
  IconButton,
  Row,
  Tap,
  termOptions,
  Text,
  useFormat,
} from '../components';
import { radius, space, themedStyles, useTheme } from '../config/theme';
import { containerFace } from './faces/containers';
import FaceView from './faces/FaceView';
import { SIDE_WIDTH } from './useMapLayout';

const Filters = ({ zones, filters, counted, onZone }) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const { counts } = filters;
  const number = count => format.number(counted ? count : null);
  const withCount = (option, count = 0) => ({
    ...option,
    trailing: <Text color="muted">{number(count)}</Text>,
  });
  return (
    <ChipRow>
      {filters.active && (
        <Chip icon="close" label={t('map.clear')} onPress={filters.clear} />
      )}
      <FilterChip
        label={t('map.filter.zone')}
        options={zones.map(({ id, name }) =>
          withCount({ value: id, label: name }, counts.zones.get(id)),
        )}
        value={filters.zoneId}
        onChange={zoneId => onZone.current(zoneId)}
      />
      <FilterChip
        multiple
        label={t('map.filter.type')}
        options={termOptions(t, 'containerType', CONTAINER_TYPES).map(option =>
          withCount(option, counts.types[option.value]),
        )}
        value={filters.types}
        onChange={types => filters.set({ types })}
      />
      <FilterChip
        multiple
        label={t('map.filter.fill')}
        options={CONDITIONS.map(value =>
          withCount(
            {
              value,
              label: t(`map.condition.${value}`),
              leading: <FaceView face={containerFace(theme, value, null)} />,
            },
            counts.conditions[value],
          ),
        )}
        value={filters.conditions}
        onChange={conditions => filters.set({ conditions })}
      />
      <Chip
        icon="trending-up"
        label={t('map.filter.soon', { hours: SOON_HOURS })}
        count={number(counts.soon)}
        selected={filters.soon}
        onPress={() => filters.set({ soon: !filters.soon })}
      />
    </ChipRow>
  );
};

/** Search, layers and filters, floating over the map. `onZone` is a ref to its handler. */
const TopBar = ({ wide, withFilters, onSheet, ...filtering }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, wide && styles.inLine]}>
      <Row gap={0} style={[styles.search, wide && styles.side]}>
        <Tap
          label={t('map.search')}
          style={styles.field}
          onPress={() => onSheet({ searching: true })}
        >
          <Icon name="search-outline" color="muted" />
          <Text color="muted" numberOfLines={1} style={styles.fill}>
            {t('map.search')}
          </Text>
        </Tap>
        <IconButton
          icon="layers-outline"
          color="brand"
          label={t('map.layers')}
          onPress={() => onSheet({ layers: true })}
        />
      </Row>
      {withFilters && (
        <View style={wide && styles.beside}>
          <Filters {...filtering} />
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) => ({
  bar: {
    gap: space.xs,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  side: { width: SIDE_WIDTH },
  beside: { flexShrink: 1 },
  search: {
    paddingEnd: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  field: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.gutter,
  },
  fill: { flex: 1 },
}));

export default memo(TopBar);
