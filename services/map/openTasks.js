import { isOpen } from '../../domain/taskMoves';
import { defineResource } from '../api/defineResource';
import { changesReceived, changesSaved } from '../live/changes';
import { onAction } from '../live/onAction';
import { whileSignedIn } from '../registry';

/**
 * Every open task. There may be thousands, so unlike a filtered list it loads once,
 * and tasks join and leave it as the feed reports them.
 */
const openTasks = defineResource({
  type: 'open_task',
  path: '/tasks',
  scope: { status: 'open' },
});

whileSignedIn(({ dispatch }) =>
  dispatch(
    onAction([changesReceived, changesSaved], ({ payload }) => {
      const changes = payload
        .filter(({ type }) => type === 'task')
        .map(({ id, record }) => ({
          type: openTasks.type,
          id,
          record: record && isOpen(record.status) ? record : null,
        }));
      if (changes.length > 0) dispatch(changesSaved(changes));
    }),
  ),
);

export default openTasks;
