import { useTranslation } from 'react-i18next';
import { userInput } from '../../domain/schemas/accounts';
import teams from '../../services/api/teams';
import users from '../../services/api/users';
import {
  Avatar,
  ChoiceField,
  EmailField,
  PickerField,
  Pill,
  Section,
  SwitchField,
  termOptions,
  TextField,
} from '../components';
import defineRecord from './defineRecord';
import languageOptions from './languageOptions';
import PasswordLinkSheet from './PasswordLinkSheet';
import ResetLink from './ResetLink';

const ROLE_LOOK = {
  worker: { icon: 'construct-outline' },
  operator: { icon: 'clipboard-outline' },
  admin: { icon: 'shield-checkmark-outline' },
};
const roleOptions = t =>
  termOptions(t, 'role', Object.keys(ROLE_LOOK), ROLE_LOOK);

const Fields = ({ form: { control, watch }, record }) => {
  const { t } = useTranslation();

  return (
    <>
      <Section>
        <TextField control={control} name="name" label={t('records.name')} />
        <EmailField
          control={control}
          name="email"
          label={t('signIn.email')}
          autoComplete="off"
        />
        <ChoiceField
          tiles
          control={control}
          name="role"
          label={t('records.users.role')}
          hint={t(`records.users.roleHint.${watch('role')}`)}
          options={roleOptions(t)}
        />
        <PickerField
          optional
          control={control}
          name="teamId"
          label={t('records.users.team')}
          resource={teams}
          emptyHint={t('records.users.noTeamsHint')}
        />
        <ChoiceField
          control={control}
          name="locale"
          label={t('profile.language')}
          options={languageOptions(t)}
        />
        {record && (
          <SwitchField
            control={control}
            name="active"
            label={t('records.users.active')}
            hint={t('records.users.activeHint')}
          />
        )}
      </Section>
      {record?.active && <ResetLink user={record} />}
    </>
  );
};

const mailOutcome = ({ inviteMailed, mailConfigured }) => {
  if (inviteMailed) return 'mailed';
  return mailConfigured ? 'refused' : 'notMailed';
};

const Created = ({ record, onClose }) => (
  <PasswordLinkSheet
    kind="invite"
    user={record}
    url={record.inviteUrl}
    mail={mailOutcome(record)}
    onClose={onClose}
  />
);

const standing = (user, t) => {
  if (!user.active)
    return <Pill icon="ban-outline" label={t('records.users.disabled')} />;
  return (
    user.invited && (
      <Pill
        icon="mail-outline"
        tone="warning"
        label={t('records.users.invited')}
      />
    )
  );
};

export default defineRecord({
  resource: users,
  schema: userInput,
  texts: 'records.users',
  icon: 'person-outline',
  formScreen: 'UserForm',
  removable: false,
  blank: {
    name: '',
    email: '',
    role: 'worker',
    teamId: null,
    locale: 'en',
    active: true,
  },
  presets: ({ locale }) => ({ locale }),
  Fields,
  Created,
  row: (user, { t, format }) => ({
    leading: <Avatar name={user.name} />,
    subtitle: format.line(t(`messages.role.${user.role}`), user.teamName),
    trailing: standing(user, t),
    chevron: true,
  }),
  facts: (user, { t }) => [
    [t('signIn.email'), user.email],
    [t('records.users.role'), t(`messages.role.${user.role}`)],
    [t('records.users.team'), user.teamName],
  ],
  filters: t => [
    { name: 'role', label: t('records.users.role'), options: roleOptions(t) },
    { name: 'teamId', label: t('records.users.team'), resource: teams },
  ],
  links: (user, t) => [
    user.role === 'worker' && {
      screen: 'WorkerFigures',
      params: { id: user.id },
      icon: 'stats-chart-outline',
      title: t('records.users.figures'),
    },
  ],
});
