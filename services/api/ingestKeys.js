import { recordSaved } from '../cache/writeRecord';
import { send } from '../http/send';
import { defineResource } from './defineResource';

const resource = defineResource({ type: 'ingest_key', path: '/ingest-keys' });

/** Thunk: gives the record with its `key`, which is kept out of the cache. */
const create = body => async dispatch => {
  const { key, ...record } = await dispatch(
    send({ url: resource.path, method: 'POST', body }),
  );
  dispatch(recordSaved(resource.type, record));
  return { ...record, key };
};

const ingestKeys = { ...resource, create };

export default ingestKeys;
