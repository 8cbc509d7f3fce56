import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { shareText } from '../../services/device/share';
import {
  Direction,
  IconButton,
  Row,
  showToast,
  Text,
  useAction,
} from '../components';
import Field from '../components/forms/Field';
import { radius, space, themedStyles } from '../config/theme';

const HAND_OVER = Platform.select({
  web: { icon: 'copy-outline', text: 'devices.copy' },
  default: { icon: 'share-social-outline', text: 'devices.share' },
});

/** A value to paste into another system. It reads left to right in either language. */
const CopyableText = ({ label, hint, value }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { run } = useAction();
  const handOver = async () => {
    if ((await shareText(value, { title: label })) === 'copied')
      showToast(t('devices.copied'));
  };
  return (
    <Field label={label} hint={hint}>
      <Row gap={space.xs} style={styles.box}>
        <Direction ltr style={styles.value}>
          <Text selectable>{value}</Text>
        </Direction>
        <IconButton
          icon={HAND_OVER.icon}
          color="brand"
          label={t(HAND_OVER.text, { label })}
          onPress={() => run(handOver)}
        />
      </Row>
    </Field>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  box: {
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  value: { flex: 1, minWidth: 0, paddingVertical: space.md },
}));

export default CopyableText;
