import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceM } from '../../domain/geometry';
import {
  cameraFor,
  clampZoom,
  gapToLine,
  MAX_ZOOM,
} from '../../domain/viewport';
import { IconButton, Screen } from '../components';
import BandStrip from './BandStrip';
import FinderSheet from './FinderSheet';
import { KINDS } from './kinds';
import LayersSheet from './LayersSheet';
import MapButtons from './MapButtons';
import MapFrame from './MapFrame';
import MapNotice from './MapNotice';
import SelectionPanel from './panels/SelectionPanel';
import { tourOf } from './scene/routeShapes';
import useCity from './scene/useCity';
import useFilters from './scene/useFilters';
import useScene from './scene/useScene';
import { boundsOfPoints, boundsOfZones, roundPoint } from './shapes';
import TopBar from './TopBar';
import useMapLayout from './useMapLayout';
import useMapView from './useMapView';
import useSelection from './useSelection';

const ALL_ON = Object.fromEntries(KINDS.map(kind => [kind, true]));
const LINE_REACH = 12;
// No zoom parts containers that stand this close, so their group opens as a list.
const SAME_SPOT_M = 8;

const CityMap = ({ params }) => {
  const { t } = useTranslation();
  const layout = useMapLayout();
  const city = useCity();
  const filters = useFilters(city);
  const [switches, setSwitches] = useState(ALL_ON);
  const [sheet, setSheet] = useState(null);

  const zones = city.records.zone;
  const home = useMemo(() => boundsOfZones(zones), [zones]);
  const view = useMapView(home, layout.open);
  const chosen = useSelection({ city, view, params, inset: layout.beside });
  const { selection, selected } = chosen;
  const { routes, ...drawn } = useScene({
    city,
    filters,
    switches,
    selection,
    selected,
    view,
  });

  const openGroup = ({ kind, listMembers }) => {
    const group = { kind, members: listMembers() };
    const bounds = boundsOfPoints(group.members);
    const { west, south, east, north } = bounds;
    const spread = distanceM(
      { lat: south, lng: west },
      { lat: north, lng: east },
    );
    if (spread < SAME_SPOT_M || view.camera.zoom >= MAX_ZOOM)
      return setSheet({ group });
    const { zoom } = view.camera;
    const camera = cameraFor(bounds, view.size, layout.open, zoom + 3);
    chosen.clear();
    view.moveTo({
      ...camera,
      zoom: clampZoom(Math.max(camera.zoom, zoom + 1)),
    });
  };

  const pressMarker = id => {
    const marker = drawn.markers.find(each => each.id === id);
    if (marker?.group) openGroup(marker.group);
    else if (['zone', 'route'].includes(marker?.target?.kind))
      chosen.show(marker.target);
    else if (marker?.target) chosen.select(marker.target, marker);
  };

  const pressGround = point => {
    if (selection) return chosen.clear();
    const near = routes.find(
      route =>
        gapToLine(point, tourOf(route).points, view.camera.zoom) <= LINE_REACH,
    );
    if (near) chosen.show({ kind: 'route', id: near.id });
    else chosen.select({ kind: 'point', ...roundPoint(point) }, point);
  };

  // In a ref, so that the bar is not drawn again at each pan.
  const onZone = useRef(null);
  onZone.current = zoneId => {
    filters.set({ zoneId });
    const zone = zones.find(({ id }) => id === zoneId);
    if (zone) view.fit(boundsOfZones([zone]));
    else view.goHome();
  };

  const covered = Boolean(selection) && !layout.wide;
  const bottom = layout.wide ? layout.foot : layout.aboveStrip;
  return (
    <>
      <MapFrame
        view={view}
        label={t('common.screen.Map')}
        bottom={bottom}
        onPress={pressGround}
        onMarkerPress={pressMarker}
        {...drawn}
      >
        <View style={styles.top}>
          <TopBar
            wide={layout.wide}
            withFilters={!covered}
            zones={zones}
            filters={filters}
            onZone={onZone}
            onSheet={setSheet}
          />
          {!selection && <MapNotice city={city} filters={filters} />}
        </View>
        {!covered && (
          <MapButtons view={view} bottom={bottom}>
            <IconButton
              raised
              icon="scan-outline"
              label={t('map.showAll')}
              onPress={view.goHome}
            />
          </MapButtons>
        )}
        {!covered && (
          <BandStrip
            filters={filters}
            bottom={layout.foot}
            loading={city.lists.container.isLoading}
            onSheet={setSheet}
          />
        )}
        {selection && (
          <SelectionPanel
            key={`${selection.kind}:${selection.id}`}
            kind={selection.kind}
            record={selected}
            city={city}
            onShow={chosen.show}
            frame={{ ...layout, room: view.size.height, onClose: chosen.clear }}
          />
        )}
      </MapFrame>
      {sheet?.layers && (
        <LayersSheet
          city={city}
          switches={switches}
          onChange={setSwitches}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet && !sheet.layers && (
        <FinderSheet
          {...sheet}
          city={city}
          filters={filters}
          switches={switches}
          view={view}
          onChoose={chosen.show}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};

// The frame stays outside, so that a pan does not draw the header again.
const MapScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <Screen wide scroll={false} title={t('common.screen.Map')}>
      <CityMap params={route.params} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    pointerEvents: 'box-none',
  },
});

export default MapScreen;
