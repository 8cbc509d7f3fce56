import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { assignTasks } from '../../services/api/tasks';
import { showToast, useAction } from '../components';
import { toAssigneeFields } from './assignees';
import AssignSheet from './AssignSheet';
import CancelSheet from './CancelSheet';
import ResultSheet from './ResultSheet';

/**
 * Assigning and cancelling, for one task or many. Draw `sheets`; `onDone` follows
 * the server's answer. Unless every task changed, the result for each is shown.
 */
const useDispatching = (tasks, onDone) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy } = useAction();
  const [asking, setAsking] = useState(null);
  const [report, setReport] = useState(null);
  const ids = tasks.map(task => task.id);
  const close = () => setAsking(null);

  const finish = (action, results, name) => {
    close();
    if (results.every(({ outcome }) => outcome === 'changed'))
      showToast(t(`tasks.${action}.done`, { count: results.length, name }));
    else setReport({ action, results });
    onDone?.();
  };

  const assignTo = assignee =>
    run(async () => {
      const body = { ids, ...toAssigneeFields(assignee) };
      finish('assign', await dispatch(assignTasks(body)), assignee.name);
    });

  return {
    busy,
    assign: () => setAsking('assign'),
    cancel: () => setAsking('cancel'),
    sheets: (
      <>
        {asking === 'assign' && (
          <AssignSheet tasks={tasks} onClose={close} onPick={assignTo} />
        )}
        {asking === 'cancel' && (
          <CancelSheet
            ids={ids}
            onClose={close}
            onDone={results => finish('cancel', results)}
          />
        )}
        {report && <ResultSheet {...report} onClose={() => setReport(null)} />}
      </>
    ),
  };
};

export default useDispatching;
