import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { nearestWorker } from '../../../domain/whereabouts';
import { zoneAt } from '../../../domain/zoneShapes';
import { Button, Column, Text, useFormat, useOpen } from '../../components';
import { space } from '../../config/theme';
import RecordRow from '../RecordRow';

const MAX_ROWS = 5;

/** Opens the task form for a place, with the nearest worker on shift filled in. */
export const CreateTaskHere = ({ city, place, params }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const nearest = place && nearestWorker(city.records.worker, place, city.now);
  const create = () =>
    open('TaskForm', {
      ...(place && { zoneId: zoneAt(city.records.zone, place)?.id }),
      ...(nearest && { assigneeUserId: nearest.worker.id }),
      ...params,
    });
  return (
    <>
      {nearest && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {t('map.nearest', {
            name: nearest.worker.name,
            distance: format.distance(nearest.metres),
          })}
        </Text>
      )}
      <Button writes icon="add" title={t('map.createTask')} onPress={create} />
    </>
  );
};

export const Subheading = props => (
  <Text
    variant="label"
    weight="bold"
    role="heading"
    aria-level={3}
    {...props}
  />
);

/** The first few of some records under a heading; nothing when there are none. */
export const Related = ({ kind, records, city, onPress, onMore }) => {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return (
    <Column gap={0}>
      <Subheading>{`${t(`map.kind.${kind}`)} (${records.length})`}</Subheading>
      {records.slice(0, MAX_ROWS).map(record => (
        <RecordRow
          key={record.id}
          kind={kind}
          record={record}
          city={city}
          onPress={() => onPress(record)}
          style={styles.row}
        />
      ))}
      {records.length > MAX_ROWS && (
        <Button variant="plain" title={t('map.seeAll')} onPress={onMore} />
      )}
    </Column>
  );
};

/** The open tasks that match `filter`, which has one field; `more` lists them all. */
export const OpenTasks = ({ city, filter, more = filter }) => {
  const open = useOpen();
  const [[field, value]] = Object.entries(filter);
  return (
    <Related
      kind="task"
      city={city}
      records={city.records.task.filter(task => task[field] === value)}
      onPress={({ id }) => open('TaskDetail', { id })}
      onMore={() => open('TaskList', { ...more, status: 'open' })}
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: space.xs },
});
