import { useLayoutEffect, useRef, useState } from 'react';
import { cameraFor, clampZoom } from '../../domain/viewport';

const RIYADH = { lat: 24.7136, lng: 46.6753, zoom: 12 };
const STREET_ZOOM = 17;
const EVEN_PADDING = { top: 44, right: 32, bottom: 32, left: 32 };

/**
 * The camera of one `MapFrame`. It keeps the bounds `home` in view, inside `padding`,
 * until someone moves it. `size` and `camera` are null until the frame is laid out.
 */
const useMapView = (home, padding = EVEN_PADDING) => {
  const surface = useRef(null);
  const followsHome = useRef(true);
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(null);

  const homeCamera =
    size && (home ? cameraFor(home, size, padding, STREET_ZOOM) : RIYADH);
  const { lat, lng, zoom } = homeCamera ?? {};
  useLayoutEffect(() => {
    if (zoom === undefined || !followsHome.current) return;
    setCamera({ lat, lng, zoom });
    surface.current?.moveTo({ lat, lng, zoom });
  }, [lat, lng, zoom]);

  const moveTo = (next, animated = true) => {
    followsHome.current = false;
    surface.current.moveTo(next, animated);
  };

  return {
    surface,
    size,
    camera,
    moveTo,
    stay: () => {
      followsHome.current = false;
    },
    goHome: () => moveTo(homeCamera),
    fit: (bounds, { maxZoom = STREET_ZOOM, inset = padding, animated } = {}) =>
      moveTo(cameraFor(bounds, size, inset, maxZoom), animated),
    zoomBy: steps =>
      moveTo({ ...camera, zoom: clampZoom(camera.zoom + steps) }),
    onCamera: (next, byUser) => {
      if (byUser) followsHome.current = false;
      setCamera(next);
    },
    // A phone may report no size for a screen that is not in front.
    onLayout: ({ nativeEvent: { layout } }) => {
      const { width, height } = layout;
      if (width === 0 || height === 0) return;
      if (width !== size?.width || height !== size?.height)
        setSize({ width, height });
    },
  };
};

export default useMapView;
