import { whileSignedIn } from '../registry';
import { startOutbox } from './startOutbox';

export {
  attachPhotos,
  detachPhoto,
  takeInterruptedTask,
  typeNote,
} from './drafts';
export * from './hooks';
export { isWaiting, needsAttention } from './outboxSlice';
export { moveTask, sendDraft, tickStop } from './taskActions';
export { discardEntry, markSeen, sendAgain } from './upkeep';

whileSignedIn(startOutbox);
