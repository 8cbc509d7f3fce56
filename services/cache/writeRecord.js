import { send } from '../http/send';
import { changesSaved } from '../live/changes';
import { refetchDerived } from './refetch';

/** Thunk: puts a record that the server has just returned into every cached entry. */
export const recordSaved = (type, record) => dispatch => {
  dispatch(changesSaved([{ type, id: record.id, record }]));
  dispatch(refetchDerived(type));
};

/** Thunk: sends a write whose reply is the record, or that deletes `removedId`. */
export const writeRecord =
  (type, request, removedId) =>
  async (dispatch, getState, { journal }) => {
    const key = {};
    journal.open(key, type);
    try {
      const record = await dispatch(send(request));
      const id = record?.id ?? removedId;
      // What the feed said meanwhile may be newer than this reply, and if it is
      // older the feed will follow it up.
      if (!journal.close(key).has(id) || record?.version) {
        // An invitation link is for the caller alone, and is never cached.
        const { inviteUrl, inviteMailed, mailConfigured, ...fields } =
          record ?? {};
        dispatch(changesSaved([{ type, id, record: record && fields }]));
      }
      dispatch(refetchDerived(type));
      return record;
    } finally {
      journal.close(key);
    }
  };
