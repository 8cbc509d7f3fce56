import { onForeground } from '../device/appState';
import { onNetworkChange } from '../device/network';
import { discardPhoto } from '../device/photos';
import { send } from '../http/send';
import { retryRequested, wentOnline } from '../live/connectionSlice';
import { onAction } from '../live/onAction';
import { throttle } from '../live/throttle';
import { selectSession } from '../session/sessionSlice';
import { FIX_TIMEOUT_MS } from './enqueue';
import { LANES } from './lanes';
import { outboxChanged, outboxLoaded, selectEntries } from './outboxSlice';
import { isRefusal, outcomeOf, requestFor } from './requests';

const FIRST_RETRY_MS = 500;
const LONGEST_PAUSE_MS = 15_000;
const RECORD_EVERY_MS = 400;
const FAULTS_BEFORE_SETTING_ASIDE = 4;

const startLane = (store, saved, pick, signal) => {
  const serverFaults = new Map();
  const locatingSince = new Map();
  let failures = 0;
  let running = null;
  let timer;

  const isSetAside = ({ id }) =>
    serverFaults.get(id) >= FAULTS_BEFORE_SETTING_ASIDE;

  // An entry waits for its coordinates, but not for ever: the tab that sought them may have closed.
  const awaitsFix = ({ id, locating, body }) => {
    if (!locating) return false;
    if (!locatingSince.has(id)) locatingSince.set(id, Date.now());
    const since = Math.min(locatingSince.get(id), Date.parse(body.at));
    return Date.now() - since < FIX_TIMEOUT_MS + FIRST_RETRY_MS;
  };

  // Outcomes gather, so a long queue redraws the screen a few times a second. One
  // that is never stored leaves its entry to be sent again, to no further effect.
  const answered = new Map();
  const record = throttle(async () => {
    const entries = Object.fromEntries(answered);
    answered.clear();
    await saved.note({ entries });
    for (const entry of Object.values(entries)) {
      if (entry?.kind === 'photo' && !entry.error) discardPhoto(entry.id);
    }
  }, RECORD_EVERY_MS);

  const settle = (batch, outcome) => {
    const answeredAt = Date.now();
    for (const entry of batch) {
      const kept = entry.kind !== 'position';
      answered.set(
        entry.id,
        kept ? { ...entry, ...outcome, answeredAt } : null,
      );
    }
    if (!signal.aborted) record();
  };

  const deliver = async batch => {
    const [entry] = batch;
    try {
      const { locale } = selectSession(store.getState());
      const request = await requestFor(batch, locale);
      const reply = await store.dispatch(send({ ...request, signal }));
      settle(batch, outcomeOf(entry, reply));
    } catch (error) {
      if (error.code === 'internal')
        serverFaults.set(entry.id, (serverFaults.get(entry.id) ?? 0) + 1);
      if (!isRefusal(error)) throw error;
      const { code, message } = error;
      settle(batch, { state: 'refused', error: { code, message } });
    }
  };

  /** Sends all that it can, and gives the pause before the next look. */
  const drain = async () => {
    await saved.load();
    while (!signal.aborted) {
      const entries = selectEntries(store.getState());
      const batch = pick(
        entries.filter(({ id }) => !answered.has(id)),
        isSetAside,
      );
      if (batch.length === 0) break;
      if (awaitsFix(batch[0])) return FIRST_RETRY_MS;
      await deliver(batch);
      failures = 0;
    }
    locatingSince.clear();
    failures = 0;
    return LONGEST_PAUSE_MS;
  };

  const backOff = () =>
    Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_PAUSE_MS);

  let wanted = false;
  const run = async () => {
    let pauseMs;
    do {
      wanted = false;
      pauseMs = await drain().catch(backOff);
    } while (wanted && !signal.aborted);
    running = null;
    if (!signal.aborted) timer = setTimeout(tryNow, pauseMs);
  };

  const wake = () => {
    wanted = true;
    if (running || signal.aborted) return;
    clearTimeout(timer);
    running = run();
  };

  // What was set aside gets one more try, once the rest has gone.
  const tryNow = () => {
    serverFaults.forEach((count, id) => {
      if (failures === 0)
        serverFaults.set(id, Math.min(count, FAULTS_BEFORE_SETTING_ASIDE - 1));
    });
    wake();
  };

  wake();
  return {
    tryNow,
    // After a failure, news of another entry is no reason to cut the pause short.
    noticeChange: () => failures === 0 && wake(),
    stop: () => {
      record.cancel();
      clearTimeout(timer);
      return running;
    },
  };
};

/**
 * Delivers the outbox until the function it gives is called. It trusts no report
 * of the network: those only prompt a try, and a timer tries regardless.
 */
export const startSender = (store, saved) => {
  const stopping = new AbortController();
  const lanes = LANES.map(pick =>
    startLane(store, saved, pick, stopping.signal),
  );
  const tryNow = () => lanes.forEach(lane => lane.tryNow());
  const stops = [
    onForeground(tryNow),
    onNetworkChange(tryNow),
    store.dispatch(onAction([wentOnline, retryRequested], tryNow)),
    store.dispatch(
      onAction([outboxLoaded, outboxChanged], () =>
        lanes.forEach(lane => lane.noticeChange()),
      ),
    ),
  ];
  return () => {
    stopping.abort();
    stops.forEach(stop => stop());
    return Promise.all(lanes.map(lane => lane.stop()));
  };
};
