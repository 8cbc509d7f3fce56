/** Calls the demo's own server as `call(method, path, body, contentType)`. */
export const apiAt =
  (url, token) => async (method, path, body, contentType) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': contentType ?? 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: contentType ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return text && JSON.parse(text);
  };

export const signIn = async (url, email, password) =>
  apiAt(
    url,
    (await apiAt(url)('POST', '/auth/login', { email, password })).accessToken,
  );
