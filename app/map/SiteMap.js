import { useTranslation } from 'react-i18next';
import { useTheme } from '../config/theme';
import { depotFace, dotFace, pinFace, stopFace } from './faces/places';
import MapFrame from './MapFrame';
import {
  boundsOfPoints,
  isPoint,
  LAYER,
  tourPoints,
  zonePolygon,
} from './shapes';
import useHasTiles from './useHasTiles';
import useMapView from './useMapView';

const MAX_STOP_MARKERS = 150;
const AROUND_ZONE = { top: 28, right: 16, bottom: 10, left: 16 };

/**
 * A small still map, fitted to what it shows; it loads nothing, so workers can see it.
 * `site` is a pin, `points` are `{lat, lng, label, tone}`, and `stops` are
 * `{lat, lng, order, doneAt?}`, joined by a line from `depot`. `zone` is drawn behind
 * them. A pin alone on bare ground says nothing, so there the whole zone is shown.
 */
const SiteMap = ({ site, points = [], stops = [], depot, zone }) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const hasTiles = useHasTiles();
  const marker = (id, { lat, lng }, face, layer) => ({
    id,
    lat,
    lng,
    face,
    layer,
  });
  const markers = [
    site &&
      marker('site', site, pinFace(theme, 'brand', 'ellipse'), LAYER.stop),
    depot && marker('depot', depot, depotFace(theme), LAYER.place),
    ...points.map((point, index) =>
      marker(
        `point:${index}`,
        point,
        dotFace(theme, point.tone ?? 'brand', point.label),
        LAYER.vehicle,
      ),
    ),
    ...stops
      .slice(0, MAX_STOP_MARKERS)
      .map(stop =>
        marker(
          `stop:${stop.order}`,
          stop,
          stopFace(theme, stop.order, Boolean(stop.doneAt)),
          LAYER.stop,
        ),
      ),
  ].filter(isPoint);

  const zones = zone ? [zone] : [];
  const isTour = stops.length > 0;
  const showsZone = zone && !hasTiles && !isTour && markers.length === 1;
  const corners = showsZone
    ? zone.polygon.coordinates[0].map(([lng, lat]) => ({ lat, lng }))
    : [];
  const home = boundsOfPoints([...markers, ...stops, ...corners]);
  const view = useMapView(home, showsZone ? AROUND_ZONE : undefined);
  const tour = {
    id: 'tour',
    points: tourPoints(stops, depot),
    color: theme.tones.accent.fill,
    width: 3,
  };

  if (!home) return null;
  return (
    <MapFrame
      view={view}
      label={t(isTour ? 'map.ofRoute' : 'map.ofSite')}
      height={isTour ? 280 : 140}
      gestures="none"
      markers={markers}
      polygons={zones.map(each => zonePolygon(theme, each))}
      lines={isTour ? [tour] : undefined}
    />
  );
};

export default SiteMap;
