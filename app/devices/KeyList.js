import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ingestKeys from '../../services/api/ingestKeys';
import {
  askToConfirm,
  Button,
  Card,
  ListRow,
  PagedList,
  useAction,
  useFormat,
} from '../components';
import { KIND_ICONS } from './senders';

const KeyCard = ({ ingestKey: { id, name, kind, deviceId, lastUsedAt } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { run, busy } = useAction();

  const revoke = async () => {
    const sure = await askToConfirm({
      title: t('devices.keys.revokeQuestion', { name }),
      message: t('devices.keys.revokeWarning'),
      confirmLabel: t('devices.keys.revoke'),
      danger: true,
    });
    if (sure)
      await run(
        () => dispatch(ingestKeys.remove(id)),
        t('devices.keys.revoked'),
      );
  };

  const scope = format.line(t(`devices.kinds.${kind}`), deviceId);
  const use = lastUsedAt
    ? t('devices.keys.lastUsed', { time: format.dateTime(lastUsedAt) })
    : t('devices.keys.neverUsed');
  return (
    <Card flush>
      <ListRow
        icon={KIND_ICONS[kind]}
        tone={lastUsedAt ? 'brand' : 'neutral'}
        title={name}
        subtitle={`${scope}\n${use}`}
        trailing={
          <Button
            writes
            variant="danger"
            title={t('devices.keys.revoke')}
            label={t('devices.keys.revokeNamed', { name })}
            disabled={busy}
            onPress={revoke}
          />
        }
      />
    </Card>
  );
};

const KeyList = ({ list, onAdd }) => {
  const { t } = useTranslation();
  return (
    <PagedList
      list={list}
      renderItem={ingestKey => <KeyCard ingestKey={ingestKey} />}
      empty={{
        icon: 'key-outline',
        tone: 'brand',
        title: t('devices.keys.empty'),
        hint: t('devices.keys.emptyHint'),
        action: {
          title: t('devices.keys.addFirst'),
          icon: 'add',
          writes: true,
          onPress: onAdd,
        },
      }}
    />
  );
};

export default KeyList;
