import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TASKS_AT_ONCE } from '../../domain/schemas/tasks';
import {
  Button,
  IconButton,
  Row,
  Text,
  useAction,
  useFormat,
} from '../components';
import { space } from '../config/theme';

const SelectionBar = ({ list, total = 0, selection, dispatching }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { run, busy } = useAction();
  const chosen = selection.chosen.length;
  const available = list.hasMore
    ? Math.max(total, list.items.length)
    : list.items.length;
  const most = Math.min(available, MAX_TASKS_AT_ONCE);
  const chooseAll = () =>
    run(async () =>
      selection.choose(
        await list.extend(MAX_TASKS_AT_ONCE - list.items.length),
      ),
    );
  const allKey = most < available ? 'tasks.select.first' : 'tasks.select.all';
  return (
    <>
      <Row gap={0} style={styles.summary}>
        <IconButton
          icon="close"
          label={t('tasks.select.end')}
          onPress={selection.end}
        />
        <Text variant="heading" role="status" style={styles.fill}>
          {t('tasks.select.count', { chosen: format.number(chosen) })}
        </Text>
        {chosen < most ? (
          <Button
            variant="plain"
            title={t(allKey, { total: format.number(most) })}
            loading={busy}
            onPress={chooseAll}
          />
        ) : (
          <Button
            variant="plain"
            title={t('tasks.select.none')}
            onPress={() => selection.choose([])}
          />
        )}
      </Row>
      <Row>
        <Button
          fill
          writes
          icon="person-add-outline"
          title={t('tasks.actions.assign')}
          disabled={chosen === 0}
          loading={dispatching.busy}
          onPress={dispatching.assign}
        />
        <Button
          fill
          writes
          variant="danger"
          title={t('tasks.select.cancel')}
          disabled={chosen === 0}
          onPress={dispatching.cancel}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: -space.sm,
    marginTop: -space.sm,
    marginBottom: -space.xs,
  },
  fill: { flex: 1 },
});

export default SelectionBar;
