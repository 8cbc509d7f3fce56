import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { LOCALES } from '../../domain/vocabulary';
import { changeLocale, signOut, useSession } from '../../services/session';
import {
  askToConfirm,
  Avatar,
  Card,
  ChoiceMark,
  Column,
  IconButton,
  ListRow,
  MenuGroup,
  Pill,
  Row,
  Screen,
  Text,
} from '../components';
import lazyPart from '../components/lazyPart';
import { space } from '../config/theme';
import { PROFILE_SECTIONS, useSignOutWarning } from '../navigation/registry';
import { NameSheet, PasswordSheet } from './accountSheets';
import Switches from './Switches';

const sections = PROFILE_SECTIONS.map(({ roles, load }) => ({
  roles,
  Part: lazyPart(load),
}));

const Identity = ({ user, onEdit }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={space.md}>
        <Avatar name={user.name} size={60} />
        <Column fill gap={2}>
          <Text variant="heading">{user.name}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {user.email}
          </Text>
          <Row wrap gap={space.xs}>
            <Pill tone="brand" label={t(`messages.role.${user.role}`)} />
            {Boolean(user.teamName) && (
              <Pill icon="people-outline" label={user.teamName} />
            )}
          </Row>
        </Column>
        <IconButton
          writes
          icon="create-outline"
          color="brand"
          label={t('profile.editName')}
          onPress={onEdit}
        />
      </Row>
    </Card>
  );
};

const ProfileScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user, locale } = useSession();
  const warning = useSignOutWarning();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const leave = async () => {
    const question = {
      title: t('profile.signOutQuestion'),
      message: warning,
      confirmLabel: t('profile.signOut'),
      danger: true,
    };
    if (!warning || (await askToConfirm(question))) dispatch(signOut());
  };

  return (
    <Screen title={t('common.screen.Profile')}>
      <Identity user={user} onEdit={() => setSheet('name')} />
      {sections.map(
        ({ roles, Part }, index) =>
          roles.includes(user.role) && <Part key={index} />,
      )}
      <MenuGroup title={t('profile.language')}>
        {LOCALES.map(code => (
          <ListRow
            key={code}
            role="radio"
            label={t(`common.language.${code}`)}
            aria-checked={code === locale}
            title={t(`common.language.${code}`)}
            trailing={<ChoiceMark selected={code === locale} />}
            onPress={() => dispatch(changeLocale(code))}
          />
        ))}
      </MenuGroup>
      <Switches user={user} />
      <MenuGroup title={t('profile.account')}>
        <ListRow
          writes
          icon="key-outline"
          title={t('profile.changePassword')}
          onPress={() => setSheet('password')}
        />
        <ListRow
          icon="log-out-outline"
          tone="danger"
          title={t('profile.signOut')}
          chevron={false}
          onPress={leave}
        />
      </MenuGroup>
      {sheet === 'name' && <NameSheet name={user.name} onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </Screen>
  );
};

export default ProfileScreen;
