import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContractStatementQuery } from '../../services/api/contractFigures';
import { MonthStepper, PagedList, Section, useFormat } from '../components';
import OutcomesCard from './OutcomesCard';
import StatementExports from './StatementExports';
import { lineFilters } from './statementFigures';

const NO_LINES = [];
const keyOf = line => line.serviceLineId ?? 'other';

const StatementTab = ({ contract }) => {
  const { t, i18n } = useTranslation();
  const [month, setMonth] = useState(useFormat().today().slice(0, 7));
  const {
    currentData: statement,
    isFetching,
    error,
    refetch,
    // The server words the lines, so each language has its own copy.
  } = useContractStatementQuery({
    id: contract.id,
    month,
    language: i18n.language,
  });
  const items = statement?.lines ?? NO_LINES;
  const scope = {
    contractId: contract.id,
    contractDayFrom: statement?.from,
    contractDayTo: statement?.to,
  };
  return (
    <PagedList
      list={{ items, isLoading: isFetching && !statement, error, refetch }}
      shape="block"
      keyExtractor={keyOf}
      header={
        <>
          <MonthStepper month={month} onChange={setMonth} />
          {items.length > 0 && (
            <>
              <StatementExports
                contract={contract}
                month={month}
                statement={statement}
              />
              <OutcomesCard prominent row={statement.total} scope={scope} />
              <Section bare title={t('contractFigures.byLine')} />
            </>
          )}
        </>
      }
      renderItem={line => (
        <OutcomesCard row={line} scope={{ ...scope, ...lineFilters(line) }} />
      )}
      empty={{
        icon: 'document-text-outline',
        title: t('contractFigures.emptyMonth'),
        hint: t('contractFigures.emptyMonthHint'),
      }}
    />
  );
};

export default StatementTab;
