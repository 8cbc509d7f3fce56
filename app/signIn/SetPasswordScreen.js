import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { newPasswordInput } from '../../domain/schemas/accounts';
import { completePassword } from '../../services/api/account';
import { signIn, useSession } from '../../services/session';
import {
  Button,
  FormFooter,
  Notice,
  showToast,
  useRecordForm,
} from '../components';
import { useLinkToken } from '../navigation/linking';
import NewPasswordField from './NewPasswordField';
import WaveLayout from './WaveLayout';

const SetPasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const token = useLinkToken();
  const { status } = useSession();
  const form = useRecordForm({
    schema: newPasswordInput,
    defaults: { token, password: '' },
    guard: false,
    onSubmit: async body => {
      const { email } = await dispatch(completePassword(body));
      showToast(t('signIn.newPassword.saved', { email }));
      navigation.goBack();
      // The link is spent, so a failure here leaves the sign-in screen to try again.
      if (status !== 'signedIn')
        dispatch(signIn({ email, password: body.password })).catch(() => {});
    },
  });
  return (
    <WaveLayout
      title={t('signIn.newPassword.title')}
      subtitle={t('signIn.newPassword.subtitle')}
    >
      {token ? (
        <>
          <NewPasswordField form={form} icon="lock-closed-outline" />
          <FormFooter
            large
            form={form}
            writes={false}
            title={t('signIn.newPassword.submit')}
          />
        </>
      ) : (
        <Notice tone="warning" message={t('signIn.incompleteLink')} />
      )}
      <Button
        variant="plain"
        title={t('common.back')}
        onPress={() => navigation.goBack()}
      />
    </WaveLayout>
  );
};

export default SetPasswordScreen;
