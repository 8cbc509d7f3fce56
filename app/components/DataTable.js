import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { size, space, themedStyles } from '../config/theme';
import { NO_VALUE } from '../i18n/createFormat';
import Card from './Card';
import Icon from './Icon';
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

const Heading = ({ column, sort, onSort }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const active = sort?.key === column.key;
  const descending = active ? !sort.descending : Boolean(column.numeric);
  const sortable = onSort && column.sortable !== false;
  return (
    <Tap
      label={t('common.sortBy', { column: column.title })}
      onPress={
        sortable ? () => onSort({ key: column.key, descending }) : undefined
      }
      style={[styles.cell, cellStyle(column)]}
    >
      <Text
        variant="caption"
        weight="medium"
        color={active ? 'brand' : 'muted'}
        align={column.numeric ? 'end' : 'start'}
        style={styles.text}
      >
        {column.title}
      </Text>
      {active && (
        <Icon
          name={sort.descending ? 'caret-down' : 'caret-up'}
          size={11}
          color="brand"
        />
      )}
    </Tap>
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
 * `columns` is `[{key, title, numeric?, width?, sortable?, render?(row)}]`. They share spare
 * width and scroll sideways when there is none. The caller sorts, by `{key, descending}`.
 */
const DataTable = ({
  columns,
  rows,
  sort,
  onSort,
  onRowPress,
  keyOf = (row, index) => row.id ?? index,
}) => {
  const styles = useStyles();
  return (
    <Card flush>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          <View style={[styles.row, styles.head]}>
            {columns.map(column => (
              <Heading
                key={column.key}
                column={column}
                sort={sort}
                onSort={onSort}
              />
            ))}
          </View>
          {rows.map((row, index) => (
            <Tap
              key={keyOf(row, index)}
              onPress={onRowPress && (() => onRowPress(row))}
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
    gap: 2,
    padding: 6,
  },
  text: { flexShrink: 1 },
}));

export default DataTable;
