import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ALERT_KINDS } from '../../domain/vocabulary';
import alerts, {
  acknowledgeAll,
  acknowledgeChosen,
  usePendingCount,
} from '../../services/api/alerts';
import {
  askToConfirm,
  Button,
  Chip,
  ChipRow,
  PagedList,
  Row,
  Screen,
  UnderlinedTabs,
  useAction,
  useFormat,
} from '../components';
import { NOTIFICATION_KIND_LOOK } from '../config/looks';
import useSelection from '../tasks/useSelection';
import AlertCard from './AlertCard';

const KindChips = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {ALERT_KINDS.map(kind => (
        <Chip
          key={kind}
          icon={NOTIFICATION_KIND_LOOK[kind].icon}
          label={t(`messages.notificationKind.${kind}`)}
          selected={kind === value}
          onPress={() => onChange(kind === value ? undefined : kind)}
        />
      ))}
    </ChipRow>
  );
};

const AlertsScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const { run, busy } = useAction();
  const [view, setView] = useState('pending');
  const [kind, setKind] = useState();
  const list = alerts.useList({
    kind,
    pending: view === 'pending' || undefined,
  });
  const pendingCount = usePendingCount({ kind });
  const waiting = list.items.filter(alert => !alert.ackAt);
  const selection = useSelection(waiting, `${view} ${kind}`);

  const save = thunk => run(() => dispatch(thunk), t('alerts.acknowledged'));

  const saveChosen = async () => {
    const ids = selection.chosen.map(alert => alert.id);
    if (await save(acknowledgeChosen({ ids }))) selection.end();
  };

  const saveAll = async () => {
    // What arrives while the question is open has not been seen, and stays pending.
    const upTo = list.items[0].createdAt;
    const confirmed = await askToConfirm({
      title: t('alerts.confirmAll.title'),
      message: t('alerts.confirmAll.message', {
        total: format.number(pendingCount),
      }),
      confirmLabel: t('alerts.acknowledge'),
    });
    if (confirmed) await save(acknowledgeAll({ kind, upTo }));
  };

  const canSelect = waiting.length > 0 && !selection.active;
  const empty = kind
    ? {
        icon: 'funnel-outline',
        title: t('alerts.empty.kind'),
        action: {
          title: t('alerts.empty.showAll'),
          variant: 'secondary',
          onPress: () => setKind(undefined),
        },
      }
    : {
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t(`alerts.empty.${view}`),
        hint: t('alerts.empty.hint'),
      };

  return (
    <Screen
      title={t('common.screen.Alerts')}
      scroll={false}
      actions={[
        canSelect && {
          icon: 'checkbox-outline',
          label: t('alerts.select'),
          onPress: () => selection.choose([]),
        },
        canSelect &&
          pendingCount > 0 && {
            icon: 'checkmark-done',
            label: t('alerts.acknowledgeAll'),
            writes: true,
            onPress: saveAll,
          },
      ]}
      tabs={
        <UnderlinedTabs
          value={view}
          onChange={setView}
          tabs={[
            {
              value: 'pending',
              label: t('alerts.pending'),
              count: pendingCount,
            },
            { value: 'all', label: t('common.all') },
          ]}
        />
      }
      toolbar={<KindChips value={kind} onChange={setKind} />}
      footer={
        selection.active && (
          <Row>
            <Button
              variant="secondary"
              title={t('common.cancel')}
              onPress={selection.end}
            />
            <Button
              fill
              writes
              title={t('alerts.acknowledgeChosen', {
                chosen: selection.chosen.length,
              })}
              disabled={selection.chosen.length === 0}
              loading={busy}
              onPress={saveChosen}
            />
          </Row>
        )
      }
    >
      <PagedList
        key={`${view} ${kind}`}
        list={list}
        empty={empty}
        renderItem={alert => <AlertCard alert={alert} selection={selection} />}
      />
    </Screen>
  );
};

export default AlertsScreen;
