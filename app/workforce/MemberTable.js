import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { arrangeRows } from '../../domain/workforce';
import { EmptyState, Section, useOpen } from '../components';
import { FewTasksFootnote, TableHead, TableRow } from './tableRows';
import useTable from './useTable';

/** Each member's share of the team's figures, former members included. */
const MemberTable = ({ members, params }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const { sort, setSort, columns, more, setMore } = useTable({ narrow: true });
  const rows = arrangeRows(members, { sort });
  if (rows.length === 0) {
    return (
      <EmptyState
        compact
        icon="people-outline"
        title={t('workforce.empty.members')}
        hint={t('workforce.empty.hint')}
      />
    );
  }
  return (
    <Section
      bare
      title={t('workforce.tab.members')}
      action={{
        title: t(`workforce.showColumns.${more ? 'main' : 'more'}`),
        onPress: () => setMore(!more),
      }}
    >
      <View>
        <TableHead columns={columns} sort={sort} onSort={setSort} />
        {rows.map((row, index) => (
          <TableRow
            key={row.id}
            {...{ row, columns, sort }}
            last={index === rows.length - 1}
            onPress={() => open('WorkerFigures', { ...params, id: row.id })}
          />
        ))}
      </View>
      <FewTasksFootnote rows={rows} columns={columns} />
    </Section>
  );
};

export default MemberTable;
