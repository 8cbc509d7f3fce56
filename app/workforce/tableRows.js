import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasFewTasks } from '../../domain/workforce';
import { Avatar, Icon, IconTile, Pill, Row, Tap, Text } from '../components';
import { radius, size, space, themedStyles } from '../config/theme';
import { useFigureFormat } from './figures';

// On a phone a row has two lines, so that its name and five figures all get room.
// `wide` puts the name and every figure on one.

const nextSort = (key, sort) => {
  const first = key === 'name' ? key : `-${key}`;
  if (sort !== first) return first;
  return key === 'name' ? `-${key}` : key;
};

const Heading = ({ column, title, sort, onSort, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const sorted = sort.replace('-', '') === column;
  return (
    <Tap
      label={t('common.sortBy', { column: title })}
      onPress={() => onSort(nextSort(column, sort))}
      style={[styles.heading, style]}
    >
      <Text
        variant="caption"
        weight={sorted ? 'bold' : 'medium'}
        color={sorted ? 'brand' : 'muted'}
        align="center"
        style={styles.shrink}
      >
        {title}
      </Text>
      {sorted && (
        <Icon
          name={sort.startsWith('-') ? 'caret-down' : 'caret-up'}
          size={10}
          color="brand"
        />
      )}
    </Tap>
  );
};

export const TableHead = ({ columns, wide, stuck, ...sorting }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.head, !stuck && styles.first]}>
      {wide && (
        <Heading
          column="name"
          title={t('workforce.name')}
          style={[styles.nameColumn, styles.nameHeading]}
          {...sorting}
        />
      )}
      {columns.map(column => (
        <Heading
          key={column}
          column={column}
          title={t(`workforce.figure.${column}.short`)}
          style={styles.column}
          {...sorting}
        />
      ))}
    </View>
  );
};

const Who = ({ row, withCrew, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTeam = !row.role;
  const isStaff = !isTeam && row.role !== 'worker';
  return (
    <Row style={[styles.who, style]}>
      {isTeam ? (
        <IconTile icon="people-outline" tone="accent" size={30} />
      ) : (
        <Avatar name={row.name} size={30} />
      )}
      <Text variant="label" numberOfLines={1} style={styles.shrink}>
        {row.name}
      </Text>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.team}
      >
        {isStaff ? t(`messages.role.${row.role}`) : row.teamName}
      </Text>
      {withCrew && row.crewTasks > row.tasksCompleted && (
        <Pill
          tone="brand"
          icon="people-outline"
          label={t('workforce.withCrew', { tasks: row.crewTasks })}
        />
      )}
      {row.active === false && <Pill label={t('workforce.disabled')} />}
    </Row>
  );
};

export const TableRow = ({ row, columns, sort, wide, last, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const show = useFigureFormat();
  const cells = columns.map(column => ({
    column,
    text: show.figure(column, row),
    few: hasFewTasks(row, column),
  }));
  const spoken = (column, text, few) =>
    `${t(`workforce.figure.${column}.name`)}: ${text}${few ? ` (${t('workforce.fewTasks')})` : ''}`;
  const figures = cells.map(({ column, text, few }) => (
    <Text
      key={column}
      aria-label={spoken(column, text, few)}
      weight={sort.replace('-', '') === column ? 'bold' : 'regular'}
      color={few || !row[column] ? 'muted' : 'text'}
      tone={column === 'missed' && row.missed > 0 ? 'danger' : undefined}
      align="center"
      style={styles.column}
    >
      {few ? `${text}*` : text}
    </Text>
  ));
  return (
    <Tap
      onPress={onPress}
      style={[styles.frame, styles.row, last && styles.last]}
    >
      {!wide && <Who row={row} withCrew={!columns.includes('crewTasks')} />}
      <Row gap={0}>
        {wide && <Who row={row} style={styles.nameColumn} />}
        {figures}
      </Row>
    </Tap>
  );
};

export const FewTasksFootnote = ({ rows, columns }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    rows.some(row => columns.some(column => hasFewTasks(row, column))) && (
      <Text variant="caption" color="muted" style={styles.footnote}>
        {t('workforce.fewTasksFootnote')}
      </Text>
    )
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  frame: {
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
  },
  head: {
    flexDirection: 'row',
    backgroundColor: tones.neutral.tint,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  heading: {
    minHeight: size.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  row: {
    gap: space.xs,
    paddingVertical: 10,
    borderTopWidth: 0,
    backgroundColor: colors.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  who: { paddingHorizontal: space.sm },
  nameColumn: { width: '28%' },
  nameHeading: { justifyContent: 'flex-start', paddingHorizontal: space.sm },
  column: { flex: 1 },
  shrink: { flexShrink: 1 },
  footnote: { padding: space.sm },
  team: { flex: 1 },
}));
