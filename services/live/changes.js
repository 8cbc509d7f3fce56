import { createAction } from '@reduxjs/toolkit';

/** The feed's news. The payload is `[{type, id, record}]`; a null record is gone. */
export const changesReceived = createAction('live/changesReceived');

/** The same, from the reply to a write made on this device. */
export const changesSaved = createAction('live/changesSaved');

/** The feed has a new cursor, so what happened before it must be asked for. */
export const feedStarted = createAction('live/feedStarted');
