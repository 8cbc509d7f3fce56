import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../services/connection';
import {
  isWaiting,
  needsAttention,
  useOutbox,
  useOutboxLoaded,
} from '../../services/outbox';
import { PagedList, Screen, Section } from '../components';
import EntryCard from './EntryCard';

const typeOf = row => (row.group ? 'heading' : 'entry');

const inGroups = entries =>
  Object.entries({
    attention: entries.filter(needsAttention),
    waiting: entries.filter(isWaiting),
    sent: entries
      .filter(entry => !isWaiting(entry) && !needsAttention(entry))
      .reverse(),
  }).flatMap(([group, members]) =>
    members.length > 0 ? [{ id: group, group }, ...members] : [],
  );

const OutboxScreen = () => {
  const { t } = useTranslation();
  const { retry } = useConnection();
  const entries = useOutbox();
  const isLoading = !useOutboxLoaded();
  const items = useMemo(() => inGroups(entries), [entries]);

  const heading = group => (
    <Section
      bare
      title={t(`myTasks.outbox.${group}.title`)}
      hint={t(`myTasks.outbox.${group}.hint`)}
      action={
        group === 'waiting' && {
          title: t('myTasks.outbox.sendNow'),
          onPress: () => retry(),
        }
      }
    />
  );

  return (
    <Screen title={t('myTasks.outbox.title')} scroll={false}>
      <PagedList
        list={{ items, isLoading, refetch: retry }}
        getItemType={typeOf}
        renderItem={row =>
          row.group ? heading(row.group) : <EntryCard entry={row} />
        }
        empty={{
          icon: 'cloud-done-outline',
          tone: 'success',
          title: t('myTasks.outbox.empty.title'),
          hint: t('myTasks.outbox.empty.hint'),
        }}
      />
    </Screen>
  );
};

export default OutboxScreen;
