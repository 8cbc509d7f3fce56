import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { legDistancesM } from '../../domain/routeEstimate';
import containers from '../../services/api/containers';
import { Card, ListRow, MenuGroup, StopNumber, useFormat } from '../components';
import SiteMap from '../map/SiteMap';
import { ConditionPill } from '../map/statePills';
import RouteFigures from './RouteFigures';

/** A route's map and figures, then `children`, then its stops with their present fill. */
const TourView = ({ tour, children }) => {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const { stops, depotLat: lat, depotLng: lng } = tour;
  const depot = useMemo(() => ({ lat, lng }), [lat, lng]);
  const legs = legDistancesM(depot, stops);
  const { items } = containers.useAll();
  const known = useMemo(
    () => new Map(items.map(each => [each.id, each])),
    [items],
  );
  const leg = index => t('routes.leg', { distance: distance(legs[index]) });

  return (
    <>
      <Card>
        <SiteMap stops={stops} depot={depot} />
        <RouteFigures tour={tour} />
      </Card>
      {children}
      <MenuGroup title={t('routes.stops')} hint={t('routes.estimateHint')}>
        <ListRow
          icon="home-outline"
          tone="neutral"
          title={t('routes.leaveDepot')}
        />
        {stops.map(({ containerId, order, code }, index) => (
          <ListRow
            key={containerId}
            testID="route-stop"
            leading={<StopNumber order={order} />}
            title={code}
            subtitle={leg(index)}
            trailing={
              known.has(containerId) && (
                <ConditionPill container={known.get(containerId)} />
              )
            }
          />
        ))}
        <ListRow
          icon="flag-outline"
          tone="neutral"
          title={t('routes.backAtDepot')}
          subtitle={leg(stops.length)}
        />
      </MenuGroup>
    </>
  );
};

export default TourView;
