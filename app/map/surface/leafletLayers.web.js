import {
  DomUtil,
  Icon,
  marker as createMarker,
  polygon,
  polyline,
} from 'leaflet';
import { shallowEqual } from 'react-redux';
import MarkerElement from './markerElement.web';
import { isPress, LAYER_STEP } from './markerLayer.web';

const DOT_GAP = 32;

const ElementIcon = Icon.extend({
  createIcon() {
    return this.options.drawing.element;
  },
  createShadow: () => null,
});

/** Gives a function that makes the map's layers match a list, touching only what differs. */
const keepInStep = (map, create, update) => {
  let shown = new Map();
  return items => {
    const next = new Map();
    for (const item of items) {
      const held = shown.get(item.id);
      if (held) update(held.layer, item, held.item);
      next.set(item.id, {
        item,
        layer: held?.layer ?? create(item).addTo(map),
      });
    }
    shown.forEach(({ layer }, id) => next.has(id) || layer.remove());
    shown = next;
  };
};

/** The markers that can be dragged. The rest are in `markerLayer.web.js`. */
export const keepHandles = (map, events) => {
  let draggedId = null;
  const offsetOf = ({ layer }) => (layer + 1) * LAYER_STEP;

  const create = item => {
    const { id, label } = item;
    const drawing = new MarkerElement('');
    drawing.dress(item);
    return createMarker([item.lat, item.lng], {
      icon: new ElementIcon({ drawing }),
      interactive: Boolean(label),
      keyboard: Boolean(label),
      zIndexOffset: offsetOf(item),
      autoPanOnFocus: false,
      draggable: true,
      autoPan: true,
    })
      .on('click keypress', ({ originalEvent }) => {
        if (isPress(originalEvent)) events.current.onMarkerPress?.(id);
      })
      .on('drag dragend', ({ type, target }) => {
        draggedId = type === 'drag' ? id : null;
        events.current.onMarkerDrag(id, { ...target.getLatLng() }, !draggedId);
      });
  };

  return keepInStep(map, create, (marker, item) => {
    marker.getIcon().options.drawing.dress(item);
    if (item.id === draggedId) return;
    marker.setZIndexOffset(offsetOf(item)).setLatLng([item.lat, item.lng]);
  });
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
      if (shallowEqual(item, before)) return;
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
    ({ color, opacity = 1, width }) => ({
      className: 'map-line',
      color,
      opacity,
      weight: width,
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
