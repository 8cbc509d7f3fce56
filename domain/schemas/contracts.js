import * as z from 'zod';
import { CONTRACT_STATUSES, PRIORITIES, SERVICE_TYPES } from '../vocabulary.js';
import {
  checkDayRange,
  day,
  dayRangeOf,
  flag,
  id,
  ids,
  optional,
  optionalText,
  text,
  timeOfDay,
  wholeNumber,
} from './fields.js';

export const BENEFICIARY_TYPES = [
  'municipality',
  'district',
  'company',
  'facility_owner',
];
export const FREQUENCIES = ['daily', 'weekly', 'monthly'];
export const EXCEPTION_ACTIONS = ['skip', 'window'];

/** The contract's list of links that each kind of target must be in. */
export const LINK_FIELDS = {
  zone: 'zoneIds',
  facility: 'facilityIds',
  container: 'containerIds',
  route: 'routeIds',
};
export const TARGET_TYPES = Object.keys(LINK_FIELDS);

export const CONTRACT_MOVES = {
  draft: ['active'],
  active: ['suspended', 'ended'],
  suspended: ['active', 'ended'],
  ended: [],
};

const MAX_GENERATED_DAYS = 92;
const MAX_LINKS = 20_000;

export const beneficiaryInput = z.object({
  name: text(2, 150),
  type: z.enum(BENEFICIARY_TYPES),
  contactLabel: optionalText(150),
  notes: optionalText(2000),
});

const termFields = {
  number: text(1, 60),
  startDate: day,
  endDate: day,
  valueHalalas: z
    .number()
    .min(0)
    .max(Number.MAX_SAFE_INTEGER)
    .refine(Number.isInteger, 'finer_than_halala'),
};

const checkTerm = ({ startDate, endDate }, context) => {
  if (endDate < startDate) flag(context, 'endDate', 'range_reversed');
};

export const contractInput = z
  .object({
    ...termFields,
    beneficiaryId: id,
    status: z.enum(CONTRACT_STATUSES).default('draft'),
    ...Object.fromEntries(
      Object.values(LINK_FIELDS).map(field => [
        field,
        ids(MAX_LINKS).default([]),
      ]),
    ),
  })
  .superRefine(checkTerm);

export const renewalInput = z
  .object({ ...termFields, valueHalalas: optional(termFields.valueHalalas) })
  .superRefine(checkTerm);

const checkWindow = ({ windowStart, windowEnd }, context) => {
  if (windowStart === windowEnd) flag(context, 'windowEnd', 'window_empty');
};

const checkDays = ({ frequency, weekdays, dayOfMonth }, context) => {
  if (frequency === 'weekly' && weekdays.length === 0)
    flag(context, 'weekdays', 'weekday_required');
  if (frequency === 'monthly' && dayOfMonth === null)
    flag(context, 'dayOfMonth', 'required');
};

const withoutUnusedDays = line =>
  line.frequency === 'monthly'
    ? { ...line, weekdays: [] }
    : { ...line, dayOfMonth: null };

const lineWith = fields =>
  z
    .object({
      ...fields,
      frequency: z.enum(FREQUENCIES),
      weekdays: z
        .array(wholeNumber(0, 6))
        .max(50)
        .overwrite(list => [...new Set(list)].sort())
        .default([]),
      dayOfMonth: optional(wholeNumber(1, 31)),
      windowStart: timeOfDay,
      windowEnd: timeOfDay,
    })
    .superRefine(checkDays)
    .superRefine(checkWindow)
    .overwrite(withoutUnusedDays);

const workFields = {
  contractId: id,
  serviceType: z.enum(SERVICE_TYPES),
  targetType: z.enum(TARGET_TYPES),
  teamId: optional(id),
  priority: z.enum(PRIORITIES).default('normal'),
  active: z.boolean().default(true),
};

/** Only the part of a line that says when it runs. */
export const lineTiming = lineWith({});

export const serviceLineInput = lineWith({ ...workFields, targetId: id });

export const serviceLinesInput = lineWith({
  ...workFields,
  targetIds: ids(MAX_LINKS).min(1, 'target_required'),
});

export const exceptionInput = z
  .object({
    contractId: id,
    label: text(1, 80),
    from: day,
    to: day,
    action: z.enum(EXCEPTION_ACTIONS),
    windowStart: optional(timeOfDay),
    windowEnd: optional(timeOfDay),
  })
  .superRefine(checkDayRange)
  .superRefine((exception, context) => {
    if (exception.action !== 'window') return;
    const missing = ['windowStart', 'windowEnd'].filter(
      field => !exception[field],
    );
    missing.forEach(field => flag(context, field, 'required'));
    if (missing.length === 0) checkWindow(exception, context);
  })
  .overwrite(exception =>
    exception.action === 'skip'
      ? { ...exception, windowStart: null, windowEnd: null }
      : exception,
  );

export const generationInput = z
  .object({ from: day, to: day })
  .superRefine(dayRangeOf(MAX_GENERATED_DAYS));
