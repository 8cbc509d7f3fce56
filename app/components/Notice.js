import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../config/theme';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const ICONS = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message. `action` is a button's props. */
const Notice = ({ tone = 'brand', icon, title, message, action, style }) => (
  <Row
    role={tone === 'danger' ? 'alert' : 'status'}
    style={[
      styles.notice,
      { backgroundColor: useTheme().tones[tone].tint },
      style,
    ]}
  >
    <Icon
      name={icon ?? ICONS[tone] ?? 'information-circle-outline'}
      tone={tone}
    />
    <Column fill gap={0}>
      {Boolean(title) && (
        <Text variant="label" tone={tone}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text variant={title ? 'caption' : 'body'} tone={tone}>
          {message}
        </Text>
      )}
    </Column>
    {action && <Button variant="plain" style={styles.action} {...action} />}
  </Row>
);

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  action: { marginVertical: -space.sm, maxWidth: '40%' },
});

export default Notice;
