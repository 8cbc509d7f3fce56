import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSteadyTasks } from '../../services/api/steadyTasks';
import { AddButton, Button, PagedList, Screen } from '../components';
import { radius, space } from '../config/theme';
import { STAFF } from '../navigation/roles';
import { useRole } from '../navigation/useOpen';
import SelectionBar from './SelectionBar';
import TaskCard from './TaskCard';
import useDispatching from './useDispatching';
import useSelection from './useSelection';

const TOP_SLACK = 40;

/**
 * A screen of the tasks that match `filters`, `total` in number. It is live at the top,
 * and stands still while scrolled or while staff select.
 */
const TaskBoard = ({
  filters,
  total,
  empty,
  header,
  onAdd,
  children,
  ...screen
}) => {
  const { t } = useTranslation();
  const isStaff = STAFF.includes(useRole());
  const listKey = JSON.stringify(filters);
  const list = useSteadyTasks(filters);
  const selection = useSelection(list.items, listKey);
  const dispatching = useDispatching(selection.chosen, selection.end);
  const rows = useRef();
  const [scrolledIn, setScrolledIn] = useState(null);

  if (scrolledIn && scrolledIn !== listKey) setScrolledIn(null);

  const steady = scrolledIn === listKey || selection.active;
  const { hold, release } = list;
  useEffect(() => {
    if (steady) hold();
  });
  useEffect(() => {
    if (!steady) release();
  }, [steady, release]);

  const showArrivals = () => {
    rows.current.scrollToOffset({ offset: 0, animated: false });
    setScrolledIn(null);
    release();
  };
  const canSelect = isStaff && list.items.length > 0 && !selection.active;

  return (
    <Screen
      scroll={false}
      footer={
        selection.active && (
          <SelectionBar
            list={list}
            total={total}
            selection={selection}
            dispatching={dispatching}
          />
        )
      }
      floating={
        !selection.active && (
          <>
            {list.arrivals > 0 && (
              <Button
                icon="arrow-up"
                title={t('tasks.arrivals', { count: list.arrivals })}
                onPress={showArrivals}
                style={styles.arrivals}
              />
            )}
            {onAdd && <AddButton label={t('tasks.add')} onPress={onAdd} />}
          </>
        )
      }
      {...screen}
      actions={[
        ...(screen.actions ?? []),
        canSelect && {
          icon: 'checkbox-outline',
          label: t('tasks.select.start'),
          onPress: () => selection.choose([]),
        },
      ]}
    >
      <PagedList
        key={listKey}
        ref={rows}
        testID="task-list"
        shape="card"
        list={list}
        empty={empty}
        header={header}
        onScroll={({ nativeEvent }) =>
          setScrolledIn(
            nativeEvent.contentOffset.y > TOP_SLACK ? listKey : null,
          )
        }
        renderItem={task => (
          <TaskCard
            task={task}
            selected={selection.has(task)}
            onPress={selection.active ? selection.toggle : undefined}
            onLongPress={isStaff ? selection.toggle : undefined}
          />
        )}
      />
      {dispatching.sheets}
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  arrivals: {
    minHeight: 44,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
});

export default TaskBoard;
