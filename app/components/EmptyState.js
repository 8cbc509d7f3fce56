import { StyleSheet } from 'react-native';
import { space } from '../config/theme';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';

/** `action` is the props of the button that offers the next step. */
const EmptyState = ({
  icon = 'file-tray-outline',
  tone = 'neutral',
  title,
  hint,
  action,
  compact,
}) => (
  <Column style={[styles.state, compact && styles.compact]}>
    <IconTile round icon={icon} tone={tone} size={compact ? 52 : 76} />
    <Column gap={space.xs}>
      <Text variant={compact ? 'label' : 'title'} align="center">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text color="muted" align="center">
          {hint}
        </Text>
      )}
    </Column>
    {action && <Button {...action} />}
  </Column>
);

const styles = StyleSheet.create({
  state: {
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: 48,
  },
  compact: { paddingVertical: space.gutter },
});

export default EmptyState;
