import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isWithin, visibleBounds } from '../../domain/viewport';
import zonesApi from '../../services/api/zones';
import { Column, Text } from '../components';
import { space, useTheme } from '../config/theme';
import { pinFace } from './faces/places';
import MapButtons from './MapButtons';
import MapFrame from './MapFrame';
import {
  boundsOfZones,
  isPoint,
  LAYER,
  roundPoint,
  zonePolygon,
} from './shapes';
import useMapView from './useMapView';
import { zoneNames } from './zoneBackdrop';

/**
 * A map on which staff place one point, by a tap, a drag or their own position.
 * It opens on `zone` (a record, optional), or else on all zones.
 */
const PointPicker = ({ value, onChange, zone, height = 260 }) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { items: zones } = zonesApi.useAll();
  const point = isPoint(value) ? { lat: value.lat, lng: value.lng } : null;
  const home = useMemo(
    () => boundsOfZones(zone ? [zone] : zones),
    [zone, zones],
  );
  const view = useMapView(home);

  // Follows what changes outside the map: another zone, or typed coordinates.
  const reveal = useRef(null);
  reveal.current = () => {
    if (!view.camera) return;
    if (!point) return zone && view.goHome();
    if (!isWithin(visibleBounds(view.camera, view.size), point))
      view.moveTo({ ...point, zoom: view.camera.zoom }, false);
  };
  const ready = Boolean(view.camera);
  useEffect(
    () => void reveal.current(),
    [ready, zone?.id, point?.lat, point?.lng],
  );

  const choose = chosen => {
    view.stay();
    onChange(roundPoint(chosen));
  };
  const polygons = useMemo(
    () =>
      zones.map(each =>
        zonePolygon(theme, each, each.id === zone?.id ? 'chosen' : 'plain'),
      ),
    [theme, zone?.id, zones],
  );
  const pin = point && {
    id: 'point',
    ...point,
    face: pinFace(theme, 'brand', 'ellipse'),
    layer: LAYER.selected,
    label: t('map.chosenPoint'),
    draggable: true,
  };

  return (
    <Column gap={space.xs}>
      <MapFrame
        view={view}
        label={t('map.pickPoint')}
        height={height}
        gestures="inline"
        polygons={polygons}
        markers={[...zoneNames(theme, zones, view), ...(pin ? [pin] : [])]}
        onPress={choose}
        onMarkerDrag={(id, dragged, ended) => ended && choose(dragged)}
      >
        <MapButtons view={view} onLocated={choose} />
      </MapFrame>
      <Text variant="caption" color="muted">
        {t(point ? 'map.movePointHint' : 'map.pickPointHint')}
      </Text>
    </Column>
  );
};

export default PointPicker;
