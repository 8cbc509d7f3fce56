import { useTranslation } from 'react-i18next';
import { tasksBehind } from '../../domain/workforceTasks';
import { useFormat, useOpen } from '../components';

/** `openTasks(set, extra?)` lists the tasks behind a figure of `scope`, which is `name`'s. */
const useOpenTasks = (scope, name) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (set, extra) =>
    open('TaskList', {
      title: [
        t(`workforce.set.${set}`),
        name ?? format.range(scope.from, scope.to),
      ].join(' · '),
      ...tasksBehind(set, { ...scope, ...extra }),
    });
};

export default useOpenTasks;
