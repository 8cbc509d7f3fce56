import { send } from '../http/send';
import { defineResource } from './defineResource';

const zones = defineResource({ type: 'zone', path: '/zones' });

/** Thunk: gives `{assigned, teams: [{id, name, assigned}]}`. */
export const distributeTasks = zoneId =>
  send({ url: `/zones/${zoneId}/distribute`, method: 'POST', body: {} });

export default zones;
