import { findCrossing } from '../../domain/geometry';
import { isWithin, project, visibleBounds } from '../../domain/viewport';
import { circle, defineFace, glyph, solid } from '../map/faces/drawing';
import { LAYER } from '../map/shapes';

const MAX_HANDLES = 80;
const SHORTEST_SPLIT_EDGE = 96;

const cornerFace = defineFace((theme, chosen) => {
  const { card, brand } = theme.colors;
  return {
    paths: chosen
      ? solid(theme, circle(12), brand, card)
      : solid(theme, circle(9), card, brand),
  };
});

const splitFace = defineFace(({ colors }) => ({
  paths: [{ d: circle(8), fill: colors.brand, opacity: 0.75 }],
  texts: [glyph('add', colors.card, 13)],
}));

/** Corners as a closed GeoJSON ring. */
export const ringOf = corners =>
  [...corners, ...corners.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);

export const cornersOf = ring =>
  ring.slice(0, -1).map(([lng, lat]) => ({ lat, lng }));

/** The two edges that cross, as red lines; none while the outline is sound. */
export const crossingLines = ({ tones }, corners) =>
  ((corners.length > 3 && findCrossing(ringOf(corners))) || []).map(
    (edge, at) => ({
      id: `crossing:${at}`,
      points: edge.map(([lng, lat]) => ({ lat, lng })),
      color: tones.danger.fill,
      width: 5,
    }),
  );

/** A handle on each corner in view and amid each long edge; null when there are too many. */
export const handlesOf = ({ theme, t, view: { camera, size }, outline }) => {
  if (!camera) return [];
  const { corners, settled, chosen } = outline;
  const bounds = visibleBounds(camera, size, 60);
  // A handle that is being dragged is moved by the map, so it keeps its settled place here.
  const handles = settled
    .map((corner, at) => ({
      id: `corner:${at}`,
      ...corner,
      face: cornerFace(theme, at === chosen),
      layer: LAYER.selected,
      draggable: true,
      at,
    }))
    .filter(
      handle =>
        isWithin(bounds, handle) || corners[handle.at] !== settled[handle.at],
    );
  if (handles.length > MAX_HANDLES) return null;

  const splits = (corners.length >= 3 ? handles : []).flatMap(({ at }) => {
    const [from, to] = [corners[at], corners[(at + 1) % corners.length]];
    const [a, b] = [from, to].map(end => project(end, camera.zoom));
    if (Math.hypot(a.x - b.x, a.y - b.y) < SHORTEST_SPLIT_EDGE) return [];
    return {
      id: `split:${at}`,
      lat: (from.lat + to.lat) / 2,
      lng: (from.lng + to.lng) / 2,
      face: splitFace(theme),
      layer: LAYER.stop,
      label: t('zones.editor.split', { number: at + 1 }),
      at,
    };
  });
  return [
    ...handles.map(handle => ({
      ...handle,
      label: t('zones.editor.corner', { number: handle.at + 1 }),
    })),
    ...splits,
  ];
};
