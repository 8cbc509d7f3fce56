import { map as createMap, tileLayer } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/viewport';
import { useSession } from '../../../services/session';
import { useTheme } from '../../config/theme';
import {
  addDots,
  keepHandles,
  keepLines,
  keepPolygons,
} from './leafletLayers.web';
import { keepMarkers } from './markerLayer.web';
import './surface.css';

const GESTURES = ['pointerdown', 'wheel', 'keydown'];
const DOUBLE_CLICK_MS = 250;
const WORLD = [
  [-85, -180],
  [85, 180],
];

const openMap = (element, { initialCamera, gestures, events }) => {
  const moves = gestures !== 'none';
  const map = createMap(element, {
    center: initialCamera,
    zoom: initialCamera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: WORLD,
    zoomSnap: 0.25,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    fadeAnimation: false,
    boxZoom: false,
    dragging: moves,
    touchZoom: moves,
    keyboard: moves,
    doubleClickZoom: gestures === 'all',
    scrollWheelZoom: moves && gestures !== 'inline',
  });

  let byUser = false;
  for (const name of GESTURES)
    element.addEventListener(name, () => (byUser = moves), { passive: true });
  const reportCamera = () =>
    events.current.onCamera(
      { ...map.getCenter(), zoom: map.getZoom() },
      byUser,
    );
  map.on('moveend', reportCamera);
  let press;
  map.on('click', ({ latlng }) => {
    const report = () => events.current.onPress?.({ ...latlng });
    clearTimeout(press);
    if (gestures === 'all') press = setTimeout(report, DOUBLE_CLICK_MS);
    else report();
  });
  map.on('dblclick unload', () => clearTimeout(press));

  // Leaflet drops a move that is asked for during a zoom.
  let zooming = false;
  let waiting = null;
  const moveTo = (camera, animate = false) => {
    byUser = false;
    if (zooming) waiting = camera;
    else map.setView(camera, camera.zoom, { animate });
  };
  map.on('zoomanim', () => (zooming = true));
  map.on('zoomend', () => {
    const next = waiting;
    zooming = false;
    waiting = null;
    if (next) queueMicrotask(() => moveTo(next, true));
  });

  const showHandles = keepHandles(map, events);
  const showOthers = keepMarkers(map, events);
  return {
    map,
    moveTo,
    showMarkers: markers => {
      showHandles(markers.filter(marker => marker.draggable));
      showOthers(markers.filter(marker => !marker.draggable));
    },
    showPolygons: keepPolygons(map),
    showLines: keepLines(map),
    close: () => {
      map.off('moveend', reportCamera);
      waiting = null;
      // The end of a zoom under way would throw on a map that is gone.
      if (zooming)
        map.once('zoomend', () => queueMicrotask(() => map.remove()));
      else map.remove();
    },
  };
};

/** The browser's twin of `Surface.js`, which documents the props. */
const Surface = ({ ref, label, size, markers, polygons, lines, ...setUp }) => {
  const { dark, colors, tones } = useTheme();
  const tileUrl = useSession().settings?.mapTileUrl;
  const element = useRef(null);
  const opened = useRef(null);
  const firstSetUp = useRef(setUp);

  useLayoutEffect(() => {
    opened.current = openMap(element.current, firstSetUp.current);
    return opened.current.close;
  }, []);
  useImperativeHandle(ref, () => opened.current, []);

  useLayoutEffect(() => {
    const { map } = opened.current;
    const ground = tileUrl
      ? tileLayer(tileUrl, {
          maxZoom: MAX_ZOOM,
          className: dark ? 'map-night' : '',
          // Tile servers ask who is calling, and the page's own policy names nobody.
          referrerPolicy: 'origin',
        }).addTo(map)
      : addDots(map);
    return () => ground.remove();
  }, [tileUrl, dark]);

  useLayoutEffect(() => {
    opened.current.map.invalidateSize();
  }, [size]);
  useLayoutEffect(() => opened.current.showPolygons(polygons), [polygons]);
  useLayoutEffect(() => opened.current.showLines(lines), [lines]);
  useLayoutEffect(() => opened.current.showMarkers(markers), [markers]);

  return (
    <div
      ref={element}
      role="group"
      aria-label={label}
      style={{
        position: 'absolute',
        inset: 0,
        zIndex: 0,
        background: dark ? colors.page : tones.neutral.tint,
        '--map-grid': dark ? colors.border : colors.outline,
        '--map-focus': colors.brand,
      }}
    />
  );
};

export default Surface;
