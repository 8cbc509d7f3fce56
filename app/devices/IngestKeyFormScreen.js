import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { INGEST_KINDS, ingestKeyInput } from '../../domain/schemas/telemetry';
import ingestKeys from '../../services/api/ingestKeys';
import {
  askToConfirm,
  Button,
  ChoiceField,
  FormFooter,
  Notice,
  Screen,
  Section,
  TextField,
  useRecordForm,
  useStepBack,
} from '../components';
import CopyableText from './CopyableText';
import { KIND_ICONS } from './senders';
import SenderSetup from './SenderSetup';

const NewKey = ({ created, onDone }) => {
  const { t } = useTranslation();
  useStepBack(true, async leave => {
    const copied = await askToConfirm({
      title: t('devices.keys.onceTitle'),
      message: t('devices.keys.onceMessage'),
      confirmLabel: t('devices.keys.done'),
    });
    if (copied) leave();
  });
  return (
    <Screen
      title={created.name}
      footer={<Button title={t('devices.keys.done')} onPress={onDone} />}
    >
      <Notice
        tone="warning"
        title={t('devices.keys.onceTitle')}
        message={t('devices.keys.onceMessage')}
      />
      <Section>
        <CopyableText label={t('devices.keys.key')} value={created.key} />
      </Section>
      <SenderSetup
        kind={created.kind}
        secret={created.key}
        title={t('devices.chooseSender')}
      />
    </Screen>
  );
};

const IngestKeyFormScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [created, setCreated] = useState(null);
  const form = useRecordForm({
    schema: ingestKeyInput,
    defaults: { name: '', kind: 'readings', deviceId: '' },
    onSubmit: async body => setCreated(await dispatch(ingestKeys.create(body))),
  });
  const { control } = form;

  if (created)
    return (
      <NewKey created={created} onDone={() => navigation.popTo('Devices')} />
    );
  return (
    <Screen
      title={t('devices.keys.add')}
      footer={<FormFooter form={form} title={t('devices.keys.create')} />}
    >
      <Section>
        <TextField
          control={control}
          name="name"
          label={t('devices.keys.name')}
          hint={t('devices.keys.nameHint')}
        />
        <ChoiceField
          control={control}
          name="kind"
          label={t('devices.keys.kind')}
          options={INGEST_KINDS.map(value => ({
            value,
            icon: KIND_ICONS[value],
            label: t(`devices.kinds.${value}`),
          }))}
        />
        <TextField
          optional
          control={control}
          name="deviceId"
          label={t('devices.keys.device')}
          hint={t('devices.keys.deviceHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
    </Screen>
  );
};

export default IngestKeyFormScreen;
