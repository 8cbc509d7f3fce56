import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Screen } from '../components';
import BandStrip from './BandStrip';
import FinderSheet from './FinderSheet';
import LayersSheet from './LayersSheet';
import MapButtons from './MapButtons';
import MapFrame from './MapFrame';
import MapNotice from './MapNotice';
import SelectionPanel from './panels/SelectionPanel';
import { pressHandlers } from './presses';
import useCity from './scene/useCity';
import useFilters from './scene/useFilters';
import useScene from './scene/useScene';
import useSwitches from './scene/useSwitches';
import { boundsOfZones } from './shapes';
import TopBar from './TopBar';
import useMapLayout from './useMapLayout';
import useMapView from './useMapView';
import useSelection from './useSelection';

const CityMap = ({ city, filters, params }) => {
  const { t } = useTranslation();
  const layout = useMapLayout();

  const [switches, setSwitches] = useSwitches();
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

  const presses = pressHandlers({
    view,
    padding: layout.open,
    chosen,
    markers: drawn.markers,
    routes,
    onGroup: group => setSheet({ group }),
  });

  // In a ref, so that the bar is not drawn again at each pan.
  const onZone = useRef(null);
  onZone.current = zoneId => {
    filters.set({ zoneId });
    const zone = zones.find(({ id }) => id === zoneId);
    if (zone) view.fit(boundsOfZones([zone]));
    else view.goHome();
  };

  const counted = city.knows('container');
  const covered = Boolean(selection) && !layout.wide;
  const bottom = layout.wide ? layout.foot : layout.aboveStrip;
  return (
    <>
      <MapFrame
        view={view}
        label={t('common.screen.Map')}
        bottom={bottom}
        {...presses}
        {...drawn}
      >
        <View style={styles.top}>
          <TopBar
            wide={layout.wide}
            withFilters={!covered}
            zones={zones}
            filters={filters}
            counted={counted}
            onZone={onZone}
            onSheet={setSheet}
          />
          {!selection && <MapNotice city={city} filters={filters} />}
        </View>
        {!covered && <MapButtons withHome view={view} bottom={bottom} />}
        {!covered && (
          <BandStrip
            filters={filters}
            bottom={layout.foot}
            counted={counted}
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
          wide={layout.wide}
          onChoose={chosen.show}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};

// The data and the header stay outside, so that a pan draws neither again.
const LiveMap = ({ params }) => {
  const city = useCity();
  return <CityMap city={city} filters={useFilters(city)} params={params} />;
};

const MapScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <Screen wide scroll={false} title={t('common.screen.Map')}>
      <GestureHandlerRootView>
        <LiveMap params={route.params} />
      </GestureHandlerRootView>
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
