import { useTranslation } from 'react-i18next';
import { useTheme } from '../config/theme';
import { depotFace, dotFace, pinFace, stopFace } from './faces/places';
import MapFrame from './MapFrame';
import {
  boundsOfPoints,
  boundsOfZones,
  isPoint,
  LAYER,
  tourPoints,
  zonePolygon,
} from './shapes';
import useMapView from './useMapView';

const MAX_STOP_MARKERS = 150;

/**
 * A small still map, fitted to what it shows; it loads nothing, so workers can see it.
 * `site` is a pin, `points` are `{lat, lng, label, tone}`, and `stops` are
 * `{lat, lng, order, doneAt?}`, joined by a line from `depot`. `zone` is drawn behind
 * them, and is what the map shows when there is nothing else.
 */
const SiteMap = ({ site, points = [], stops = [], depot, zone, height }) => {
  const { t } = useTranslation();
  const theme = useTheme();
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
  const home = boundsOfPoints([...markers, ...stops]) ?? boundsOfZones(zones);
  const view = useMapView(home);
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
      label={t(stops.length > 0 ? 'map.ofRoute' : 'map.ofSite')}
      height={height ?? (stops.length > 0 ? 280 : 180)}
      gestures="none"
      markers={markers}
      polygons={zones.map(each => zonePolygon(theme, each))}
      lines={stops.length > 0 ? [tour] : undefined}
    />
  );
};

export default SiteMap;
