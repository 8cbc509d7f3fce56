import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button, ListRow, Notice, Sheet, useFormat } from '../components';
import { space } from '../config/theme';

const LOOKS = {
  closed: { icon: 'close-circle-outline', tone: 'warning' },
  not_found: { icon: 'help-circle-outline', tone: 'warning' },
  unchanged: { icon: 'remove-circle-outline', tone: 'neutral' },
  changed: { icon: 'checkmark-circle-outline', tone: 'success' },
};
const ORDER = Object.keys(LOOKS);

/** What became of each task of a bulk `action`, with the exceptions on top. */
const ResultSheet = ({ action, results, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const changed = results.filter(({ outcome }) => outcome === 'changed').length;
  const rows = [...results].sort(
    (a, b) => ORDER.indexOf(a.outcome) - ORDER.indexOf(b.outcome),
  );
  const wordsOf = ({ outcome, task }) => {
    if (outcome === 'changed')
      return t(`tasks.result.${action}`, { name: task.assigneeName });
    if (outcome === 'closed') return t(`tasks.result.already.${task.status}`);
    return t(`tasks.result.${outcome}`, { name: task?.assigneeName });
  };
  return (
    <Sheet
      tall
      title={t('tasks.result.title')}
      onClose={onClose}
      footer={<Button title={t('common.ok')} onPress={onClose} />}
    >
      <Notice
        tone="warning"
        message={t('tasks.result.summary', { changed, total: results.length })}
        style={styles.summary}
      />
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <ListRow
            title={item.task?.title ?? item.id}
            subtitle={format.line(item.task?.reference, wordsOf(item))}
            {...LOOKS[item.outcome]}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  summary: { marginHorizontal: space.gutter, marginBottom: space.sm },
});

export default ResultSheet;
