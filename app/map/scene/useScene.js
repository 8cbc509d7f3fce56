import { useMemo } from 'react';
import { visibleBounds } from '../../../domain/viewport';
import { useVehicleTrail } from '../../../services/api/telemetry';
import { useTheme } from '../../config/theme';
import { zonePolygon } from '../shapes';
import { placeMarkers } from './placeMarkers';
import { routeLine, routesIn } from './routeShapes';
import useLayers from './useLayers';
import useQuickT from './useQuickT';

const NONE = [];

/** What the surface draws now: `markers`, `polygons` and `lines`, and the `routes` behind those. */
const useScene = ({ city, filters, switches, selection, selected, view }) => {
  const t = useQuickT();
  const theme = useTheme();
  const layers = useLayers(city, filters, switches, selection);
  const idOf = kind => (selection?.kind === kind ? selection.id : undefined);
  const trail = useVehicleTrail(idOf('vehicle')).items;

  const zones = switches.zone ? city.records.zone : NONE;
  const chosenZoneId = idOf('zone') ?? filters.zoneId;
  const polygons = useMemo(() => {
    const others = chosenZoneId ? 'faded' : 'plain';
    return zones.map(zone =>
      zonePolygon(theme, zone, zone.id === chosenZoneId ? 'chosen' : others),
    );
  }, [theme, zones, chosenZoneId]);

  if (!view.camera) return { polygons, routes: NONE, markers: NONE };

  const chosenRoute = idOf('route') && selected;
  const routes =
    switches.route && !chosenRoute && !idOf('vehicle')
      ? routesIn(
          city.records.route.filter(filters.passes.route),
          visibleBounds(view.camera, view.size),
        )
      : NONE;
  const lines = [
    ...routes.map(route => routeLine(theme, route)),
    chosenRoute && routeLine(theme, chosenRoute, true),
    trail.length > 1 && {
      id: 'trail',
      points: trail,
      color: theme.colors.brand,
      width: 4,
    },
  ].filter(Boolean);

  const scene = { theme, t, view, layers, switches, zones, routes };
  const markers = placeMarkers({ ...scene, selection, selected });
  return { polygons, lines, routes, markers };
};

export default useScene;
