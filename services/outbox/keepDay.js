import { holdMyTasks, selectMyTasks } from '../api/myTasks';
import { selectOutbox } from './outboxSlice';
import { resendLost } from './resendLost';
import { sendDraft } from './taskActions';

/** A task that leaves the list can no longer be opened, so its draft goes to its timeline. */
const sendStrandedDrafts = ({ dispatch, getState, subscribe }) => {
  let held = selectMyTasks(getState());
  return subscribe(() => {
    const before = held;
    held = selectMyTasks(getState());
    if (!before || !held || held === before) return;
    const { drafts } = selectOutbox(getState());
    before
      .filter(task => drafts[task.id] && !held.some(({ id }) => id === task.id))
      .forEach(task => dispatch(sendDraft(task)).catch(() => {}));
  });
};

/** Keeps a worker's day on the phone whichever screen is open. Gives a stop function. */
export const keepDay = store => {
  const stops = [
    store.dispatch(holdMyTasks()).unsubscribe,
    store.dispatch(resendLost()),
    sendStrandedDrafts(store),
  ];
  return () => stops.forEach(stop => stop());
};
