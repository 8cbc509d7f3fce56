import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTRACT_STATUSES } from '../../domain/vocabulary';
import { useContractsOverviewQuery } from '../../services/api/contractFigures';
import {
  AddButton,
  Card,
  Chip,
  ChipRow,
  Column,
  ContractStatusPill,
  PagedList,
  Row,
  Screen,
  SearchField,
  Text,
  useFormat,
  useOpen,
} from '../components';
import Progress from './Progress';

const ContractCard = ({ contract }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { id, number, beneficiaryName, status, recentlyMissed } = contract;
  return (
    <Card onPress={() => open('ContractDetail', { id })}>
      <Row align="flex-start">
        <Column fill gap={0}>
          <Text variant="heading" numberOfLines={2}>
            {beneficiaryName}
          </Text>
          <Text variant="caption" color="muted">
            {number}
          </Text>
        </Column>
        <ContractStatusPill status={status} />
      </Row>
      <Progress figures={contract} />
      {recentlyMissed > 0 && (
        <Row spread>
          <Text color="muted">{t('contractFigures.recentlyMissed')}</Text>
          <Text variant="label" tone="warning">
            {format.number(recentlyMissed)}
          </Text>
        </Row>
      )}
    </Card>
  );
};

const ContractsScreen = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState(null);
  const { data, currentData, isFetching, error, refetch } =
    useContractsOverviewQuery({ q, status });
  const add = () => open('ContractForm');
  return (
    <Screen
      title={t('common.screen.Contracts')}
      scroll={false}
      toolbar={
        <>
          <SearchField
            placeholder={t('contractFigures.search')}
            onSearch={setQ}
          />
          <ChipRow>
            {CONTRACT_STATUSES.map(name => (
              <Chip
                key={name}
                label={t(`messages.contractStatus.${name}`)}
                count={data?.countsByStatus[name]}
                selected={name === status}
                onPress={() => setStatus(name === status ? null : name)}
              />
            ))}
          </ChipRow>
        </>
      }
      floating={<AddButton label={t('contractFigures.add')} onPress={add} />}
    >
      <PagedList
        list={{
          items: currentData?.items ?? [],
          isLoading: isFetching && !currentData,
          isFetching,
          error,
          refetch,
        }}
        renderItem={contract => <ContractCard contract={contract} />}
        empty={
          q || status
            ? { icon: 'search-outline', hint: t('common.noResultsHint') }
            : {
                icon: 'document-text-outline',
                title: t('contractFigures.empty'),
                hint: t('contractFigures.emptyHint'),
                action: { title: t('contractFigures.add'), onPress: add },
              }
        }
      />
    </Screen>
  );
};

export default ContractsScreen;
