import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { userInput } from '../../domain/schemas/accounts';
import { LOCALES } from '../../domain/vocabulary';
import { createResetLink } from '../../services/api/account';
import teams from '../../services/api/teams';
import users from '../../services/api/users';
import {
  Avatar,
  ChoiceField,
  EmailField,
  ListRow,
  MenuGroup,
  PickerField,
  Pill,
  Section,
  SwitchField,
  termOptions,
  TextField,
  useAction,
} from '../components';
import defineRecord from './defineRecord';
import PasswordLinkSheet from './PasswordLinkSheet';

const ROLE_LOOK = {
  worker: { icon: 'construct-outline' },
  operator: { icon: 'clipboard-outline' },
  admin: { icon: 'shield-checkmark-outline' },
};
const roleOptions = t =>
  termOptions(t, 'role', Object.keys(ROLE_LOOK), ROLE_LOOK);

const ResetLink = ({ user }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy } = useAction();
  const [link, setLink] = useState(null);
  return (
    <>
      <MenuGroup>
        <ListRow
          writes
          icon="key-outline"
          title={t('records.users.resetLink')}
          subtitle={t('records.users.resetLinkHint')}
          disabled={busy}
          onPress={() =>
            run(async () => setLink(await dispatch(createResetLink(user.id))))
          }
        />
      </MenuGroup>
      {link && (
        <PasswordLinkSheet
          kind="reset"
          name={user.name}
          url={link.url}
          onClose={() => setLink(null)}
        />
      )}
    </>
  );
};

const Fields = ({ form: { control, watch }, record }) => {
  const { t } = useTranslation();
  const languages = LOCALES.map(value => ({
    value,
    label: t(`common.language.${value}`),
  }));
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
        />
        <ChoiceField
          control={control}
          name="locale"
          label={t('profile.language')}
          options={languages}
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

const Created = ({ record, onClose }) => (
  <PasswordLinkSheet
    kind="invite"
    name={record.name}
    url={record.inviteUrl}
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
  row: (user, { t }) => ({
    leading: <Avatar name={user.name} />,
    subtitle: [t(`messages.role.${user.role}`), user.teamName]
      .filter(Boolean)
      .join(' · '),
    trailing: standing(user, t),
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
