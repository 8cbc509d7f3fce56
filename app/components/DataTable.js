import { ScrollView, View } from 'react-native';
import { size, space, themedStyles } from '../config/theme';
import { NO_VALUE } from '../i18n/createFormat';
import Card from './Card';
import Tap from './Tap';
import Text from './Text';

const cellStyle = ({ width, numeric }) => {
  const basis = width ?? (numeric ? 72 : 124);
  return {
    width: basis,
    flexGrow: basis,
    justifyContent: numeric ? 'flex-end' : 'flex-start',
    // Keeps a figure apart from the text that starts the next column.
    ...(numeric && { paddingEnd: space.gutter }),
  };
};

const Heading = ({ column }) => {
  const styles = useStyles();
  return (
    <View style={[styles.cell, cellStyle(column)]}>
      <Text
        variant="caption"
        weight="medium"
        color="muted"
        align={column.numeric ? 'end' : 'start'}
        style={styles.text}
      >
        {column.title}
      </Text>
    </View>
  );
};

const Cell = ({ column, row }) => {
  const styles = useStyles();
  const content =
    (column.render ? column.render(row) : row[column.key]) ?? NO_VALUE;
  return (
    <View style={[styles.cell, cellStyle(column)]}>
      {typeof content === 'object' ? (
        content
      ) : (
        <Text
          numberOfLines={2}
          align={column.numeric ? 'end' : 'start'}
          style={styles.text}
        >
          {String(content)}
        </Text>
      )}
    </View>
  );
};

/**
 * `columns` is `[{key, title, numeric?, width?, render?(row)}]`. They share spare
 * width and scroll sideways when there is none.
 */
const DataTable = ({ columns, rows, onRowPress }) => {
  const styles = useStyles();
  return (
    <Card flush>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          <View style={[styles.row, styles.head]}>
            {columns.map(column => (
              <Heading key={column.key} column={column} />
            ))}
          </View>
          {rows.map((row, index) => (
            <Tap
              key={row.id ?? index}
              onPress={() => onRowPress(row)}
              style={[styles.row, styles.ruled]}
            >
              {columns.map(column => (
                <Cell key={column.key} column={column} row={row} />
              ))}
            </Tap>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: 6 },
  head: { backgroundColor: tones.neutral.tint },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  cell: {
    minHeight: size.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
  },
  text: { flexShrink: 1 },
}));

export default DataTable;
