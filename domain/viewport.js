// Web Mercator, as both map libraries draw it. A camera is {lat, lng, zoom}, a size
// {width, height} in points, and bounds {west, south, east, north}.
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

const TILE = 256;
const EQUATOR_M = 40075016.686;
const MAX_LAT = 85.051;
const RADIAN = Math.PI / 180;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));
export const clampZoom = zoom => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

/** A position in points from the world's top left corner. */
export const project = ({ lat, lng }, zoom) => {
  const world = TILE * 2 ** zoom;
  const rise = Math.atanh(Math.sin(clamp(lat, -MAX_LAT, MAX_LAT) * RADIAN));
  return {
    x: world * (lng / 360 + 0.5),
    y: world * (0.5 - rise / (2 * Math.PI)),
  };
};

const unproject = ({ x, y }, zoom) => {
  const world = TILE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / world))) / RADIAN,
    lng: (x / world - 0.5) * 360,
  };
};

/** The point that lies so many screen points to the right of and below another. */
export const shifted = (point, zoom, right, down) => {
  const { x, y } = project(point, zoom);
  return unproject({ x: x + right, y: y + down }, zoom);
};

/** What a camera shows, with `margin` points more on every side. */
export const visibleBounds = (camera, { width, height }, margin = 0) => {
  const across = width / 2 + margin;
  const down = height / 2 + margin;
  const northWest = shifted(camera, camera.zoom, -across, -down);
  const southEast = shifted(camera, camera.zoom, across, down);
  return {
    west: northWest.lng,
    south: southEast.lat,
    east: southEast.lng,
    north: northWest.lat,
  };
};

export const isWithin = ({ west, south, east, north }, { lat, lng }) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

export const boundsOverlap = (a, b) =>
  a.west <= b.east &&
  b.west <= a.east &&
  a.south <= b.north &&
  b.south <= a.north;

/** The closest camera that shows `bounds` inside the padding, in quarter zooms. */
export const cameraFor = (bounds, size, padding, maxZoom = MAX_ZOOM) => {
  const { top, right, bottom, left } = padding;
  const from = project({ lat: bounds.north, lng: bounds.west }, 0);
  const to = project({ lat: bounds.south, lng: bounds.east }, 0);
  const scale = Math.min(
    Math.max(1, size.width - left - right) / (to.x - from.x),
    Math.max(1, size.height - top - bottom) / (to.y - from.y),
  );
  const zoom = clamp(Math.floor(Math.log2(scale) * 4) / 4, MIN_ZOOM, maxZoom);
  const middle = unproject(
    { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 },
    0,
  );
  return {
    ...shifted(middle, zoom, (right - left) / 2, (bottom - top) / 2),
    zoom,
  };
};

/** The zoom at which `width` points span so many degrees of longitude. */
export const zoomOfSpan = (degrees, width) =>
  Math.log2((360 * width) / (TILE * degrees));

/** The longest round distance that fits in `maxWidth` points, and its width. */
export const scaleBar = ({ lat, zoom }, maxWidth) => {
  const metresPerPoint =
    (EQUATOR_M * Math.cos(lat * RADIAN)) / (TILE * 2 ** zoom);
  const most = metresPerPoint * maxWidth;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * [5, 2, 1].find(step => step * power <= most);
  return { metres, width: metres / metresPerPoint };
};

/** How many screen points lie between a point and a line through `points`. */
export const gapToLine = (point, points, zoom) => {
  const p = project(point, zoom);
  const corners = points.map(corner => project(corner, zoom));
  const gaps = corners.slice(1).map((b, index) => {
    const a = corners[index];
    const [across, down] = [b.x - a.x, b.y - a.y];
    const along =
      ((p.x - a.x) * across + (p.y - a.y) * down) /
      (across ** 2 + down ** 2 || 1);
    const share = clamp(along, 0, 1);
    return Math.hypot(a.x + share * across - p.x, a.y + share * down - p.y);
  });
  return Math.min(...gaps);
};
