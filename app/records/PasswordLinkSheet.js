import { useTranslation } from 'react-i18next';
import { Button, Card, Direction, Notice, Sheet, Text } from '../components';
import useHandOver from './useHandOver';

/** `kind` is invite or reset. `mailed` is whether the server also sends the link to `user`. */
const PasswordLinkSheet = ({
  kind,
  user: { name, email },
  url,
  mailed,
  onClose,
}) => {
  const { t } = useTranslation();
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
        title={t(`records.users.${mailed ? 'mailed' : 'notMailed'}`, { email })}
        message={t(`records.users.${mailed ? 'mailed' : 'notMailed'}Hint`, {
          name,
        })}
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
