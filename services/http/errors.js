import connection from '../../domain/messages/connection';
import general from '../../domain/messages/general';
import photos from '../../domain/messages/photos';

/** An error in the server's shape, for a fault that the app finds by itself. */
export const localError = (code, locale, { status = 0, field } = {}) => {
  const message =
    connection[locale].error[code] ??
    photos[locale].error[code] ??
    general[locale].error[code];
  return { status, code, message, fields: field ? { [field]: message } : {} };
};

/** The error for a reply that is not a success. `data` is its JSON, if it had any. */
export const replyError = ({ status, data }, locale) => {
  if (status >= 400 && typeof data?.code === 'string') {
    const known = general[locale].error;
    const { code, message = known[code] ?? known.internal, fields } = data;
    return { ...data, status, message, fields: fields ?? {} };
  }
  if (status === 413) return localError('too_large', locale, { status });
  // A proxy or a Wi-Fi portal spoke, and our server did not.
  return localError('network', locale);
};
