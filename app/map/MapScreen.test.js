import { fireEvent, screen } from '@testing-library/react-native';
import { mapCommands } from 'react-native-maps';
import Supercluster from 'supercluster';
import { CENTRE, SQUARE } from '../../server/testing/fixtures';
import { eventually, newOrganisation } from '../../services/testing';
import { renderApp } from '../testing/renderApp';

const SIZE = { width: 390, height: 760 };

const markers = () =>
  screen.queryAllByTestId('map-marker').map(({ props }) => props);
const labelled = pattern =>
  markers().filter(marker => pattern.test(marker.accessibilityLabel));

const openMap = async (as, path = '/map') => {
  await renderApp({ as, path });
  const frame = await eventually(() => screen.getByTestId('map-frame'));
  fireEvent(frame, 'layout', { nativeEvent: { layout: SIZE } });
};

const panTo = (region, longitudeDelta) =>
  fireEvent(
    screen.getByTestId('map-view'),
    'regionChangeComplete',
    { latitude: region.lat, longitude: region.lng, longitudeDelta },
    { isGesture: true },
  );

const containersCounted = () =>
  labelled(/^Container /).length +
  labelled(/^\d+ containers/).reduce(
    (sum, marker) => sum + parseInt(marker.accessibilityLabel, 10),
    0,
  );

afterEach(() => jest.restoreAllMocks());

test('markers, polygons and polylines reach react-native-maps', async () => {
  const { operator, add } = await newOrganisation();
  const first = await add.container({ code: 'C-1' });
  const second = await add.container({ code: 'C-2', lat: 24.78 });
  const vehicle = await add.vehicle({ plate: 'ABC 1' });
  await add.facility({ name: 'Park', lng: 46.62 });
  const at = new Date().toISOString();
  await operator.post('/sensor-readings', {
    sensorId: first.sensorId,
    fillPct: 85,
    at,
  });
  await operator.post('/vehicle-positions', {
    trackerId: vehicle.trackerId,
    lat: 24.72,
    lng: 46.68,
    heading: 90,
    at,
  });
  await operator.post('/routes', {
    zoneId: first.zoneId,
    vehicleId: vehicle.id,
    depotLat: 24.71,
    depotLng: 46.61,
    stops: [second, first].map(({ id }, order) => ({ containerId: id, order })),
  });
  await openMap(operator);

  const coordinateOf = pattern => labelled(pattern)[0]?.coordinate;
  await eventually(() => {
    expect(coordinateOf(/^Container C-1, 85%/)).toEqual({
      latitude: 24.75,
      longitude: 46.65,
    });
    expect(coordinateOf(/^Container C-2, No reading/)).toBeDefined();
    expect(coordinateOf(/^Vehicle ABC 1/)).toEqual({
      latitude: 24.72,
      longitude: 46.68,
    });
    expect(coordinateOf(/^Facility Park/)).toBeDefined();
    const line = screen.getByTestId('map-polyline').props.coordinates;
    expect(line.map(({ latitude }) => latitude)).toEqual([
      24.71, 24.78, 24.75, 24.71,
    ]);
  });
  expect(screen.getByTestId('map-view').props.provider).toBe('google');
  expect(screen.getByTestId('map-polygon').props.coordinates).toEqual(
    SQUARE.coordinates[0].map(([longitude, latitude]) => ({
      latitude,
      longitude,
    })),
  );
  const [camera] = mapCommands.setCamera.mock.lastCall ?? [
    screen.getByTestId('map-view').props.initialCamera,
  ];
  expect(camera.center.longitude).toBeCloseTo(CENTRE.lng, 2);

  fireEvent.press(screen.getByLabelText('Container C-1, 85%'));
  await eventually(() => screen.getByLabelText('Create task here'));
});

test('of 5,000 containers at most 200 are mounted, and one new fill redraws one', async () => {
  const { operator, add, sql } = await newOrganisation();
  const zone = await add.zone();
  await sql(`
    insert into containers (code, type, capacity_l, lat, lng, zone_id, sensor_id, fill_pct, fill_at)
    select 'C-' || n, 'bin1100', 1100, 24.7005 + n / 100 * 0.002, 46.6005 + n % 100 * 0.001,
      '${zone.id}', 'S-' || n, n % 70, app_now() - interval '1 minute'
    from generate_series(0, 4999) n`);
  await openMap(operator);
  await eventually(() => expect(containersCounted()).toBe(5000));
  panTo({ lat: 24.75, lng: 46.65 }, 0.003);
  panTo({ lat: 24.75, lng: 46.65 }, 0.2);
  const builds = jest.spyOn(Supercluster.prototype, 'load');

  // A band narrows the groups, whose counts still add up.
  fireEvent.press(screen.getByRole('checkbox', { name: /50–79%/ }));
  expect(containersCounted()).toBe(1420);
  fireEvent.press(screen.getByText('Clear'));

  const spot = { lat: 24.7505, lng: 46.6505 };
  for (const span of [0.1, 0.03, 0.008, 0.003]) {
    panTo(spot, span);
    expect(markers().length).toBeGreaterThan(3);
    expect(markers().length).toBeLessThanOrEqual(200);
  }

  await eventually(() =>
    expect(markers().some(marker => marker.tracksViewChanges)).toBe(false),
  );
  const before = new Set(markers());
  await operator.post('/sensor-readings', {
    sensorId: 'S-2550',
    fillPct: 95,
    at: new Date().toISOString(),
  });
  await eventually(() =>
    expect(labelled(/^Container C-2550, 95%/)).toHaveLength(1),
  );
  const redrawn = markers().filter(marker => !before.has(marker));
  expect(redrawn.map(marker => marker.accessibilityLabel)).toEqual([
    'Container C-2550, 95%',
  ]);
  expect(builds).not.toHaveBeenCalled();
});

test('a task gets a pin when it is made and loses it when it is cancelled', async () => {
  const { operator, add } = await newOrganisation();
  const zone = await add.zone({ name: 'Olaya' });
  await openMap(operator);
  await eventually(() => expect(labelled(/^Zone Olaya/)).toHaveLength(1));
  const task = await add.task({ title: 'Sweep', zoneId: zone.id, ...CENTRE });
  await eventually(() => expect(labelled(/^Task Sweep/)).toHaveLength(1));
  await operator.delete(`/tasks/${task.id}`);
  await eventually(() => expect(labelled(/^Task Sweep/)).toHaveLength(0));
});
