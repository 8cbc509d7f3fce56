import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import contracts, { contractHistory } from '../../services/api/contracts';
import {
  Column,
  IconTile,
  PagedList,
  Row,
  Screen,
  Text,
  useFormat,
} from '../components';
import { space, themedStyles } from '../config/theme';
import { describeEntry } from './historyWords';
import useWords from './useWords';

const Entry = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { icon, tone, title, lines, formerly } = describeEntry(entry, {
    t,
    format,
    words: useWords(),
  });
  return (
    <Row gap={space.md} align="stretch">
      <View style={styles.rail}>
        <IconTile round icon={icon} tone={tone} size={36} />
        {entry.position > 1 && <View style={styles.thread} />}
      </View>
      <Column fill gap={0} style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {format.line(
            entry.userName ?? t('contracts.history.automatic'),
            format.dateTime(entry.at),
          )}
        </Text>
        {lines.map(line => (
          <Text key={line}>{line}</Text>
        ))}
        {formerly && formerly !== lines[0] && (
          <Text variant="caption" color="muted">
            {t('contracts.history.formerly', { text: formerly })}
          </Text>
        )}
      </Column>
    </Row>
  );
};

/** Who changed what in a contract, newest first. */
const HistoryScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { record } = contracts.useOne(params.id);
  return (
    <Screen
      title={t('contracts.history.title')}
      subtitle={record?.number}
      scroll={false}
    >
      <PagedList
        list={contractHistory.useList({ contractId: params.id })}
        renderItem={entry => <Entry entry={entry} />}
        ItemSeparatorComponent={null}
        empty={{
          icon: 'time-outline',
          title: t('contracts.history.empty'),
          hint: t('contracts.history.emptyHint'),
        }}
      />
    </Screen>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { paddingBottom: 20 },
}));

export default HistoryScreen;
