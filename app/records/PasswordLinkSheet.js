import { useTranslation } from 'react-i18next';
import { Button, Card, Direction, Notice, Sheet, Text } from '../components';
import useHandOver from './useHandOver';

/** `kind` is invite or reset. `mail` is mailed, refused (by the mail server) or notMailed. */
const PasswordLinkSheet = ({
  kind,
  user: { name, email },
  url,
  mail = 'notMailed',
  onClose,
}) => {
  const { t } = useTranslation();
  const mailed = mail === 'mailed';
  const title = t(`records.users.${kind}Title`);
  const { verb, ...button } = useHandOver(url, title);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title={t(`records.users.${verb}Link`)} {...button} />}
    >
      <Notice
        tone={mailed ? 'success' : 'warning'}
        icon={mailed ? 'mail-outline' : 'hand-right-outline'}
        title={t(`records.users.${mail}`, { email })}
        message={t(`records.users.${mail}Hint`, { name })}
      />
      <Card>
        <Direction ltr style={null}>
          <Text selectable color="brand">
            {url}
          </Text>
        </Direction>
      </Card>
      <Text variant="caption" color="muted">
        {t(`records.users.${kind}Lasts`)}
      </Text>
    </Sheet>
  );
};

export default PasswordLinkSheet;
