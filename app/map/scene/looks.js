import { FILL_BANDS } from '../../../domain/fillBands';
import { MINUTE_MS } from '../../../domain/time';
import { SERVICE_TYPE_LOOK } from '../../config/looks';
import { CREW_STATE_LOOK } from '../../workforce/CrewStatePill';
import { isPressing } from '../conditions';
import { clusterFace, containerFace } from '../faces/containers';
import { pinFace } from '../faces/places';
import {
  facilityFace,
  fleetFace,
  vehicleFace,
  workerFace,
} from '../faces/resources';
import { LAYER } from '../shapes';

// How each kind of record is drawn and read aloud, alone and in a group.

const HEADING_STEP = 10;

export const containerLook = ({ theme, t, conditionOf, tasked }) => ({
  kind: 'container',
  layer: LAYER.container,
  one: (container, close) => {
    const { code, fillPct, id } = container;
    const condition = conditionOf(container);
    const reads = FILL_BANDS.includes(condition);
    return {
      face: containerFace(
        theme,
        condition,
        reads ? fillPct : null,
        tasked.has(id),
        close ? code : null,
      ),
      label: t('map.marker.container', {
        code,
        state: reads ? `${fillPct}%` : t(`map.condition.${condition}`),
      }),
    };
  },
  // 0 for a container in no band.
  traitOf: container => FILL_BANDS.indexOf(conditionOf(container)) + 1,
  many: (total, [, high, medium, low]) => ({
    face: clusterFace(theme, total, { high, medium, low }),
    label: t('map.group.container', { total, high, medium, low }),
  }),
});

/** Gives `instant => '3 minutes ago'`, worded once for a fleet that was seen in the same minute. */
export const agoAt = (format, now) => {
  const worded = {};
  return instant => {
    const minutes = Math.floor(
      Math.max(0, now - Date.parse(instant)) / MINUTE_MS,
    );
    return (worded[minutes] ??= format.relative(
      now - minutes * MINUTE_MS,
      now,
    ));
  };
};

export const vehicleLook = ({ theme, t, isStale, agoOf }) => ({
  kind: 'vehicle',
  layer: LAYER.vehicle,
  one: (vehicle, close) => {
    const { plate, lastHeading, lastSeen } = vehicle;
    const stale = isStale(vehicle);
    const ago = agoOf(lastSeen);
    const seen = stale ? t('map.staleSince', { ago }) : ago;
    const heading =
      lastHeading === null
        ? null
        : Math.round(lastHeading / HEADING_STEP) * HEADING_STEP;
    const captions = close ? [plate, seen] : [stale && t('map.stale')];
    return {
      face: vehicleFace(theme, stale, heading, ...captions),
      label: t('map.marker.vehicle', { plate, seen }),
      glides: true,
    };
  },
  traitOf: vehicle => (isStale(vehicle) ? 1 : 0),
  many: (total, [, stale]) => ({
    face: fleetFace(
      theme,
      total,
      stale === total,
      stale > 0 ? t('map.staleAmong', { stale }) : null,
    ),
    label: t('map.group.vehicle', { total, stale }),
  }),
});

export const workerLook = ({ theme, t }) => ({
  kind: 'worker',
  layer: LAYER.stop,
  one: ({ name, state }, close) => ({
    face: workerFace(
      theme,
      CREW_STATE_LOOK[state].tone,
      1,
      close ? name : null,
    ),
    label: t('map.marker.worker', { name }),
    glides: true,
  }),
  many: total => ({
    face: workerFace(theme, 'neutral', total),
    label: t('map.group.worker', { total }),
  }),
});

export const facilityLook = ({ theme, t }) => ({
  kind: 'facility',
  layer: LAYER.place,
  one: ({ name }, close) => ({
    face: facilityFace(theme, 1, close ? name : null),
    label: t('map.marker.facility', { name }),
  }),
  many: total => ({
    face: facilityFace(theme, total),
    label: t('map.group.facility', { total }),
  }),
});

const taskTone = pressing => (pressing ? 'danger' : 'accent');

export const taskLook = ({ theme, t }) => ({
  kind: 'task',
  layer: LAYER.pin,
  one: task => ({
    face: pinFace(
      theme,
      taskTone(isPressing(task)),
      SERVICE_TYPE_LOOK[task.serviceType].icon.replace('-outline', ''),
    ),
    label: t('map.marker.task', { title: task.title }),
  }),
  traitOf: task => (isPressing(task) ? 1 : 0),
  many: (total, [, pressing]) => ({
    face: pinFace(theme, taskTone(pressing > 0), null, total),
    label: t('map.group.task', { total }),
  }),
});
