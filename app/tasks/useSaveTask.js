import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useDispatch } from 'react-redux';
import tasks from '../../services/api/tasks';
import { editedFields } from '../records/edits';

const ASSIGNEE = ['assigneeUserId', 'assigneeTeamId'];

const differences = (body, task) => {
  const fields = Object.keys(editedFields(body, task));
  const reassigned = fields.some(field => ASSIGNEE.includes(field));
  return Object.fromEntries(
    [...fields, ...(reassigned ? ASSIGNEE : [])].map(field => [
      field,
      body[field],
    ]),
  );
};

/**
 * Gives `save(body)` for a form that edits `task`, or makes one. An edit sends only what
 * was changed since the form opened, so it undoes nobody else's. A new task keeps one id
 * across retries: after a lost reply the server has it already, and gets any later changes.
 */
const useSaveTask = task => {
  const dispatch = useDispatch();
  const [opened] = useState(task);
  const [id] = useState(() => task?.id ?? uuid.v4());
  return async body => {
    const stored = opened ?? (await dispatch(tasks.create({ ...body, id })));
    const changes = differences(body, stored);
    if (Object.keys(changes).length > 0)
      await dispatch(tasks.update(id, changes));
  };
};

export default useSaveTask;
