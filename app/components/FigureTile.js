import { StyleSheet } from 'react-native';
import { space } from '../config/theme';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** One figure in a card. In a `Row wrap align="stretch"`, tiles pair up on a phone. */
const FigureTile = ({ label, value, note, noteTone, icon, tone, onPress }) => (
  <Card
    label={[`${label}: ${value}`, note].filter(Boolean).join(', ')}
    onPress={onPress}
    style={styles.tile}
  >
    <Row gap={6}>
      {icon && <Icon name={icon} size={16} color="muted" tone={tone} />}
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
      {onPress && <Icon name="chevron-forward" size={14} color="muted" />}
    </Row>
    <Text variant="figure" tone={tone}>
      {value}
    </Text>
    {Boolean(note) && (
      <Text variant="caption" color="muted" tone={noteTone}>
        {note}
      </Text>
    )}
  </Card>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 140, gap: 0, padding: space.md },
  label: { flex: 1 },
});

export default FigureTile;
