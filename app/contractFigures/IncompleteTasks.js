import { useTranslation } from 'react-i18next';
import tasks from '../../services/api/tasks';
import {
  ListRow,
  Loaded,
  MenuGroup,
  Section,
  TaskStatusPill,
  useFormat,
  useOpen,
} from '../components';

const SHOWN = 10;

const IncompleteTasks = ({ filters }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const list = tasks.useList({ ...filters, sort: 'dueAt', limit: SHOWN });
  const title = t('contractFigures.incompleteTasks');
  return (
    <Section
      bare
      title={title}
      action={
        list.hasMore && {
          title: t('contractFigures.seeAll'),
          onPress: () => open('TaskList', { title, ...filters }),
        }
      }
    >
      <Loaded query={list} shape="row" compact>
        {items => (
          <MenuGroup>
            {items.length === 0 ? (
              <ListRow
                icon="checkmark-circle-outline"
                tone="success"
                title={t('contractFigures.noneIncomplete')}
              />
            ) : (
              items.map(task => (
                <ListRow
                  key={task.id}
                  title={task.title}
                  subtitle={format.dateTime(task.dueAt)}
                  trailing={<TaskStatusPill status={task.status} />}
                  onPress={() => open('TaskDetail', { id: task.id })}
                />
              ))
            )}
          </MenuGroup>
        )}
      </Loaded>
    </Section>
  );
};

export default IncompleteTasks;
