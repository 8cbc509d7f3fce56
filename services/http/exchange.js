import { isPlainObject } from '@reduxjs/toolkit';
import {
  selectConnection,
  wentOffline,
  wentOnline,
} from '../live/connectionSlice';
import { selectSession } from '../session/sessionSlice';
import { localError, replyError } from './errors';
import { readReply } from './readReply';

const TIMEOUT_MS = 15_000;

export const isBlank = value =>
  value == null || value === '' || value.length === 0;

const queryString = (params = {}) => {
  const pairs = Object.entries(params)
    .filter(([, value]) => !isBlank(value))
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
};

const fetchReply = async (url, init) => readReply(await fetch(url, init));

const noteReachable = reachable => (dispatch, getState) => {
  if (selectConnection(getState()).online === reachable) return;
  dispatch(reachable ? wentOnline() : wentOffline());
};

/** One request as it is given, with no token added and no second try. */
export const exchange = request => async (dispatch, getState) => {
  const { locale, serverUrl } = selectSession(getState());
  const {
    origin = serverUrl,
    url,
    method = 'GET',
    params,
    body,
    headers,
    timeout = TIMEOUT_MS,
    signal,
    transport = fetchReply,
  } = request;
  const isJson = isPlainObject(body) || Array.isArray(body);
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeout);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  let reply;
  try {
    reply = await transport(`${origin}${url}${queryString(params)}`, {
      method,
      headers: {
        'Accept-Language': locale,
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: controller.signal,
    });
  } catch {
    if (signal?.aborted) throw localError('network', locale);
    dispatch(noteReachable(false));
    throw localError(controller.signal.aborted ? 'timeout' : 'network', locale);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }

  const error = reply.ok ? null : replyError(reply, locale);
  dispatch(noteReachable(error?.status !== 0));
  if (error) throw error;
  return reply.data;
};
