import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { shareReport, useReport } from '../../services/api/reports';
import {
  Button,
  DataTable,
  DateRangePicker,
  EmptyState,
  ErrorState,
  Loaded,
  Screen,
  Text,
  UnderlinedTabs,
  useAction,
  useDateRange,
  useFormat,
  useOpen,
} from '../components';
import { TABLES } from './tables';

// The table draws every row it has, so the rest is left to the file.
const MOST_ROWS = 300;

const More = ({ list }) => {
  const { t } = useTranslation();
  const shown = list.items.length;
  if (shown >= MOST_ROWS)
    return (
      <Text variant="caption" color="muted" align="center">
        {t('reports.firstRows', { shown })}
      </Text>
    );
  if (list.error && !list.isFetching)
    return <ErrorState compact error={list.error} onRetry={list.loadMore} />;
  return (
    <Button
      variant="secondary"
      title={t('reports.showMore')}
      loading={list.isFetching}
      onPress={list.loadMore}
    />
  );
};

const Report = ({ type, range, ...screen }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const open = useOpen();
  const { run, busy } = useAction();
  const list = useReport(type, range);
  const { columns, screenOf } = TABLES[type];
  return (
    <Screen
      wide
      title={t('common.screen.Reports')}
      subtitle={format.range(range.from, range.to)}
      onRefresh={list.refetch}
      footer={
        <Button
          writes
          icon="share-outline"
          title={t('reports.export')}
          loading={busy}
          disabled={list.items.length === 0}
          onPress={() => run(() => dispatch(shareReport(type, range)))}
        />
      }
      {...screen}
    >
      <Loaded query={list} shape="row" count={6}>
        {rows =>
          rows.length > 0 ? (
            <DataTable
              columns={columns(t, format)}
              rows={rows}
              onRowPress={row => open(...screenOf(row))}
            />
          ) : (
            <EmptyState
              icon="bar-chart-outline"
              title={t('reports.empty')}
              hint={t(`reports.emptyHint.${type}`)}
            />
          )
        }
      </Loaded>
      {list.hasMore && <More list={list} />}
    </Screen>
  );
};

const ReportsScreen = () => {
  const { t } = useTranslation();
  const [type, setType] = useState('tasks');
  const [range, setRange] = useDateRange();
  return (
    <Report
      key={type}
      type={type}
      range={range}
      tabs={
        <UnderlinedTabs
          value={type}
          onChange={setType}
          tabs={Object.keys(TABLES).map(value => ({
            value,
            label: t(`reports.type.${value}`),
          }))}
        />
      }
      toolbar={<DateRangePicker value={range} onChange={setRange} />}
    />
  );
};

export default ReportsScreen;
