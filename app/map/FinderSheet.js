import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { boundsOverlap, isWithin, visibleBounds } from '../../domain/viewport';
import { findByName } from '../../services/map/findByName';
import {
  Chip,
  ChipRow,
  Column,
  EmptyState,
  SearchField,
  Sheet,
  useFormat,
} from '../components';
import { nameOf } from '../components/pickers/ChosenLabel';
import { space } from '../config/theme';
import { boundsOfRecord, KINDS } from './kinds';
import RecordRow from './RecordRow';

const fullestFirst = (a, b) => (b.fillPct ?? -1) - (a.fillPct ?? -1);

const liesIn = (bounds, kind, record) =>
  kind === 'zone' || kind === 'route'
    ? boundsOverlap(bounds, boundsOfRecord(kind, record))
    : record.lat !== null && isWithin(bounds, record);

/** Lists what is in view, or one `group`; with text typed, it searches the whole map. */
const FinderSheet = ({
  searching,
  group,
  city,
  filters,
  switches,
  view,
  wide,
  onChoose,
  onClose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState('');
  const [wanted, setWanted] = useState(null);
  // Held as it was on opening, so that no row moves under a finger.
  const [opened] = useState({
    records: city.records,
    passes: filters.passes,
    bounds: visibleBounds(view.camera, view.size),
  });

  const found = useMemo(() => {
    const { records, passes, bounds } = opened;
    const listOf = kind => {
      if (text) return findByName(records[kind], nameOf, text);
      if (group)
        return group.kind === kind ? [...group.members].sort(fullestFirst) : [];
      if (!switches[kind]) return [];
      return records[kind]
        .filter(record => liesIn(bounds, kind, record) && passes[kind](record))
        .sort(fullestFirst);
    };
    return KINDS.map(kind => ({ kind, items: listOf(kind) })).filter(
      ({ items }) => items.length > 0,
    );
  }, [group, opened, switches, text]);
  const shown = found.find(({ kind }) => kind === wanted) ?? found[0];

  const choose = ({ id }) => {
    onClose();
    onChoose({ kind: shown.kind, id });
  };
  const title = text ? 'common.search' : group ? 'map.atSpot' : 'map.inView';

  return (
    <Sheet tall title={t(title)} onClose={onClose}>
      <Column gap={space.xs} style={styles.top}>
        <SearchField
          autoFocus={searching}
          placeholder={t('map.search')}
          onSearch={setText}
        />
        <ChipRow wrap={wide} role="radiogroup">
          {found.map(({ kind, items }) => (
            <Chip
              key={kind}
              role="radio"
              label={t(`map.kind.${kind}`)}
              count={format.number(items.length)}
              selected={kind === shown.kind}
              onPress={() => setWanted(kind)}
            />
          ))}
        </ChipRow>
      </Column>
      <FlatList
        key={shown?.kind}
        data={shown?.items}
        keyExtractor={record => record.id}
        renderItem={({ item }) => (
          <RecordRow
            kind={shown.kind}
            record={item}
            city={city}
            onPress={() => choose(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="search-outline"
            title={t(text ? 'common.noResults' : 'map.nothingInView')}
            hint={t(text ? 'map.searchHint' : 'map.nothingInViewHint')}
          />
        }
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});

export default FinderSheet;
