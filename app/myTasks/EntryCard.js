import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  discardEntry,
  markSeen,
  needsAttention,
  sendAgain,
} from '../../services/outbox';
import {
  askToConfirm,
  Button,
  Card,
  Column,
  ListRow,
  Notice,
  Pill,
  Row,
  Text,
  useAction,
  useFormat,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import { ENTRY_STATE_LOOK, lookOf, nameAction } from './entryLooks';

const Refusal = ({ entry }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run } = useAction();
  const { code, message } = entry.error;

  const discard = async () => {
    const sure = await askToConfirm({
      title: t('myTasks.outbox.discardQuestion'),
      message: t('myTasks.outbox.discardMessage'),
      confirmLabel: t('myTasks.outbox.discard'),
      danger: true,
    });
    if (sure) await run(() => dispatch(discardEntry(entry)));
  };

  return (
    <>
      <Notice
        tone="danger"
        message={code === 'not_found' ? t('myTasks.gone.title') : message}
      />
      <Row>
        <Button
          fill
          variant="secondary"
          title={t('myTasks.outbox.sendAgain')}
          onPress={() => run(() => dispatch(sendAgain(entry)))}
        />
        <Button
          fill
          variant="danger"
          title={t('myTasks.outbox.discard')}
          onPress={discard}
        />
      </Row>
    </>
  );
};

const Conflict = ({ entry }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run } = useAction();
  return (
    <Notice
      tone="warning"
      icon="information-circle-outline"
      message={t(`myTasks.outbox.why.${entry.state}`)}
      action={{
        title: t('myTasks.outbox.seen'),
        onPress: () => run(() => dispatch(markSeen(entry.taskId))),
      }}
    />
  );
};

const EntryCard = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { kind, body, state, taskId, title } = entry;
  const Explanation = state === 'refused' ? Refusal : Conflict;
  return (
    <Card flush>
      <ListRow
        {...lookOf(kind, body.toStatus)}
        title={nameAction(t, kind, body)}
        subtitle={[title, format.dateTime(body.at)].filter(Boolean).join('\n')}
        trailing={
          <Pill
            {...ENTRY_STATE_LOOK[state]}
            label={t(`myTasks.state.${state}`)}
          />
        }
        onPress={taskId && (() => open('TaskDetail', { id: taskId }))}
      />
      {Boolean(body.note || needsAttention(entry)) && (
        <Column gap={space.sm} style={styles.details}>
          {Boolean(body.note) && <Text selectable>{body.note}</Text>}
          {needsAttention(entry) && <Explanation entry={entry} />}
        </Column>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});

export default EntryCard;
