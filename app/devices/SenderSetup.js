import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/session';
import {
  Card,
  Chip,
  ChipRow,
  Column,
  Input,
  Row,
  Section,
  Text,
} from '../components';
import Field from '../components/forms/Field';
import { SIGNED_KEYPAD } from '../components/forms/textFields';
import { space } from '../config/theme';
import CopyableText from './CopyableText';
import { addressOf, fillParams, SENDERS } from './senders';

const KEY_PLACEHOLDER = 'YOUR_KEY';

const FillFields = ({ typed, onChange, invalid }) => {
  const { t } = useTranslation();
  const field = (name, frame, input) => (
    <Field label={t(`devices.fill.${name}`)} {...frame}>
      <Input
        label={t(`devices.fill.${name}`)}
        value={typed[name]}
        onChangeText={text => onChange({ ...typed, [name]: text })}
        {...input}
      />
    </Field>
  );
  const raw = { keyboardType: SIGNED_KEYPAD, invalid };
  return (
    <>
      {field(
        'field',
        { optional: true, hint: t('devices.fill.fieldHint') },
        { placeholder: 'fillPct', autoCapitalize: 'none', autoCorrect: false },
      )}
      <Field
        hint={t('devices.fill.scaleHint')}
        error={invalid && { message: t('devices.fill.badScale') }}
      >
        <Row gap={space.md} align="flex-end">
          {field('empty', { fill: true }, raw)}
          {field('full', { fill: true }, raw)}
        </Row>
      </Field>
    </>
  );
};

const ApiCall = ({ url, secret, example }) => {
  const { t } = useTranslation();
  const [at] = useState(() => new Date().toISOString());
  return (
    <>
      <CopyableText label={t('devices.address')} value={url} />
      <CopyableText
        label={t('devices.header')}
        value={`Authorization: Bearer ${secret}`}
      />
      <CopyableText
        label={t('devices.body')}
        value={JSON.stringify({ ...example, at }, null, 2)}
      />
    </>
  );
};

/** What to paste into each sender of one `kind`. Without `secret`, a placeholder marks the key's place. */
const SenderSetup = ({ kind, secret = KEY_PLACEHOLDER, title }) => {
  const { t } = useTranslation();
  const { serverUrl } = useSession();
  const senders = SENDERS.filter(each => each.kind === kind);
  const [sender, setSender] = useState(senders[0]);
  const [typed, setTyped] = useState({ field: '', empty: '', full: '' });
  const params = sender.scaled ? fillParams(typed) : {};

  return (
    <Section bare title={title}>
      <Column gap={space.xs}>
        <ChipRow wrap role="radiogroup" aria-label={title}>
          {senders.map(each => (
            <Chip
              key={each.name}
              role="radio"
              label={t(`devices.senders.${each.name}.name`)}
              selected={each === sender}
              onPress={() => setSender(each)}
            />
          ))}
        </ChipRow>
        <Card>
          <Text color="muted">{t(`devices.senders.${sender.name}.steps`)}</Text>
          {sender.scaled && (
            <FillFields typed={typed} onChange={setTyped} invalid={!params} />
          )}
          {sender.example ? (
            <ApiCall
              url={addressOf(serverUrl, sender.path)}
              secret={secret}
              example={sender.example}
            />
          ) : (
            params && (
              <CopyableText
                label={t('devices.address')}
                value={addressOf(serverUrl, sender.path, {
                  key: secret,
                  ...params,
                })}
              />
            )
          )}
        </Card>
      </Column>
    </Section>
  );
};

export default SenderSetup;
