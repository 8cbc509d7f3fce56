import { bounds } from 'leaflet';
import { project } from '../../../domain/viewport';
import MarkerElement from './markerElement.web';

// Leaflet's own markers each carry listeners and set-up that a zoom cannot afford
// two hundred times, so these are plain elements in its marker pane.

const GLIDE = { duration: 900, easing: 'ease-out' };
// The pace of Leaflet's own zoom. As CSS transitions, the slides would raise three events each.
const SLIDE = { duration: 250, easing: 'cubic-bezier(0, 0, 0.25, 1)' };
const SLIDE_MARGIN = 80;
// Within a layer the southernmost is on top, by its height at this zoom.
const STACKING_ZOOM = 18;
export const LAYER_STEP = 256 * 2 ** STACKING_ZOOM;

export const isPress = ({ type, key }) =>
  type === 'click' || key === 'Enter' || key === ' ';

// Markers of one sort differ in a few attributes only.
const sortOf = ({ label, face }) =>
  `${Boolean(label)} ${face.paths.length} ${face.texts.length}`;

const createMarker = item => {
  const marker = new MarkerElement(item.label ? 'leaflet-interactive' : '');
  if (item.label) {
    marker.element.tabIndex = 0;
    marker.element.setAttribute('role', 'button');
  }
  return marker;
};

const reportPresses = (map, pane, events) => {
  const report = event => {
    const element = event.target.closest('.leaflet-interactive');
    if (!element || !isPress(event)) return;
    if (element.classList.contains('leaflet-marker-draggable')) return;
    event.stopPropagation();
    const endsPan = event.type === 'click' && map.dragging.moved();
    if (!endsPan) events.current.onMarkerPress?.(element.dataset.marker);
  };
  pane.addEventListener('click', report);
  pane.addEventListener('keypress', report);
};

/** Gives a function that makes the map's markers match a list. One that leaves is kept for the next to come. */
export const keepMarkers = (map, events) => {
  const pane = map.getPane('markerPane');
  const spares = new Map();

  let shown = new Map();
  reportPresses(map, pane, events);

  let frame;
  const place = marker => {
    const { element, spot } = marker;
    marker.motion?.finish();
    marker.motion = null;
    const x = Math.round(spot.x * frame.scale - frame.x);
    const y = Math.round(spot.y * frame.scale - frame.y);
    marker.transform = `translate3d(${x}px,${y}px,0)`;
    element.style.transform = marker.transform;
    return [x, y];
  };
  const moveSmoothly = (marker, timing, within) => {
    const { element } = marker;
    const from = marker.transform;
    const point = place(marker);
    if (within && !within.contains(point)) return;
    marker.motion = element.animate([{ transform: from, offset: 0 }], timing);
  };
  const placeAll = (zoom, { x, y }, move = place) => {
    const scale = 2 ** (zoom - STACKING_ZOOM);
    if (frame?.scale === scale && frame.x === x && frame.y === y) return;
    frame = { scale, x, y };

    shown.forEach(move);
  };
  const follow = () => placeAll(map.getZoom(), map.getPixelOrigin());
  follow();
  map.on('zoom viewreset', follow);
  map.on('zoomanim', ({ center, zoom }) => {
    const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
    // A marker that ends far outside the view would be gone within a few frames anyway.
    const reach = map.getSize().divideBy(2).add([SLIDE_MARGIN, SLIDE_MARGIN]);
    const near = bounds(middle.subtract(reach), middle.add(reach));
    placeAll(zoom, map.project(center, zoom).subtract(middle).round(), marker =>
      moveSmoothly(marker, SLIDE, near),
    );
  });

  const update = (marker, item) => {
    const { element, worn } = marker;
    if (item === worn) return;
    marker.dress(item);
    const moved = item.lat !== worn.lat || item.lng !== worn.lng;
    if (!moved && item.layer === worn.layer) return;
    const glidesThere = moved && item.glides && item.id === worn.id;

    marker.spot = project(item, STACKING_ZOOM);
    element.style.zIndex = item.layer * LAYER_STEP + Math.round(marker.spot.y);
    if (glidesThere) moveSmoothly(marker, GLIDE);
    else if (element.parentNode) place(marker);
  };

  const sparesLike = item => {
    const sort = sortOf(item);
    if (!spares.has(sort)) spares.set(sort, []);
    return spares.get(sort);
  };

  return items => {
    const ids = new Set(items.map(item => item.id));
    const leaving = [...shown.values()].filter(({ worn }) => !ids.has(worn.id));
    for (const marker of leaving) {
      // The focus must not pass to another marker.
      const { worn, element } = marker;
      if (element !== document.activeElement) sparesLike(worn).push(marker);
    }
    const next = new Map();
    const models = new Map();
    for (const item of items) {
      const sort = sortOf(item);
      const marker =
        shown.get(item.id) ??
        sparesLike(item).pop() ??
        models.get(sort)?.copy() ??
        createMarker(item);
      update(marker, item);
      models.set(sort, marker);
      next.set(item.id, marker);
      if (marker.element.parentNode) continue;
      place(marker);
      pane.appendChild(marker.element);
    }
    leaving
      .filter(marker => next.get(marker.worn.id) !== marker)
      .forEach(({ element }) => element.remove());
    shown = next;
  };
};
