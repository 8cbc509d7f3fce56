import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { conditionAt, fillBand, isFullSoonAt } from './fillBands.js';
import { distanceM, polygonContains } from './geometry.js';
import { MINUTE_MS } from './time.js';
import {
  cameraFor,
  isWithin,
  scaleBar,
  shifted,
  visibleBounds,
} from './viewport.js';
import { isVehicleStale, nearestWorker } from './whereabouts.js';
import { areaM2, innerPoint, zoneAt } from './zoneShapes.js';

const NOW = Date.parse('2027-03-01T09:00:00Z');
const minutes = count => new Date(NOW + count * MINUTE_MS).toISOString();
const square = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];

test('bands change at 50 and at 80', () => {
  assert.deepEqual([0, 49, 50, 79, 80, 100].map(fillBand), [
    'low',
    'low',
    'medium',
    'medium',
    'high',
    'high',
  ]);
});

test('damage, silence and no reading each outrank the fill', () => {
  const conditionOf = conditionAt(NOW, { sensorOfflineMin: 180 });
  const full = { status: 'full', fillPct: 90, fillAt: minutes(-179) };
  assert.equal(conditionOf(full), 'high');
  assert.equal(conditionOf({ ...full, fillAt: minutes(-180) }), 'offline');
  assert.equal(conditionOf({ ...full, status: 'damaged' }), 'damaged');
  assert.equal(
    conditionOf({ status: 'ok', fillPct: null, fillAt: null }),
    'unknown',
  );
});

test('full soon means a forecast within 12 hours', () => {
  const forecasts = [minutes(720), minutes(721), null].map(fullAt => ({
    fullAt,
  }));
  assert.deepEqual(forecasts.map(isFullSoonAt(NOW)), [true, false, false]);
});

test('a vehicle is stale after its limit, and never before its first signal', () => {
  const staleAt = lastSeen =>
    isVehicleStale({ stale: false, lastSeen }, NOW, { vehicleStaleMin: 10 });
  assert.deepEqual([minutes(-10), minutes(-11), null].map(staleAt), [
    false,
    true,
    false,
  ]);
});

test('the nearest worker is on shift and was placed lately', () => {
  const at = (id, lat, positionAt, onShift = true) => ({
    id,
    lat,
    lng: 0,
    positionAt,
    onShift,
  });
  const workers = [
    at('far', 0.02, minutes(-1)),
    at('near', 0.01, minutes(-1)),
    at('old', 0, minutes(-31)),
    at('off', 0, minutes(-1), false),
    at('unplaced', null, null),
  ];
  assert.equal(
    nearestWorker(workers, { lat: 0, lng: 0 }, NOW).worker.id,
    'near',
  );
});

test("a hole is left out of a zone's area, its name's place and its points", () => {
  const ring = {
    polygon: { coordinates: [square(0, 0.1), square(0.02, 0.08)] },
  };
  const small = { polygon: { coordinates: [square(0, 0.01)] } };
  assert.equal(Math.round(areaM2(ring.polygon) / 1e6), 79);
  assert.ok(polygonContains(ring.polygon, innerPoint(ring.polygon)));
  assert.equal(zoneAt([ring, small], { lat: 0.005, lng: 0.005 }), small);
  assert.equal(zoneAt([ring, small], { lat: 0.05, lng: 0.05 }), undefined);
});

test('a fitted camera shows its bounds, and its scale bar is true', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const size = { width: 390, height: 700 };
  const padding = { top: 120, right: 16, bottom: 300, left: 16 };
  const fits = (south, west, height, width) => {
    const [north, east] = [south + height, west + width];
    const camera = cameraFor({ west, south, east, north }, size, padding);
    const seen = visibleBounds(camera, size);
    assert.ok(isWithin(seen, { lat: south, lng: west }));
    assert.ok(isWithin(seen, { lat: north, lng: east }));
    const bar = scaleBar(camera, 84);
    const walked = distanceM(
      camera,
      shifted(camera, camera.zoom, bar.width, 0),
    );
    assert.ok(Math.abs(walked / bar.metres - 1) < 0.01);
  };
  fc.assert(
    fc.property(
      between(-60, 60),
      between(-170, 170),
      between(0, 1),
      between(0, 1),
      fits,
    ),
    { seed: 7 },
  );
});
