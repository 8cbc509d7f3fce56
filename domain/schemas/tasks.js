import * as z from 'zod';
import { PRIORITIES, SERVICE_TYPES, TASK_STATUSES } from '../vocabulary.js';
import {
  flag,
  id,
  instant,
  latitude,
  longitude,
  optional,
  optionalText,
  text,
  wholeNumber,
} from './fields.js';

export const MAX_NOTE_LENGTH = 2000;

const checkPoint = ({ lat, lng }, context) => {
  if ((lat === null) !== (lng === null))
    flag(context, lat === null ? 'lat' : 'lng', 'both_coordinates');
};

export const assigneeFields = {
  assigneeUserId: optional(id),
  assigneeTeamId: optional(id),
};

export const checkOneAssignee = (
  { assigneeUserId, assigneeTeamId },
  context,
) => {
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
