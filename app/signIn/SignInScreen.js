import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { credentialsInput } from '../../domain/schemas/accounts';
import { signIn } from '../../services/session';
import {
  EmailField,
  FormFooter,
  PasswordField,
  useRecordForm,
} from '../components';
import WaveLayout from './WaveLayout';

const SignInScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useRecordForm({
    schema: credentialsInput,
    defaults: { email: '', password: '' },
    guard: false,
    onSubmit: credentials => dispatch(signIn(credentials)),
  });
  return (
    <WaveLayout title={t('signIn.welcome')} subtitle={t('signIn.tagline')}>
      <EmailField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        icon="mail-outline"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        icon="lock-closed-outline"
        onSubmitEditing={form.submit}
      />
      <FormFooter large form={form} writes={false} title={t('signIn.submit')} />
    </WaveLayout>
  );
};

export default SignInScreen;
