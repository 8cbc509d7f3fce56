import { memo, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import FaceView from '../faces/FaceView';
import { toCoordinate, toPoint } from './coordinates';

// Long enough for the face to be laid out before its picture is taken.
const SETTLE_MS = 300;

const NativeMarker = ({
  id,
  lat,
  lng,
  face,
  layer,
  label,
  draggable,
  events,
}) => {
  // A marker that tracks its view is redrawn every 40 ms, so it does so only after a change.
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(face), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [face]);

  const { left, top, width, height } = face.box;
  const dragged =
    ended =>
    ({ nativeEvent }) =>
      events.current.onMarkerDrag(id, toPoint(nativeEvent.coordinate), ended);

  return (
    <Marker
      identifier={id}
      accessibilityLabel={label}
      accessibilityRole={label ? 'button' : undefined}
      coordinate={toCoordinate({ lat, lng })}
      anchor={{ x: -left / width, y: -top / height }}
      zIndex={layer}
      tracksViewChanges={settled !== face}
      tappable={Boolean(label)}
      draggable={draggable}
      // Android has no marker that lets a tap through, so there every press is reported.
      onPress={() => events.current.onMarkerPress?.(id)}
      onDrag={dragged(false)}
      onDragEnd={dragged(true)}
    >
      <FaceView face={face} />
    </Marker>
  );
};

export default memo(NativeMarker);
