import { useTranslation } from 'react-i18next';
import routes from '../../services/api/routes';
import {
  Button,
  Fact,
  Loaded,
  Screen,
  Section,
  useFormat,
  useOpen,
} from '../components';
import useRemoval from '../records/useRemoval';
import TourView from './TourView';

const RouteDetailScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const open = useOpen();
  const remove = useRemoval(routes);
  const query = routes.useOne(params.id);
  const route = query.record;

  const removeAndLeave = async () => {
    if (await remove(route, { message: t('routes.deleteMessage') }))
      navigation.goBack();
  };

  return (
    <Screen
      title={route?.name ?? t('routes.route')}
      onRefresh={query.refetch}
      actions={
        route && [
          {
            icon: 'map-outline',
            label: t('routes.showOnMap'),
            onPress: () => open('Map', { routeId: route.id }),
          },
          {
            icon: 'trash-outline',
            label: t('common.delete'),
            writes: true,
            onPress: removeAndLeave,
          },
        ]
      }
      footer={
        route && (
          <Button
            writes
            icon="people-outline"
            title={t('routes.sendToTeam')}
            onPress={() =>
              open('TaskForm', { routeId: route.id, zoneId: route.zoneId })
            }
          />
        )
      }
    >
      <Loaded query={query}>
        {() => (
          <TourView tour={route}>
            <Section>
              <Fact
                icon="shapes-outline"
                label={t('routes.zone')}
                value={route.zoneName}
              />
              <Fact
                icon="bus-outline"
                label={t('routes.vehicle')}
                value={route.vehiclePlate}
              />
              <Fact
                icon="calendar-outline"
                label={t('routes.created')}
                value={dateTime(route.createdAt)}
              />
            </Section>
          </TourView>
        )}
      </Loaded>
    </Screen>
  );
};

export default RouteDetailScreen;
