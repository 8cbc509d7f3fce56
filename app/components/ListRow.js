import { StyleSheet } from 'react-native';
import { space } from '../config/theme';
import Column from './Column';
import CountBadge from './CountBadge';
import Icon from './Icon';
import IconTile from './IconTile';
import Tap from './Tap';
import Text from './Text';

/** Put it in a `Card flush` or a `MenuGroup`. It has a chevron when it opens something. */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  badge,
  chevron = !trailing,
  style,
  ...props
}) => (
  <Tap style={[styles.row, style]} {...props}>
    {leading ?? (icon && <IconTile icon={icon} tone={tone} size={40} />)}
    <Column fill gap={0}>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="muted" numberOfLines={3}>
          {subtitle}
        </Text>
      )}
    </Column>
    <CountBadge count={badge} />
    {trailing}
    {props.onPress && chevron && (
      <Icon name="chevron-forward" size={18} color="muted" />
    )}
  </Tap>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
});

export default ListRow;
