import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { text } from '../../domain/schemas/fields';
import { changeServerUrl, useSession } from '../../services/session';
import {
  Card,
  FormFooter,
  ListRow,
  Sheet,
  TextField,
  useRecordForm,
} from '../components';

const addressInput = z.object({ serverUrl: text(1, 300) });

const AddressSheet = ({ serverUrl, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useRecordForm({
    schema: addressInput,
    defaults: { serverUrl },
    guard: false,
    onSubmit: async typed => {
      await dispatch(changeServerUrl(typed.serverUrl));
      onClose();
    },
  });
  return (
    <Sheet
      title={t('signIn.server.title')}
      onClose={onClose}
      footer={
        <FormFooter
          form={form}
          writes={false}
          title={t('signIn.server.connect')}
        />
      }
    >
      <TextField
        control={form.control}
        name="serverUrl"
        label={t('signIn.server.title')}
        hint={t('signIn.server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
};

const ServerAddress = () => {
  const { t } = useTranslation();
  const { serverUrl } = useSession();
  // A build with no address of its own asks for one first.
  const [editing, setEditing] = useState(!serverUrl);
  return (
    <Card flush>
      <ListRow
        icon="server-outline"
        tone="neutral"
        title={t('signIn.server.title')}
        subtitle={serverUrl}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <AddressSheet serverUrl={serverUrl} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
};

export default ServerAddress;
