import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { shareText } from '../../services/device/share';
import {
  Button,
  Card,
  Direction,
  Sheet,
  showToast,
  Text,
  useAction,
} from '../components';

// A browser has no share sheet to count on, so there the link is copied.
const HAND_OVER = Platform.select({
  web: { icon: 'copy-outline', text: 'records.users.copyLink' },
  default: { icon: 'share-social-outline', text: 'records.users.shareLink' },
});

/** `kind` is invite or reset. */
const PasswordLinkSheet = ({ kind, name, url, onClose }) => {
  const { t } = useTranslation();
  const { run } = useAction();
  const title = t(`records.users.${kind}Title`);
  const handOver = async () => {
    if ((await shareText(url, { title })) === 'copied')
      showToast(t('records.users.linkCopied'));
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon={HAND_OVER.icon}
          title={t(HAND_OVER.text)}
          onPress={() => run(handOver)}
        />
      }
    >
      <Text color="muted">{t(`records.users.${kind}Message`, { name })}</Text>
      <Card>
        <Direction ltr style={null}>
          <Text selectable color="brand">
            {url}
          </Text>
        </Direction>
      </Card>
    </Sheet>
  );
};

export default PasswordLinkSheet;
