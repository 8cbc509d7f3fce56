import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../config/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const Pill = ({ label, icon, tone = 'neutral', style }) => (
  <Row
    gap={space.xs}
    style={[
      styles.pill,
      { backgroundColor: useTheme().tones[tone].tint },
      style,
    ]}
  >
    {icon && <Icon name={icon} tone={tone} size={14} />}
    <Text variant="caption" weight="medium" tone={tone} numberOfLines={1}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});

export default Pill;
