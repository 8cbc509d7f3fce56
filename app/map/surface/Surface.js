import { memo, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM, zoomOfSpan } from '../../../domain/viewport';
import { useTheme } from '../../config/theme';
import NativeMarker from './NativeMarker';
import { toCoordinate, toPoint } from './coordinates';

const GLIDE = { duration: 300 };
// Shops and bus stops would be mistaken for our own markers.
const QUIET_STYLE = ['poi.business', 'transit'].map(featureType => ({
  featureType,
  stylers: [{ visibility: 'off' }],
}));

const toNativeCamera = camera => ({
  center: toCoordinate(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

const toCoordinates = ring =>
  ring.map(([longitude, latitude]) => ({ latitude, longitude }));

const withOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const Area = ({ rings, color, fillOpacity, width }) => (
  <Polygon
    coordinates={toCoordinates(rings[0])}
    holes={rings.slice(1).map(toCoordinates)}
    strokeColor={color}
    strokeWidth={width}
    fillColor={withOpacity(color, fillOpacity)}
  />
);
const KeptArea = memo(Area);

const Line = ({ points, color, opacity = 1, width }) => (
  <Polyline
    coordinates={points.map(toCoordinate)}
    strokeColor={withOpacity(color, opacity)}
    strokeWidth={width}
    zIndex={1}
  />
);
const KeptLine = memo(Line);

/**
 * Draws what it is given and reports gestures; `Surface.web.js` does the same in a browser.
 *
 * - `markers`: `{id, lat, lng, face, layer, label?, draggable?}`. Only one with a label can be pressed.
 * - `polygons`: `{id, rings, color, fillOpacity, width}`, with GeoJSON rings.
 * - `lines`: `{id, points, color, width, opacity?}`.
 * - `events`: a ref to `{onCamera(camera, byUser), onPress(point), onMarkerPress(id), onMarkerDrag(id, point, ended)}`.
 * - `gestures`: `all`, `drawing` (no double tap), `inline` (leaves the wheel to the page too) or `none`.
 */
const Surface = ({
  ref,
  label,
  initialCamera,
  size,
  gestures,
  markers,
  polygons,
  lines,
  events,
  bottom,
}) => {
  const { dark, tones } = useTheme();
  const map = useRef(null);
  // The native map ignores its camera until it is ready.
  const start = useRef({ ready: false, camera: null });
  const [ready, setReady] = useState(false);
  const moves = gestures !== 'none';

  const moveTo = (camera, animated) => {
    if (!start.current.ready) start.current.camera = camera;
    else if (animated) map.current.animateCamera(toNativeCamera(camera), GLIDE);
    else map.current.setCamera(toNativeCamera(camera));
  };
  useImperativeHandle(ref, () => ({ moveTo }));

  const press = ({ nativeEvent }) => {
    if (nativeEvent.action !== 'marker-press')
      events.current.onPress?.(toPoint(nativeEvent.coordinate));
  };

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      customMapStyle={QUIET_STYLE}
      loadingBackgroundColor={tones.neutral.tint}
      // Lifts Google's logo over what covers the foot; equal above, so the middle stays put.
      mapPadding={
        ready ? { top: bottom, right: 0, bottom, left: 0 } : undefined
      }
      scrollEnabled={moves}
      zoomEnabled={moves}
      zoomTapEnabled={gestures === 'all'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        start.current.ready = true;
        setReady(true);
        if (start.current.camera) moveTo(start.current.camera);
        // Android says so again each time the screen comes back.
        start.current.camera = null;
      }}
      onPress={press}
      onPoiClick={press}
      onRegionChangeComplete={(region, details) =>
        events.current.onCamera(
          {
            ...toPoint(region),
            zoom: zoomOfSpan(region.longitudeDelta, size.width),
          },
          Boolean(details?.isGesture),
        )
      }
    >
      {polygons.map(polygon => (
        <KeptArea key={polygon.id} {...polygon} />
      ))}
      {lines.map(line => (
        <KeptLine key={line.id} {...line} />
      ))}
      {/* Only what is drawn is passed on, so that an unchanged marker is left alone. */}
      {markers.map(({ id, lat, lng, face, layer, label: name, draggable }) => (
        <NativeMarker
          key={id}
          {...{ id, lat, lng, face, layer, draggable, events }}
          label={name}
        />
      ))}
    </MapView>
  );
};

export default Surface;
