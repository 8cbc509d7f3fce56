import {
  DomUtil,
  Icon,
  marker as createMarker,
  polygon,
  polyline,
} from 'leaflet';
import { faceMarkup } from './faceMarkup.web';

// Leaflet stacks markers by their height on screen; a layer outweighs any height.
const LAYER_STEP = 10_000;
const DOT_GAP = 32;
const GLIDE = { duration: 900, easing: 'ease-out' };

const ElementIcon = Icon.extend({
  createIcon() {
    return this.options.element;
  },
  createShadow: () => null,
});

const dress = (element, { id, face, label }, before) => {
  if (id !== before?.id) element.dataset.marker = id;
  if (face !== before?.face) {
    element.innerHTML = faceMarkup(face);
    if (face.lift !== (before?.face.lift ?? 0))
      element.style.top = `${-face.lift}px`;
  }
  if (label && label !== before?.label)
    element.setAttribute('aria-label', label);
};

/**
 * Gives a function that makes the map's layers match a list, touching only what differs.
 * A layer that is leaving serves for an arrival of the same `sortOf`, which is cheaper than a new one.
 */
const keepInStep = (map, create, update, sortOf = item => item.id) => {
  let shown = new Map();
  return items => {
    const ids = new Set(items.map(item => item.id));
    const spares = new Map();
    for (const [id, held] of shown) {
      if (ids.has(id)) continue;
      const sort = sortOf(held.item);
      if (!spares.has(sort)) spares.set(sort, []);
      spares.get(sort).push(held);
    }
    const next = new Map();
    for (const item of items) {
      const held = shown.get(item.id) ?? spares.get(sortOf(item))?.pop();
      if (held) update(held.layer, item, held.item);
      next.set(item.id, {
        item,
        layer: held?.layer ?? create(item).addTo(map),
      });
    }
    [...spares.values()].flat().forEach(({ layer }) => layer.remove());
    shown = next;
  };
};

export const keepMarkers = (map, events) => {
  const glides = new Set();
  map.on('zoomstart viewreset', () => glides.forEach(glide => glide.finish()));
  let draggedId = null;

  const create = item => {
    const { label, draggable } = item;
    const element = document.createElement('div');
    element.className = 'leaflet-marker-icon map-marker';
    dress(element, item);
    const marker = createMarker([item.lat, item.lng], {
      icon: new ElementIcon({ element }),
      interactive: Boolean(label),
      keyboard: Boolean(label),
      zIndexOffset: item.layer * LAYER_STEP,
      autoPanOnFocus: false,
      draggable,
      autoPan: draggable,
    });
    marker.on('click keypress', ({ type, originalEvent }) => {
      if (type === 'click' || ['Enter', ' '].includes(originalEvent.key))
        events.current.onMarkerPress?.(element.dataset.marker);
    });
    if (draggable) {
      marker.on('drag dragend', ({ type }) => {
        const id = element.dataset.marker;
        draggedId = type === 'drag' ? id : null;
        events.current.onMarkerDrag(id, { ...marker.getLatLng() }, !draggedId);
      });
    }
    return marker;
  };

  const update = (marker, item, before) => {
    const element = marker.getElement();
    dress(element, item, before);
    if (item.layer !== before.layer)
      marker.setZIndexOffset(item.layer * LAYER_STEP);
    const moved = item.lat !== before.lat || item.lng !== before.lng;
    if (!moved || item.id === draggedId) return;
    const from = element.style.transform;
    marker.setLatLng([item.lat, item.lng]);
    if (!item.glides || item.id !== before.id) return;
    const glide = element.animate([{ transform: from, offset: 0 }], GLIDE);
    glides.add(glide);
    glide.onfinish = () => glides.delete(glide);
  };

  // What moves by itself, or by hand, is not passed on.
  return keepInStep(
    map,
    create,
    update,
    ({ id, label, draggable, glides: moves }) =>
      draggable || moves ? id : Boolean(label),
  );
};

const keepPaths = (map, draw, shapeField, toLatLngs, styleOf) =>
  keepInStep(
    map,
    item =>
      draw(toLatLngs(item[shapeField]), {
        ...styleOf(item),
        interactive: false,
      }),
    (path, item, before) => {
      if (item === before) return;
      path.setStyle(styleOf(item));
      if (item[shapeField] !== before[shapeField])
        path.setLatLngs(toLatLngs(item[shapeField]));
    },
  );

export const keepPolygons = map =>
  keepPaths(
    map,
    polygon,
    'rings',
    rings => rings.map(ring => ring.map(([lng, lat]) => [lat, lng])),
    ({ color, fillOpacity, width }) => ({
      className: 'map-polygon',
      color,
      fillOpacity,
      weight: width,
    }),
  );

export const keepLines = map =>
  keepPaths(
    map,
    polyline,
    'points',
    points => points.map(({ lat, lng }) => [lat, lng]),
    ({ color, opacity = 1, width, dashed }) => ({
      className: 'map-line',
      color,
      opacity,
      weight: width,
      dashArray: dashed ? '2 8' : null,
    }),
  );

/** Dots that move with the ground. One element, since a layer of tiles forces a layout at each zoom. */
export const addDots = map => {
  const dots = DomUtil.create('div', 'map-dots', map.getPane('tilePane'));
  const follow = () => {
    const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
    DomUtil.setPosition(
      dots,
      middle.divideBy(DOT_GAP).round().multiplyBy(DOT_GAP),
    );
  };
  follow();
  map.on('moveend', follow);
  return {
    remove: () => {
      map.off('moveend', follow);
      dots.remove();
    },
  };
};
