import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { foldForSearch } from '../../domain/text';
import { useContractStatementQuery } from '../../services/api/contractFigures';
import {
  Card,
  Chip,
  Column,
  MonthStepper,
  PagedList,
  Row,
  SearchField,
  Section,
  Sheet,
  Text,
  useFormat,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import Outcomes from './Outcomes';
import StatementExports from './StatementExports';
import { lineFilters } from './statementFigures';
import StatementLine from './StatementLine';
import useMonth from './useMonth';

const LINES_WITHOUT_SEARCH = 8;
const NO_LINES = [];
const keyOf = line => line.serviceLineId ?? 'other';

/** The lines that match, and the controls that narrow a long statement. */
const useNarrowed = lines => {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [onlyMissed, setOnlyMissed] = useState(false);
  const items = useMemo(() => {
    const wanted = foldForSearch(q);
    return lines.filter(
      line =>
        (!onlyMissed || line.missed > 0) &&
        foldForSearch(line.name).includes(wanted),
    );
  }, [lines, onlyMissed, q]);
  const controls = (lines.length > LINES_WITHOUT_SEARCH ||
    q !== '' ||
    onlyMissed) && (
    <Row>
      <Column fill>
        <SearchField initialText={q} onSearch={setQ} />
      </Column>
      <Chip
        label={t('contractFigures.withMisses')}
        count={lines.filter(line => line.missed > 0).length}
        selected={onlyMissed}
        onPress={() => setOnlyMissed(!onlyMissed)}
      />
    </Row>
  );
  return { items, controls };
};

const StatementTab = ({ contract }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const [month, setMonth] = useMonth(contract);
  const [chosenKey, setChosenKey] = useState(null);
  // The server words the lines, so each language has its own copy.
  const query = useContractStatementQuery({
    id: contract.id,
    month,
    language: i18n.language,
  });
  const { currentData: statement, isFetching, error, refetch } = query;
  const lines = statement?.lines ?? NO_LINES;
  const { items, controls } = useNarrowed(lines);
  const chosen = lines.find(line => keyOf(line) === chosenKey);

  const openTasks = params =>
    open('TaskList', {
      contractId: contract.id,
      contractDayFrom: statement.from,
      contractDayTo: statement.to,
      ...params,
    });

  const header = (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      {lines.length > 0 && (
        <>
          <StatementExports
            contract={contract}
            month={month}
            statement={statement}
          />
          <Card style={styles.total}>
            <Text variant="title">{statement.total.name}</Text>
            <Outcomes row={statement.total} onOpen={openTasks} />
          </Card>
          <Section bare title={t('contractFigures.byLine')}>
            {controls}
          </Section>
        </>
      )}
    </>
  );

  return (
    <>
      <PagedList
        list={{ items, isLoading: isFetching && !statement, error, refetch }}
        shape="block"
        keyExtractor={keyOf}
        header={header}
        renderItem={line => (
          <StatementLine
            line={line}
            onPress={() => setChosenKey(keyOf(line))}
          />
        )}
        empty={
          lines.length > 0
            ? { compact: true, icon: 'search-outline' }
            : {
                icon: 'document-text-outline',
                title: t('contractFigures.emptyMonth'),
                hint: t('contractFigures.emptyMonthHint'),
              }
        }
      />
      {chosen && (
        <Sheet
          title={format.month(month)}
          subtitle={chosen.name}
          onClose={() => setChosenKey(null)}
        >
          <Outcomes
            row={chosen}
            onOpen={params => {
              setChosenKey(null);
              openTasks({ ...params, ...lineFilters(chosen) });
            }}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  total: { gap: 0, paddingBottom: space.xs },
});

export default StatementTab;
