import { FORGOTTEN_SHIFT_HOURS } from '../../domain/fieldLimits';
import { HOUR_MS } from '../../domain/time';
import { api, derivedFrom } from '../api/base';
import { isWaiting, selectActions, selectOutbox } from '../outbox/outboxSlice';

const LONGEST_MS = FORGOTTEN_SHIFT_HOURS * HOUR_MS;

export const { ownShift } = api.injectEndpoints({
  endpoints: build => ({
    ownShift: build.query({
      queryFn: async (arg, context, options, baseQuery) => {
        const askedAt = Date.now();
        const { data, error } = await baseQuery('/shifts/current');
        return error ? { error } : { data: { ...data, askedAt } };
      },
      providesTags: derivedFrom('shift'),
    }),
  }),
}).endpoints;

const selectAnswer = ownShift.select();

const isShiftAction = ({ kind, state }) =>
  kind.startsWith('shift') && state !== 'refused';

const running = (startedAt, closesAt, now) =>
  now < closesAt ? startedAt : null;

/**
 * When the running shift began, or null. The last Start or End made on this phone
 * decides, until the server has been asked after receiving it.
 */
export const selectShiftStart = (state, now) => {
  if (!selectOutbox(state).loaded) return null;
  const { shift, askedAt = 0 } = selectAnswer(state).data ?? {};
  const last = selectActions(state).filter(isShiftAction).at(-1);
  if (last && (isWaiting(last) || last.answeredAt >= askedAt)) {
    const { at } = last.body;
    return last.kind === 'shiftStart'
      ? running(at, Date.parse(at) + LONGEST_MS, now)
      : null;
  }
  if (!shift) return null;
  // A phone whose clock is far ahead would otherwise think every shift forgotten.
  const closesAt = Date.parse(shift.startedAt) + LONGEST_MS;
  return running(
    shift.startedAt,
    closesAt > askedAt ? closesAt : askedAt + LONGEST_MS,
    now,
  );
};
