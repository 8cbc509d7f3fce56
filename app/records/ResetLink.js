import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { createResetLink } from '../../services/api/account';
import { ListRow, MenuGroup, useAction } from '../components';
import PasswordLinkSheet from './PasswordLinkSheet';

/** Makes a user's password link. For one who has not chosen a password yet, it is a new invitation. */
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
          kind={user.invited ? 'invite' : 'reset'}
          user={user}
          url={link.url}
          onClose={() => setLink(null)}
        />
      )}
    </>
  );
};

export default ResetLink;
