import { polygonContains } from '../../../domain/geometry';
import { project, shifted, visibleBounds } from '../../../domain/viewport';
import { haloFace, pinFace } from '../faces/places';
import { LAYER } from '../shapes';
import { zoneNames } from '../zoneBackdrop';
import { routeMarkers } from './routeShapes';

const MAX_MARKERS = 200;
// Half a marker, so that one across an edge is drawn.
const MARGIN = 24;
const LIMITS = { vehicle: 36, worker: 14, facility: 14, task: 14, stop: 26 };
const MAX_CHOSEN_STOPS = 90;
const STREET_ZOOM = 16;
const DISTRICT_ZOOM = 14;
const CAPTION_ZOOM = { container: 17.5, vehicle: 14, other: 16 };
const FEW = { container: 150, vehicle: 6, groups: 5 };
const CLEARANCE = 34;
const RIM = 30;
const STEPS = [0, -14, 14, -28, 28, -42, 42, -60, 60];
const NAME_REACH = Math.max(...STEPS);
const NAME_GAP = { standing: 25, moving: 19 };
const NAME_STEPS = STEPS.flatMap(right =>
  STEPS.map(down => [right, down]),
).sort((a, b) => Math.hypot(...a) - Math.hypot(...b));

const isClear = (taken, { x, y }, across, down = across) =>
  taken.every(
    other => Math.abs(other.x - x) >= across || Math.abs(other.y - y) >= down,
  );

/** The middle of a marker's face on screen, which for a pin is above its place. */
const spotOf = (marker, zoom) => {
  const { x, y } = project(marker, zoom);
  return { x, y: y - marker.face.lift };
};

/** A vehicle's spot, and that of its caption if it has one. */
const withCaption = ({ face }, spot) => {
  const below = face.texts.at(-1).y;
  return below > 0 ? [spot, { x: spot.x, y: spot.y + below }] : [spot];
};

/** Moves a zone's name to the nearest free spot inside the zone; with none, nothing is drawn. */
const dodge = (name, taken, traffic, zoom) => {
  const { x, y } = project(name, zoom);
  const across = name.face.box.width / 2 + 8;
  const isNear = other =>
    Math.abs(other.x - x) < NAME_REACH + across &&
    Math.abs(other.y - y) < NAME_REACH + NAME_GAP.standing;
  const [standing, moving] = [taken.filter(isNear), traffic.filter(isNear)];
  const step = NAME_STEPS.find(([right, down]) => {
    const spot = { x: x + right, y: y + down };
    return (
      isClear(standing, spot, across, NAME_GAP.standing) &&
      isClear(moving, spot, across, NAME_GAP.moving) &&
      polygonContains(name.zone.polygon, shifted(name, zoom, right, down))
    );
  });
  if (!step) return [];
  taken.push({ x: x + step[0], y: y + step[1] });
  return [{ ...name, ...shifted(name, zoom, ...step) }];
};

/** Keeps a vehicle off a group's count: out at the group's rim, with its caption beneath the group. */
const besideGroups = (vehicle, groups, zoom) => {
  const { x, y } = project(vehicle, zoom);
  // A fleet's marker is a pill, wider than it is high.
  const across = vehicle.group ? RIM + 12 : RIM;
  const gapTo = group =>
    Math.hypot((x - group.x) / across, (y - group.y) / RIM);
  if (groups.every(group => gapTo(group) > 2)) return vehicle;
  const beneath = { ...vehicle, layer: LAYER.place };
  const under = groups.find(group => gapTo(group) < 1);
  if (!under) return beneath;
  const angle = Math.atan2((y - under.y) / RIM, (x - under.x) / across);
  const right = under.x + across * Math.cos(angle) - x;
  const down = under.y + RIM * Math.sin(angle) - y;
  return { ...beneath, ...shifted(vehicle, zoom, right, down), glides: false };
};

const selectionMarkers = ({ theme, layers, selection, selected }) => {
  if (selection?.kind === 'point') {
    const face = pinFace(theme, 'brand', 'ellipse');
    return [{ id: 'point', ...selected, face, layer: LAYER.selected }];
  }
  const layer = layers[selection?.kind];
  if (!layer || !selected || selected.lat === null) return [];
  const marker = layer.markerOf(selected, true);
  const { lat, lng, glides } = marker;
  const halo = { id: `halo:${marker.id}`, lat, lng, glides };
  return [
    { ...halo, face: haloFace(theme), layer: LAYER.halo },
    { ...marker, layer: LAYER.selected },
  ];
};

/** Every marker for one view, never more than 200. Containers get what the rest leave. */
export const placeMarkers = scene => {
  const { theme, t, view, layers, switches, selection, selected } = scene;
  const { zoom } = view.camera;
  const bounds = visibleBounds(view.camera, view.size, MARGIN);
  const coarse = Math.round(zoom);
  const fine = Math.floor(zoom) + 1;
  const atStreet = zoom >= STREET_ZOOM;
  const route = selection?.kind === 'route' ? selected : null;

  const markersOf = (kind, options) =>
    switches[kind] && (!route || kind === 'vehicle')
      ? layers[kind].markersIn(bounds, {
          level: atStreet ? fine : coarse,
          limit: LIMITS[kind],
          close: zoom >= (CAPTION_ZOOM[kind] ?? CAPTION_ZOOM.other),
          ...options,
        })
      : [];

  const stops = route
    ? routeMarkers(scene, route, bounds, true).slice(0, MAX_CHOSEN_STOPS)
    : (atStreet ? scene.routes : [])
        .flatMap(each => routeMarkers(scene, each, bounds, false))
        .slice(0, LIMITS.stop);
  const vehicles = markersOf('vehicle', {
    level: fine,
    ...(layers.vehicle.size <= FEW.vehicle && { close: true }),
  });
  const names = zoneNames(theme, scene.zones, view, MARGIN);
  const lesser = ['worker', 'facility', 'task'].flatMap(kind =>
    markersOf(kind),
  );
  const chosen = selectionMarkers(scene);
  const containers = markersOf('container', {
    limit: MAX_MARKERS - [chosen, stops, vehicles, names, lesser].flat().length,
    ...(layers.container.size <= FEW.container && { level: fine }),
  });

  // From afar the lesser kinds give way to groups of containers, whose counts matter more.
  const place = marker => spotOf(marker, zoom);
  const groups = atStreet ? [] : containers.filter(({ group }) => group);
  const blocked = groups.map(place);
  const crowded = zoom < DISTRICT_ZOOM && groups.length > FEW.groups;
  const spared = lesser.filter(
    marker => !crowded && isClear(blocked, place(marker), CLEARANCE),
  );

  const moving = vehicles.map(vehicle => besideGroups(vehicle, blocked, zoom));
  // From afar a vehicle lingers on a name. Closer, it soon passes, and the name would jump about.
  const traffic =
    zoom < DISTRICT_ZOOM
      ? moving.flatMap(vehicle => withCaption(vehicle, place(vehicle)))
      : [];
  const standing = [...stops, ...containers, ...spared];
  const taken = [...chosen, ...standing].map(place);
  const named = names
    .flatMap(name => dodge(name, taken, traffic, zoom))
    .map(name => ({
      ...name,
      label: t('map.marker.zone', { name: name.zone.name }),
      target: { kind: 'zone', id: name.zone.id },
    }));
  return [...chosen, ...moving, ...standing, ...named];
};
