import { useTranslation } from 'react-i18next';
import { isOpen } from '../../domain/taskMoves';
import { Button, IconButton, Row, useOpen } from '../components';
import useDispatching from './useDispatching';

/** What staff can do with one task, as a row for a screen's footer. */
const SupervisorActions = ({ task }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const { assign, cancel, busy, sheets } = useDispatching([task]);
  return (
    <>
      {isOpen(task.status) ? (
        <Row>
          <Button
            fill
            writes
            icon="swap-horizontal"
            title={t(
              task.status === 'new'
                ? 'tasks.actions.assign'
                : 'tasks.actions.reassign',
            )}
            loading={busy}
            onPress={assign}
          />
          <Button
            writes
            variant="danger"
            title={t('tasks.actions.cancel')}
            onPress={cancel}
          />
          <IconButton
            writes
            icon="create-outline"
            color="brand"
            label={t('common.edit')}
            onPress={() => open('TaskForm', { id: task.id })}
          />
        </Row>
      ) : (
        <Button
          writes
          variant="secondary"
          icon="refresh"
          title={t('tasks.actions.redo')}
          onPress={() => open('TaskForm', { redoOfId: task.id })}
        />
      )}
      {sheets}
    </>
  );
};

export default SupervisorActions;
