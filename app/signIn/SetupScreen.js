import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { organisationInput } from '../../domain/schemas/accounts';
import { useSetupStatus } from '../../services/api/account';
import { setUpOrganisation, useSession } from '../../services/session';
import TimeZoneField from '../admin/TimeZoneField';
import {
  Button,
  EmailField,
  FormFooter,
  Notice,
  TextField,
  useRecordForm,
} from '../components';
import { useLinkToken } from '../navigation/linking';
import NewPasswordField from './NewPasswordField';
import WaveLayout from './WaveLayout';

const BLANK = {
  organisationName: '',
  timeZone: 'Asia/Riyadh',
  name: '',
  email: '',
  password: '',
};

const SetupForm = ({ token }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { locale } = useSession();
  const form = useRecordForm({
    schema: organisationInput,
    defaults: BLANK,
    guard: false,
    onSubmit: body => dispatch(setUpOrganisation({ ...body, locale, token })),
  });
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="organisationName"
        label={t('signIn.setup.organisation')}
      />
      <TimeZoneField control={control} />
      <TextField
        control={control}
        name="name"
        label={t('signIn.setup.name')}
        autoComplete="name"
      />
      <EmailField control={control} name="email" label={t('signIn.email')} />
      <NewPasswordField form={form} label={t('signIn.password')} />
      <FormFooter
        large
        form={form}
        writes={false}
        title={t('signIn.setup.submit')}
      />
    </>
  );
};

const SetupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const token = useLinkToken();
  const closed = useSetupStatus().open === false;
  return (
    <WaveLayout
      title={t('signIn.setup.title')}
      subtitle={t('signIn.setup.subtitle')}
    >
      {token && !closed ? (
        <SetupForm token={token} />
      ) : (
        <>
          <Notice
            tone="warning"
            message={t(
              closed ? 'signIn.setup.closed' : 'signIn.incompleteLink',
            )}
          />
          <Button
            title={t('signIn.backToSignIn')}
            onPress={() => navigation.goBack()}
          />
        </>
      )}
    </WaveLayout>
  );
};

export default SetupScreen;
