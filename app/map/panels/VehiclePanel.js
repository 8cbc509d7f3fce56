import { useTranslation } from 'react-i18next';
import { distanceM } from '../../../domain/geometry';
import { useVehicleTrail } from '../../../services/api/telemetry';
import { Button, Fact, Notice, useFormat, useOpen } from '../../components';
import { SignalPill } from '../statePills';
import Panel from './Panel';
import { CreateTaskHere, Related } from './parts';

const lengthM = points =>
  points
    .slice(1)
    .reduce((sum, point, at) => sum + distanceM(points[at], point), 0);

const VehiclePanel = ({ record: vehicle, city, frame, onShow }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { id, lat, lng, lastSeen, lastSpeedKmh } = vehicle;
  const trail = useVehicleTrail(id);
  const place = lastSeen && { lat, lng };

  const trailText = () => {
    if (trail.isLoading) return t('common.loading');
    if (trail.items.length < 2)
      return t(trail.error ? 'common.loadFailed' : 'common.none');
    return t('map.vehicle.trailSince', {
      distance: format.distance(lengthM(trail.items)),
      time: format.time(trail.items[0].at),
    });
  };

  return (
    <Panel
      frame={frame}
      title={vehicle.plate}
      badge={
        <SignalPill lastSeen={vehicle.lastSeen} stale={city.isStale(vehicle)} />
      }
      footer={
        <CreateTaskHere
          city={city}
          place={place}
          params={{ vehicleId: id, serviceType: 'collection', ...place }}
        />
      }
    >
      {!place && <Notice tone="neutral" message={t('map.vehicle.neverSeen')} />}
      <Fact
        icon="person-outline"
        label={t('map.vehicle.driver')}
        value={vehicle.driverName}
      />
      {place && (
        <>
          <Fact
            icon="time-outline"
            label={t('map.lastSeen')}
            value={format.relative(lastSeen)}
          />
          {lastSpeedKmh !== null && !city.isStale(vehicle) && (
            <Fact
              icon="speedometer-outline"
              label={t('map.vehicle.speed')}
              value={t('map.vehicle.kmh', {
                value: format.number(lastSpeedKmh),
              })}
            />
          )}
          <Fact
            icon="analytics-outline"
            label={t('map.vehicle.trail')}
            value={trailText()}
          />
        </>
      )}
      <Related
        kind="route"
        city={city}
        records={city.records.route.filter(route => route.vehicleId === id)}
        onPress={route => onShow({ kind: 'route', id: route.id })}
        onMore={() => open('Routes')}
      />
      <Button
        variant="secondary"
        title={t('map.details')}
        onPress={() => open('VehicleForm', { id })}
      />
    </Panel>
  );
};

export default VehiclePanel;
