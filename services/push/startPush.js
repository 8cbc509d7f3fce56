import uuid from 'react-native-uuid';
import connection from '../../domain/messages/connection';
import {
  dismissNotifications,
  offerNotifications,
} from '../device/notifications';
import storage from '../device/storage';
import { send } from '../http/send';
import { changesReceived, feedStarted } from '../live/changes';
import { wentOnline } from '../live/connectionSlice';
import { onAction } from '../live/onAction';
import { oneAtATime } from '../oneAtATime';
import { selectSession, selectUserId } from '../session/sessionSlice';
import PushGateway from './PushGateway';

const REMEMBERED = 500;
// After a day away the rest are in the app's list, not in a burst of sounds.
const SHOWN_AT_ONCE = 5;
// Android shows nothing more for an app that has 50 in its tray, on some phones 24.
const KEPT_IN_TRAY = 20;

const readDeviceId = async () => {
  const deviceId = (await storage.getItem('deviceId')) ?? uuid.v4();
  await storage.setItem('deviceId', deviceId);
  return deviceId;
};

const oldestFirst = (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt);

/** Shows each of the user's notifications once. Gives a stop function. */
export const startPush = () => (dispatch, getState) => {
  const { id: userId, pushEnabled } = selectSession(getState()).user;
  const key = `notified:${userId}`;
  let seen = [];
  let unregister;
  let missedSome = false;

  const queue = oneAtATime();
  const inTurn = step => queue(step).catch(() => {});

  const deliver = async rows => {
    const { user, locale } = selectSession(getState());
    const fresh = rows.filter(row => !row.readAt && !seen.includes(row.id));
    if (user?.id !== userId || fresh.length === 0) return;
    fresh.sort(oldestFirst);
    seen = [...seen, ...fresh.map(row => row.id)].slice(-REMEMBERED);
    const wanted = fresh.filter(
      row => user.pushEnabled && !user.mutedKinds.includes(row.kind),
    );
    const { channel } = connection[locale].push;
    for (const { id, kind, title, body, data } of wanted.slice(
      -SHOWN_AT_ONCE,
    )) {
      // One that the device cannot show is still in the app's list.
      await PushGateway.send(userId, title, body, data, {
        id,
        kind,
        channel,
      }).catch(() => {});
    }
    await storage.setItem(key, JSON.stringify(seen));
    await dismissNotifications(
      seen.slice(-KEPT_IN_TRAY - fresh.length, -KEPT_IN_TRAY),
    );
  };

  const fetchMissed = async () => {
    missedSome = false;
    try {
      const { items } = await dispatch(send({ url: '/notifications' }));
      inTurn(() => deliver(items));
    } catch {
      missedSome = true;
    }
  };

  inTurn(async () => {
    const deviceId = await readDeviceId().catch(() => null);
    unregister = PushGateway.register(userId, deviceId);
    seen = JSON.parse(await storage.getItem(key)) ?? [];
  });
  if (pushEnabled) offerNotifications().catch(() => {});

  const stops = [
    onAction([feedStarted], fetchMissed),
    onAction([wentOnline], () => missedSome && fetchMissed()),
    onAction([changesReceived], ({ payload }) => {
      const rows = payload
        .filter(({ type, record }) => type === 'notification' && record)
        .map(({ record }) => record);
      if (rows.length > 0) inTurn(() => deliver(rows));
    }),
  ].map(dispatch);

  return () => {
    stops.forEach(stop => stop());
    const signedOut = selectUserId(getState()) !== userId;
    return inTurn(async () => {
      unregister();
      if (signedOut) await dismissNotifications(seen.slice(-KEPT_IN_TRAY));
    });
  };
};
