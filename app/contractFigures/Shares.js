import { StyleSheet, View } from 'react-native';
import { Row } from '../components';
import { radius, useTheme } from '../config/theme';
import { partsOf } from './statementFigures';

/** A bar of the parts of a statement row's planned work. */
const Shares = ({ row }) => {
  const { tones } = useTheme();
  return (
    <Row aria-hidden gap={2} align="stretch" style={styles.shares}>
      {partsOf(row).map(({ name, tone }) => (
        <View
          key={name}
          style={{
            flex: row[name],
            backgroundColor:
              tones[tone][name === 'scheduled' ? 'tint' : 'fill'],
          }}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  shares: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});

export default Shares;
