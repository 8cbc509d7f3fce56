import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { credentialsInput } from '../../domain/schemas/accounts';
import { useSetupStatus } from '../../services/api/account';
import { canChangeServer, signIn, useSession } from '../../services/session';
import {
  Button,
  Column,
  EmailField,
  FormFooter,
  Notice,
  PasswordField,
  useOpen,
  useRecordForm,
} from '../components';
import { space } from '../config/theme';
import ServerAddress from './ServerAddress';
import WaveLayout from './WaveLayout';

const SignInScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const open = useOpen();
  const { endedBy } = useSession();
  const setup = useSetupStatus();
  const form = useRecordForm({
    schema: credentialsInput,
    defaults: { email: '', password: '' },
    guard: false,
    onSubmit: credentials => dispatch(signIn(credentials)),
  });
  const ending =
    endedBy === 'account_disabled'
      ? 'messages.error.account_disabled'
      : 'signIn.sessionEnded';

  return (
    <WaveLayout title={t('signIn.welcome')} subtitle={t('signIn.tagline')}>
      {setup.open && <Notice message={t('signIn.needsSetup')} />}
      {Boolean(endedBy) && !form.failure && (
        <Notice tone="warning" message={t(ending)} />
      )}
      <EmailField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        icon="mail-outline"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        icon="lock-closed-outline"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Column gap={space.sm}>
        <FormFooter
          large
          form={form}
          writes={false}
          title={t('signIn.submit')}
        />
        <Button
          variant="plain"
          title={t('signIn.forgot')}
          onPress={() => open('ForgotPassword')}
        />
        {canChangeServer && <ServerAddress />}
      </Column>
    </WaveLayout>
  );
};

export default SignInScreen;
