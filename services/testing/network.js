import { pathOf, phone } from './phone';

const { fetch: directFetch, AbortController } = global;

export const serverUrl = process.env.TEST_SERVER_URL;

/** Before an address, marks a request of the test's own, which no fault touches. */
export const DIRECT = 'direct:';

const failure = () => new TypeError('Network request failed');

const json = (status, body) =>
  new Response(JSON.stringify(body), {
    status,
    headers: { 'content-type': 'application/json' },
  });

/** Ways for a request to go wrong. Each gets `forward`, which really sends it. */
export const faults = {
  dropRequest: () => Promise.reject(failure()),
  loseReply: async forward => {
    await (await forward()).arrayBuffer();
    throw failure();
  },
  portal: () =>
    new Response('<html>Accept the terms to use this Wi-Fi</html>', {
      headers: { 'content-type': 'text/html' },
    }),
  serverError: () => json(500, { code: 'internal' }),
  refuse: (status, code) => () => json(status, { code }),
};

const underWay = new Set();
let offline = false;
let rules = [];
let behind = serverUrl;

const reach = (url, init) => directFetch(url.replace(serverUrl, behind), init);

/** The network between the phone and the test server. */
export const network = {
  /** Every request tried, as `METHOD /path?query`. */
  requests: [],

  count: pattern => network.requests.filter(line => pattern.test(line)).length,

  /** Cuts the link, and with `silently` NetInfo does not notice. */
  goOffline({ silently } = {}) {
    offline = true;
    underWay.forEach(controller => controller.abort());
    if (!silently) phone.reportConnected(false);
  },
  goOnline({ silently } = {}) {
    offline = false;
    if (!silently) phone.reportConnected(true);
  },

  /** Hands the next `times` requests that match to `handle(forward, line)`. */
  intercept(pattern, handle, { times = 1 } = {}) {
    const rule = { pattern, handle, times };
    rules.push(rule);
    return () => (rule.times = 0);
  },

  /** Holds back one reply: `answered` resolves when the server has given it. */
  holdReply(pattern) {
    let release;
    const released = new Promise(resolve => (release = resolve));
    const answered = new Promise(resolve =>
      network.intercept(pattern, async forward => {
        const response = await forward();
        resolve();
        await released;
        return response;
      }),
    );
    return { answered, release };
  },

  /** Puts another server behind the same address, for the phone and the test alike. */
  reroute(url) {
    behind = url;
    underWay.forEach(controller => controller.abort());
  },

  reset() {
    behind = serverUrl;
    offline = false;
    rules = [];
    network.requests = [];
  },
};

export const phoneFetch = async (url, init = {}) => {
  if (url.startsWith(DIRECT)) return reach(url.slice(DIRECT.length), init);
  if (url.startsWith('file://'))
    return new Response(phone.files.get(pathOf(url)));
  const line = `${init.method ?? 'GET'} ${url.replace(serverUrl, '')}`;
  network.requests.push(line);
  // Nothing but the test server is ever called.
  if (offline || !url.startsWith(`${serverUrl}/`) || init.signal?.aborted) {
    throw failure();
  }

  const controller = new AbortController();
  init.signal?.addEventListener('abort', () => controller.abort());
  // Node's fetch may never finish reading a compressed reply that was aborted.
  const headers = { ...init.headers, 'Accept-Encoding': 'identity' };
  const forward = changes =>
    reach(url, {
      ...init,
      headers,
      ...changes,
      signal: controller.signal,
    });
  const rule = rules.find(
    ({ pattern, times }) => times > 0 && pattern.test(line),
  );
  if (rule) rule.times -= 1;
  underWay.add(controller);
  try {
    return await (rule ? rule.handle(forward, line) : forward());
  } finally {
    underWay.delete(controller);
  }
};
