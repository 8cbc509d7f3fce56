import { StyleSheet } from 'react-native';
import { size, space } from '../config/theme';
import { NO_VALUE } from '../i18n/createFormat';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** A label and its value on one line; `children` stand in for a text value. */
const Fact = ({ icon, label, value, tone, onPress, children }) => (
  <Tap onPress={onPress} style={[styles.fact, onPress && styles.target]}>
    {icon && <Icon name={icon} size={18} color="muted" />}
    <Text color="muted" style={styles.label}>
      {label}
    </Text>
    {children ?? (
      <Text
        variant="label"
        align="end"
        tone={tone ?? (onPress && 'brand')}
        style={styles.value}
      >
        {value ?? NO_VALUE}
      </Text>
    )}
    {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
  </Tap>
);

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  target: { minHeight: size.target, marginVertical: -space.sm },
  label: { flexGrow: 1, flexShrink: 0, maxWidth: '60%', marginEnd: 'auto' },
  value: { flexShrink: 1 },
});

export default Fact;
