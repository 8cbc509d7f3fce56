import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { shareText } from '../../services/device/share';
import { showToast, useAction } from '../components';

// A browser has no share sheet to count on, so there the text is copied.
const WAY = Platform.select({
  web: { verb: 'copy', icon: 'copy-outline' },
  default: { verb: 'share', icon: 'share-social-outline' },
});

/** `{verb, icon, onPress}` of a button that copies or shares `text`. */
const useHandOver = (text, title) => {
  const { t } = useTranslation();
  const { run } = useAction();
  const handOver = async () => {
    if ((await shareText(text, { title })) === 'copied')
      showToast(t('records.copied'));
  };
  return { ...WAY, onPress: () => run(handOver) };
};

export default useHandOver;
