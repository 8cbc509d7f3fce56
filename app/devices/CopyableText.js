import { useTranslation } from 'react-i18next';
import { Direction, IconButton, Row, Text } from '../components';
import Field from '../components/forms/Field';
import { radius, space, themedStyles } from '../config/theme';
import useHandOver from '../records/useHandOver';

/** A value to paste into another system. It reads left to right in either language. */
const CopyableText = ({ label, hint, value }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { verb, ...button } = useHandOver(value, label);
  return (
    <Field label={label} hint={hint}>
      <Row gap={space.xs} style={styles.box}>
        <Direction ltr style={styles.value}>
          <Text selectable>{value}</Text>
        </Direction>
        <IconButton
          color="brand"
          label={t(`devices.${verb}`, { label })}
          {...button}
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
