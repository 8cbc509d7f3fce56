import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A quiet line of a card behind its icon. A `tone` makes it stand out. */
const IconLine = ({ icon, tone, variant = 'caption', lines = 1, children }) => (
  <Row gap={6} style={styles.shrink}>
    <Icon name={icon} size={15} color="muted" tone={tone} />
    <Text
      variant={variant}
      color="muted"
      tone={tone}
      weight={tone && 'medium'}
      numberOfLines={lines}
      style={styles.shrink}
    >
      {children}
    </Text>
  </Row>
);

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });

export default IconLine;
