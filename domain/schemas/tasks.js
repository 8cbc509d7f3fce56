import * as z from 'zod';
import { isReasonLongEnough } from '../taskMoves.js';
import { PRIORITIES, SERVICE_TYPES, TASK_STATUSES } from '../vocabulary.js';
import {
  flag,
  id,
  ids,
  instant,
  latitude,
  longitude,
  optional,
  optionalText,
  text,
  wholeNumber,
} from './fields.js';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_TASKS_AT_ONCE = 1000;

const checkPoint = ({ lat, lng }, context) => {
  if ((lat === null) !== (lng === null))
    flag(context, lat === null ? 'lat' : 'lng', 'both_coordinates');
};

const assigneeFields = {
  assigneeUserId: optional(id),
  assigneeTeamId: optional(id),
};

const checkOneAssignee = ({ assigneeUserId, assigneeTeamId }, context) => {
  if (assigneeUserId && assigneeTeamId)
    flag(context, 'assigneeTeamId', 'one_assignee');
};

export const taskInput = z
  .object({
    title: text(3, 120),
    description: optionalText(MAX_NOTE_LENGTH),
    serviceType: z.enum(SERVICE_TYPES),
    priority: z.enum(PRIORITIES).default('normal'),
    zoneId: id,
    containerId: optional(id),
    facilityId: optional(id),
    routeId: optional(id),
    lat: optional(latitude),
    lng: optional(longitude),
    ...assigneeFields,
    contractId: optional(id),
    redoOfId: optional(id),
    dueAt: instant,
  })
  .superRefine(checkOneAssignee)
  .superRefine(checkPoint)
  .superRefine(({ containerId, facilityId, routeId }, context) => {
    if ([containerId, facilityId, routeId].filter(Boolean).length > 1) {
      flag(context, facilityId ? 'facilityId' : 'routeId', 'one_site');
    }
  });

/** With an `id` of the sender's making, sending it twice makes one task. */
export const newTaskInput = taskInput.safeExtend({ id: optional(id) });

const chosenTasks = ids(MAX_TASKS_AT_ONCE).min(1);

const toOneAssignee = fields =>
  z
    .object({ ...fields, ...assigneeFields })
    .superRefine(checkOneAssignee)
    .superRefine(({ assigneeUserId, assigneeTeamId }, context) => {
      if (!assigneeUserId && !assigneeTeamId)
        flag(context, 'assigneeUserId', 'required');
    });

export const assignmentInput = toOneAssignee({ ids: chosenTasks });

export const handoverInput = toOneAssignee({ fromId: id }).superRefine(
  ({ fromId, assigneeUserId, assigneeTeamId }, context) => {
    if (fromId === (assigneeUserId ?? assigneeTeamId))
      flag(context, 'assigneeUserId', 'same_assignee');
  },
);

export const cancellationInput = z.object({
  ids: chosenTasks,
  note: text(0, MAX_NOTE_LENGTH).refine(isReasonLongEnough, 'reason_too_short'),
});

/** What every action from a phone's queue carries. */
export const queuedFields = {
  id: optional(id),
  at: optional(instant),
  sentAt: optional(instant),
  lat: optional(latitude),
  lng: optional(longitude),
};

export const taskActionFields = {
  ...queuedFields,
  version: optional(wholeNumber(1, 1e9)),
};

export const taskEventInput = z
  .object({
    ...taskActionFields,
    toStatus: optional(z.enum(TASK_STATUSES)),
    note: optionalText(MAX_NOTE_LENGTH),
  })
  .superRefine(checkPoint)
  .superRefine(({ toStatus, note }, context) => {
    if (!toStatus && !note) flag(context, 'note', 'required');
  });
