import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTRACT_STATUSES } from '../../domain/vocabulary';
import { useContractsOverview } from '../../services/api/contractFigures';
import {
  AddButton,
  Card,
  DonutChart,
  PagedList,
  Screen,
  SearchField,
  useOpen,
} from '../components';
import { CONTRACT_STATUS_LOOK } from '../config/looks';
import { space } from '../config/theme';
import ContractCard from './ContractCard';

const ContractsScreen = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState(null);
  const { countsByStatus, ...list } = useContractsOverview({ q, status });
  const slices = CONTRACT_STATUSES.map(name => ({
    label: t(`messages.contractStatus.${name}`),
    value: countsByStatus?.[name] ?? 0,
    tone: CONTRACT_STATUS_LOOK[name].tone,
    selected: name === status,
    onPress: () => setStatus(name === status ? null : name),
  }));
  const narrowed = Boolean(q || status);
  const offersFirst = !narrowed && list.items.length === 0 && !list.error;
  const add = () => open('ContractForm');
  return (
    <Screen
      title={t('common.screen.Contracts')}
      scroll={false}
      toolbar={
        (!offersFirst || list.isLoading) && (
          <SearchField
            placeholder={t('contractFigures.search')}
            onSearch={setQ}
          />
        )
      }
      floating={
        !offersFirst && (
          <AddButton label={t('contractFigures.add')} onPress={add} />
        )
      }
    >
      <PagedList
        shape="card"
        list={list}
        header={
          (status || slices.some(slice => slice.value > 0)) && (
            <Card style={styles.donut}>
              <DonutChart
                label={t('contractFigures.byStatus')}
                centerLabel={t('messages.statement.total')}
                slices={slices}
              />
            </Card>
          )
        }
        renderItem={contract => <ContractCard contract={contract} />}
        empty={
          narrowed
            ? { icon: 'search-outline', hint: t('common.noResultsHint') }
            : {
                icon: 'document-text-outline',
                tone: 'brand',
                title: t('contractFigures.empty'),
                hint: t('contractFigures.emptyHint'),
                action: {
                  title: t('contractFigures.add'),
                  icon: 'add',
                  writes: true,
                  onPress: add,
                },
              }
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ donut: { paddingVertical: space.xs } });

export default ContractsScreen;
