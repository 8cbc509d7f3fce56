/**
 * Reads a fetch response as `json`, `text`, `html` or `blob` into `{ok, status, data}`.
 * A success of the wrong type, such as a Wi-Fi portal's page, is not `ok`.
 */
export const readReply = async (response, responseType) => {
  const { ok, status } = response;
  const contentType = response.headers.get('content-type') ?? '';
  if (status === 204 || (status === 202 && !contentType)) {
    return { ok, status, data: null };
  }
  if (!ok || responseType === 'json') {
    const text = await response.text();
    return contentType.includes('json')
      ? { ok, status, data: JSON.parse(text) }
      : { ok: false, status };
  }
  return {
    ok: contentType.includes('text/html') === (responseType === 'html'),
    status,
    data: await (responseType === 'blob' ? response.blob() : response.text()),
  };
};
