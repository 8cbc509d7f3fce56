import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import containers from '../../services/api/containers';
import { discards } from '../../services/api/telemetry';
import vehicles from '../../services/api/vehicles';
import {
  askToConfirm,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  PagedList,
  PickerSheet,
  Row,
  Text,
  useAction,
  useFormat,
} from '../components';
import { nameOf } from '../components/pickers/ChosenLabel';
import { space } from '../config/theme';
import { KIND_ICONS } from './senders';

// Where an unknown device can be registered.
const HOMES = {
  unknown_sensor: { resource: containers, field: 'sensorId' },
  unknown_tracker: { resource: vehicles, field: 'trackerId' },
};

const DiscardCard = ({ discard, onLink, onClear }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, deviceId, reason, source, count, lastAt } = discard;
  const name = deviceId ?? t('devices.discards.noDevice');
  return (
    <Card>
      <Row gap={space.md}>
        <IconTile icon={KIND_ICONS[kind]} tone="warning" size={40} />
        <Column fill gap={0}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {t(
              `devices.senders.${source === 'api' ? `${kind}Api` : source}.name`,
            )}
          </Text>
        </Column>
        <IconButton
          writes
          icon="close"
          color="muted"
          label={t('devices.discards.clear', { name })}
          onPress={onClear}
        />
      </Row>
      <Column gap={space.xs}>
        <Text>{t(`devices.reasons.${reason}`)}</Text>
        <Text variant="caption" color="muted">
          {t('devices.discards.heard', {
            count,
            time: format.dateTime(lastAt),
          })}
        </Text>
      </Column>
      {HOMES[reason] && (
        <Button
          writes
          variant="secondary"
          icon="link-outline"
          title={t(`devices.link.${kind}`)}
          onPress={onLink}
        />
      )}
    </Card>
  );
};

const DiscardList = ({ list }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run } = useAction();
  const [linking, setLinking] = useState(null);
  const { resource, field } = HOMES[linking?.reason] ?? {};

  const link = async (id, record) => {
    const names = {
      name: nameOf(record),
      old: record[field],
      device: linking.deviceId,
    };
    const sure =
      !names.old ||
      (await askToConfirm({
        title: t('devices.link.replaceQuestion', names),
        message: t('devices.link.replaceWarning', names),
        confirmLabel: t('devices.link.replace'),
      }));
    if (!sure) return;
    await run(
      async () => {
        await dispatch(resource.update(id, { [field]: linking.deviceId }));
        await list.refetch();
      },
      t('devices.link.done', names),
    );
  };

  return (
    <>
      <PagedList
        list={list}
        renderItem={discard => (
          <DiscardCard
            discard={discard}
            onLink={() => setLinking(discard)}
            onClear={() => run(() => dispatch(discards.remove(discard.id)))}
          />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('devices.discards.empty'),
          hint: t('devices.discards.emptyHint'),
        }}
      />
      {linking && (
        <PickerSheet
          title={t(`devices.link.${linking.kind}`)}
          resource={resource}
          rowOf={record => ({
            subtitle: record[field] ?? t('devices.link.noDevice'),
          })}
          emptyHint={t(`devices.link.${linking.kind}Empty`)}
          onChange={link}
          onClose={() => setLinking(null)}
        />
      )}
    </>
  );
};

export default DiscardList;
