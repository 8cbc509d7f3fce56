import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** What the app has asked of the camera. */
export const mapCommands = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  fitToCoordinates: jest.fn(),
  setCamera: jest.fn(),
};

// Each keeps its props on a view, where a test can read them and fire their events.
export const Marker = props => <View testID="map-marker" {...props} />;
export const Polygon = props => <View testID="map-polygon" {...props} />;
export const Polyline = props => <View testID="map-polyline" {...props} />;
export const Circle = props => <View testID="map-circle" {...props} />;

const MapView = ({ ref, ...props }) => {
  const onMapReady = useRef(props.onMapReady);
  useImperativeHandle(ref, () => mapCommands);
  useEffect(() => {
    onMapReady.current?.();
  }, []);
  return <View testID="map-view" {...props} />;
};

export default MapView;
