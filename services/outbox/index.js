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
