import { StyleSheet } from 'react-native';
import { Column, Icon, ProgressBar, Row, Tap, Text } from '../components';
import { space } from '../config/theme';

/** A named amount over its bar, for a `Card flush`. `bar` is a `ProgressBar`'s props. */
const MeterRow = ({ leading, title, value, note, bar, onPress }) => (
  <Tap
    label={[`${title}: ${value}`, note].filter(Boolean).join(', ')}
    onPress={onPress}
    style={styles.row}
  >
    {leading}
    <Column fill gap={6}>
      <Row>
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="label" weight="bold">
          {value}
        </Text>
      </Row>
      <ProgressBar height={6} label={title} {...bar} />
      {Boolean(note) && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Column>
    {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
  </Tap>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
});

export default MeterRow;
