import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaskCounts } from '../../services/api/tasks';
import { SearchField, useFormat } from '../components';
import { space } from '../config/theme';
import TaskBoard from './TaskBoard';
import { sortFor } from './views';

/** The tasks behind a figure. Its params are a `title` and any filters of `GET /tasks`. */
const TaskListScreen = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, ...given } = route.params ?? {};
  const [q, setQ] = useState(given.q ?? '');
  const filters = { sort: sortFor(given), ...given, q };
  const count = useTaskCounts(filters)?.total;
  return (
    <TaskBoard
      title={title ?? t('common.screen.Tasks')}
      subtitle={
        count !== undefined &&
        t('tasks.count', { count, shown: format.number(count) })
      }
      toolbar={
        <View style={styles.search}>
          <SearchField
            initialText={q}
            placeholder={t('tasks.search')}
            onSearch={setQ}
          />
        </View>
      }
      filters={filters}
      total={count}
      empty={
        q
          ? { icon: 'search-outline', hint: t('common.noResultsHint') }
          : {
              icon: 'clipboard-outline',
              title: t('tasks.empty.none'),
              hint: t('tasks.empty.noneHint'),
            }
      }
    />
  );
};

const styles = StyleSheet.create({ search: { paddingBottom: space.xs } });

export default TaskListScreen;
