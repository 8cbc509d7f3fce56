import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import routes from '../../services/api/routes';
import zones from '../../services/api/zones';
import {
  AddButton,
  Card,
  ChipRow,
  Column,
  Divider,
  FilterChip,
  IconTile,
  PagedList,
  Row,
  Screen,
  SearchField,
  Text,
  useFormat,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import RouteFigures from './RouteFigures';
import usePlanningData from './usePlanningData';

const RouteCard = ({ route, onPress }) => {
  const { line, shortDate } = useFormat();
  return (
    <Card onPress={onPress}>
      <Row gap={space.md}>
        <IconTile icon="git-branch-outline" size={50} />
        <Column fill gap={0}>
          <Text variant="heading" numberOfLines={2}>
            {route.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {line(
              route.zoneName,
              route.vehiclePlate,
              shortDate(route.createdAt),
            )}
          </Text>
        </Column>
      </Row>
      <Divider />
      <RouteFigures tour={route} />
    </Card>
  );
};

/** Takes `{zoneId?, contractId?}`. */
const RoutesScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const [zoneId, setZoneId] = useState(params?.zoneId ?? null);
  const [q, setQ] = useState('');
  const contractId = params?.contractId;
  const list = routes.useList({ zoneId, contractId, q });
  // Loaded now, so that Optimize still works if the network then goes.
  usePlanningData();
  const optimize = () => open('Optimize', zoneId ? { zoneId } : undefined);

  const empty = () => {
    if (q) return { icon: 'search-outline', hint: t('common.noResultsHint') };
    const scope = contractId ? 'contract' : (zoneId && 'zone') || 'all';
    return {
      icon: 'git-branch-outline',
      title: t(`routes.empty.${scope}`),
      hint: t(contractId ? 'routes.empty.contractHint' : 'routes.empty.hint'),
      action: !contractId && {
        title: t('routes.optimizeRoute'),
        onPress: optimize,
      },
    };
  };

  return (
    <Screen
      title={t('common.screen.Routes')}
      subtitle={contractId && t('records.ofContract')}
      scroll={false}
      toolbar={
        <>
          <SearchField onSearch={setQ} />
          <ChipRow>
            <FilterChip
              label={t('routes.zone')}
              icon="shapes-outline"
              resource={zones}
              value={zoneId}
              onChange={setZoneId}
            />
          </ChipRow>
        </>
      }
      floating={
        !contractId &&
        (list.items.length > 0 || Boolean(list.error)) && (
          <AddButton
            writes={false}
            label={t('routes.optimizeRoute')}
            onPress={optimize}
          />
        )
      }
    >
      <PagedList
        list={list}
        shape="card"
        empty={empty()}
        renderItem={route => (
          <RouteCard
            route={route}
            onPress={() => open('RouteDetail', { id: route.id })}
          />
        )}
      />
    </Screen>
  );
};

export default RoutesScreen;
