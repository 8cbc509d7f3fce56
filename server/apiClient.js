import assert from 'node:assert/strict';

/**
 * An HTTP client for the demo and the tests. `request` gives `{status, body, headers}`;
 * `get`, `post`, `patch` and `delete` assert success and give the body; `list` gives
 * the items of every page.
 */
export const apiClient = (url, token) => {
  const request = async (method, path, body, headers = {}) => {
    const asIs =
      body === undefined || headers['content-type'] || body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: asIs ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!asIs && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      response.headers.get('content-type')?.startsWith('application/json') &&
      bytes.length > 0;
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes) : bytes.toString(),
    };
  };
  const succeed = method => async (path, body, headers) => {
    const reply = await request(method, path, body, headers);
    assert.ok(
      reply.status < 300,
      `${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`,
    );
    return reply.body;
  };
  const get = succeed('GET');
  const list = async (path, query = '', limit = 1000) => {
    const items = [];
    let cursor = '';
    do {
      const page = await get(
        `${path}?${query}&limit=${limit}&cursor=${cursor}`,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  };
  return {
    token,
    request,
    get,
    list,
    post: succeed('POST'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
};

export const signIn = async (url, email, password) => {
  const { accessToken, refreshToken, user } = await apiClient(url).post(
    '/auth/login',
    { email, password },
  );
  return {
    ...apiClient(url, accessToken),
    user,
    email,
    password,
    refreshToken,
  };
};
