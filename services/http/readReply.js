/**
 * Reads a fetch response into `{ok, status, data}`: JSON, or else a blob when it is a `file`.
 * A success of the wrong type, such as a Wi-Fi portal's page, is not `ok`.
 */
export const readReply = async (response, { file = false } = {}) => {
  const { ok, status } = response;
  const contentType = response.headers.get('content-type') ?? '';
  if (status === 204 || (status === 202 && !contentType)) {
    return { ok, status, data: null };
  }
  if (ok && file) {
    const data = await response.blob();
    return { ok: !contentType.includes('text/html'), status, data };
  }
  const text = await response.text();
  return contentType.includes('json')
    ? { ok, status, data: JSON.parse(text) }
    : { ok: false, status };
};
