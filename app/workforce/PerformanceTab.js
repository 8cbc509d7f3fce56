import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { arrangeRows, FIGURES } from '../../domain/workforce';
import { useWorkforce } from '../../services/api/workforce';
import {
  Chip,
  Column,
  IconButton,
  PagedList,
  Row,
  SearchField,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import { useRole } from '../navigation/useOpen';
import ScopeBar, { TASK_FILTERS } from './ScopeBar';
import { FewTasksFootnote, TableHead, TableRow } from './tableRows';
import Totals from './Totals';

const HEAD = { id: 'head' };
const STICKY = [0];
const TOTALS = FIGURES.slice(0, 6);
const PAGES = { worker: 'WorkerFigures', team: 'TeamFigures' };
const FORMS = { worker: 'UserForm', team: 'TeamForm' };

const TableControls = ({ table }) => {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(Boolean(table.q));
  const toggleSearch = () => {
    table.setQ('');
    setSearching(!searching);
  };
  const other = table.more ? 'main' : 'more';
  const search = (
    <SearchField
      placeholder={t(`workforce.search.${table.by}`)}
      initialText={table.q}
      autoFocus={!table.wide && !table.q}
      onSearch={table.setQ}
    />
  );
  return (
    <Column gap={space.xs}>
      <Row spread wrap>
        <Row>
          {Object.keys(PAGES).map(by => (
            <Chip
              key={by}
              role="radio"
              label={t(`workforce.by.${by}`)}
              selected={table.by === by}
              onPress={() => table.setBy(by)}
            />
          ))}
        </Row>
        {table.wide ? (
          <View style={styles.search}>{search}</View>
        ) : (
          <Row gap={0}>
            <IconButton
              icon={searching ? 'close' : 'search-outline'}
              color="muted"
              label={t(searching ? 'common.clearSearch' : 'common.search')}
              onPress={toggleSearch}
            />
            <Chip
              icon="swap-horizontal"
              label={t(`workforce.columns.${other}`)}
              accessibilityLabel={t(`workforce.showColumns.${other}`)}
              onPress={() => table.setMore(!table.more)}
            />
          </Row>
        )}
      </Row>
      {!table.wide && searching && search}
    </Column>
  );
};

const useEmptyState = ({ by, q }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const isAdmin = useRole() === 'admin';
  if (q) return { icon: 'search-outline', hint: t('common.noResultsHint') };
  return {
    icon: 'people-outline',
    title: t(`workforce.empty.${by}`),
    hint: t('workforce.empty.hint'),
    action: isAdmin && {
      title: t(`workforce.add.${by}`),
      onPress: () => open(FORMS[by]),
    },
  };
};

const PerformanceTab = ({ choices, table }) => {
  const open = useOpen();
  const { data, outdated, error, refetch } = useWorkforce(choices.scope);
  const { by, q, sort, columns, wide } = table;
  const rows = useMemo(
    () => arrangeRows(data?.[`${by}s`] ?? [], { q, sort }),
    [data, by, q, sort],
  );

  const renderRow = (row, index, target) =>
    row === HEAD ? (
      <View style={target === 'StickyHeader' && styles.gutter}>
        <TableHead
          {...{ columns, wide, sort }}
          stuck={target === 'StickyHeader'}
          onSort={table.setSort}
        />
      </View>
    ) : (
      <TableRow
        {...{ row, columns, wide, sort }}
        last={index === rows.length}
        onPress={() => open(PAGES[by], { ...choices.params, id: row.id })}
      />
    );

  const header = (
    <>
      <ScopeBar choices={choices} offered={['teamId', ...TASK_FILTERS]} />
      {data && (
        <>
          <Totals
            figures={TOTALS}
            summary={data}
            scope={choices.scope}
            withTrend
            wide={wide}
          />
          <TableControls table={table} />
        </>
      )}
    </>
  );

  return (
    <View
      aria-busy={outdated}
      style={[styles.fill, outdated && data && styles.faded]}
    >
      <PagedList
        list={{
          items: rows.length > 0 ? [HEAD, ...rows] : [],
          isLoading: !data,
          error: !data && error,
          refetch,
        }}
        shape="block"
        header={header}
        empty={useEmptyState(table)}
        renderItem={renderRow}
        getItemType={row => (row === HEAD ? 'head' : 'row')}
        stickyHeaderIndices={rows.length > 0 ? STICKY : undefined}
        ItemSeparatorComponent={null}
        ListFooterComponent={<FewTasksFootnote rows={rows} columns={columns} />}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutter: { paddingHorizontal: space.gutter },
  faded: { opacity: 0.55 },
  search: { width: 360 },
});

export default PerformanceTab;
