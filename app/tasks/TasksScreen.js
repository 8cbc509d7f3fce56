import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskCounts } from '../../services/api/tasks';
import {
  SearchField,
  UnderlinedTabs,
  useFormat,
  useNow,
  useOpen,
} from '../components';
import { dueFilters } from './DueFilter';
import HandoverSheet from './HandoverSheet';
import TaskBoard from './TaskBoard';
import TaskFilters from './TaskFilters';
import { countOf, filtersOf, sortFor, VIEWS } from './views';

/** The tab and its filters are the route's params, so each view has an address. */
const TasksScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const today = useFormat().today(useNow());
  const [q, setQ] = useState('');
  const [handingOver, setHandingOver] = useState(false);
  const { view: asked, ...chosen } = route.params ?? {};
  const view = VIEWS.includes(asked) ? asked : 'open';
  const { due, ...plain } = chosen;
  const narrowing = { ...plain, ...dueFilters(due, today), q };
  const counts = useTaskCounts(narrowing);

  const filtered = Object.values(chosen).some(Boolean);
  const show = next => navigation.setParams({ view: next });
  const clear = () => navigation.replaceParams({ view });
  const add = () =>
    open('TaskForm', { zoneId: chosen.zoneId, contractId: chosen.contractId });
  const labelOf = name => t(`tasks.view.${name}`);

  const emptyState = () => {
    if (!filtered && !q) {
      return counts?.total === 0
        ? {
            icon: 'clipboard-outline',
            tone: 'brand',
            title: t('tasks.empty.first'),
            hint: t('tasks.empty.firstHint'),
          }
        : {
            icon: 'checkmark-done-outline',
            tone: 'success',
            title: t(`tasks.empty.${view}`),
            hint: t('tasks.empty.viewHint'),
          };
    }
    const elsewhere = VIEWS.find(
      other => other !== view && countOf(other, counts) > 0,
    );
    const action = elsewhere
      ? {
          title: t('tasks.empty.lookIn', { tab: labelOf(elsewhere) }),
          onPress: () => show(elsewhere),
        }
      : filtered && { title: t('tasks.filter.clearAll'), onPress: clear };
    return {
      icon: 'search-outline',
      hint: t('common.noResultsHint'),
      action: action && { variant: 'secondary', ...action },
    };
  };

  return (
    <TaskBoard
      title={t('common.screen.Tasks')}
      actions={[
        {
          icon: 'swap-horizontal',
          label: t('tasks.handover.title'),
          writes: true,
          onPress: () => setHandingOver(true),
        },
      ]}
      tabs={
        <UnderlinedTabs
          value={view}
          onChange={show}
          tabs={VIEWS.map(value => ({
            value,
            label: labelOf(value),
            count: countOf(value, counts),
          }))}
        />
      }
      toolbar={
        <>
          <SearchField placeholder={t('tasks.search')} onSearch={setQ} />
          <TaskFilters
            values={chosen}
            onChange={navigation.setParams}
            onClear={filtered ? clear : undefined}
          />
        </>
      }
      filters={{
        ...narrowing,
        ...filtersOf(view),
        sort: sortFor(filtersOf(view)),
      }}
      total={countOf(view, counts)}
      empty={emptyState()}
      onAdd={add}
    >
      {handingOver && (
        <HandoverSheet
          fromId={chosen.assigneeId}
          onClose={() => setHandingOver(false)}
        />
      )}
    </TaskBoard>
  );
};

export default TasksScreen;
