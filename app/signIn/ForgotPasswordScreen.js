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
  const [reply, setReply] = useState(null);
  const form = useRecordForm({
    schema: resetRequestInput,
    defaults: { email: '' },
    guard: false,
    onSubmit: async ({ email }) =>
      setReply(await dispatch(requestReset(email))),
  });
  return (
    <WaveLayout
      title={t('signIn.reset.title')}
      subtitle={reply ? null : t('signIn.reset.subtitle')}
    >
      {reply ? (
        <Notice
          tone={reply.mailConfigured ? 'success' : 'warning'}
          message={t(
            `signIn.reset.${reply.mailConfigured ? 'sent' : 'noMail'}`,
          )}
        />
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
