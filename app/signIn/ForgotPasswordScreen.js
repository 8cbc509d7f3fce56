import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { resetRequestInput } from '../../domain/schemas/accounts';
import { requestReset } from '../../services/api/account';
import {
  Button,
  EmailField,
  FormFooter,
  Notice,
  useRecordForm,
} from '../components';
import WaveLayout from './WaveLayout';

const ForgotPasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [sent, setSent] = useState(false);
  const form = useRecordForm({
    schema: resetRequestInput,
    defaults: { email: '' },
    guard: false,
    onSubmit: async ({ email }) => {
      await dispatch(requestReset(email));
      setSent(true);
    },
  });
  return (
    <WaveLayout
      title={t('signIn.reset.title')}
      subtitle={t('signIn.reset.subtitle')}
    >
      {sent ? (
        <Notice tone="success" message={t('signIn.reset.sent')} />
      ) : (
        <>
          <EmailField
            control={form.control}
            name="email"
            label={t('signIn.email')}
            icon="mail-outline"
            onSubmitEditing={form.submit}
          />
          <FormFooter
            large
            form={form}
            writes={false}
            title={t('signIn.reset.submit')}
          />
        </>
      )}
      <Button
        variant="plain"
        title={t('signIn.backToSignIn')}
        onPress={() => navigation.goBack()}
      />
    </WaveLayout>
  );
};

export default ForgotPasswordScreen;
