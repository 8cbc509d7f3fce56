import { MINUTE_MS } from '../../domain/time';

/** "Received: …" for what reached the server well after it happened, or else false. */
const lateArrival = (t, format, at, receivedAt) =>
  Date.parse(receivedAt) - Date.parse(at) >= MINUTE_MS &&
  t('myTasks.detail.received', { time: format.dateTime(receivedAt) });

export default lateArrival;
