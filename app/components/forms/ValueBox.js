import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import Icon from '../Icon';
import { InputBox } from '../Input';
import Text from '../Text';

/** How a field that opens something looks. */
const ValueBox = ({
  text,
  placeholder,
  icon,
  invalid,
  endIcon = 'chevron-down',
}) => (
  <InputBox
    icon={icon}
    invalid={invalid}
    trailing={endIcon && <Icon name={endIcon} size={18} color="muted" />}
  >
    <Text
      color={text ? 'text' : 'muted'}
      numberOfLines={2}
      style={styles.value}
    >
      {text ?? placeholder}
    </Text>
  </InputBox>
);

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16, lineHeight: 25, paddingVertical: space.xs },
});

export default ValueBox;
