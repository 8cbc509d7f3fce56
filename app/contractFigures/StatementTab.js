import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContractStatementQuery } from '../../services/api/contractFigures';
import {
  ListRow,
  Loaded,
  MonthStepper,
  Section,
  Text,
  useFormat,
  useOpen,
} from '../components';

const OUTCOMES = [
  'onTime',
  'late',
  'missed',
  'pending',
  'cancelledBefore',
  'cancelledAfter',
];
const FIGURES = ['planned', ...OUTCOMES, 'scheduled', 'skipped', 'proven'];

const Figures = ({ row, filters }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (
    <Section flush title={row.name}>
      {FIGURES.filter(name => name === 'planned' || row[name] > 0).map(
        outcome => {
          const title = t(`messages.statement.${outcome}`);
          const opens = filters && OUTCOMES.includes(outcome);
          return (
            <ListRow
              key={outcome}
              chevron
              title={title}
              trailing={
                <Text variant="heading">{format.number(row[outcome])}</Text>
              }
              onPress={
                opens
                  ? () => open('TaskList', { title, outcome, ...filters })
                  : undefined
              }
            />
          );
        },
      )}
    </Section>
  );
};

const StatementTab = ({ contract }) => {
  const [month, setMonth] = useState(useFormat().today().slice(0, 7));
  const query = useContractStatementQuery({ id: contract.id, month });
  const draw = ({ from, to, total, lines }) => {
    const filters = {
      contractId: contract.id,
      contractDayFrom: from,
      contractDayTo: to,
    };
    return (
      <>
        <Figures row={total} filters={filters} />
        {lines.map(line => (
          <Figures
            key={line.serviceLineId ?? 'other'}
            row={line}
            filters={
              line.serviceLineId && {
                ...filters,
                serviceLineId: line.serviceLineId,
              }
            }
          />
        ))}
      </>
    );
  };
  return (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      <Loaded query={{ ...query, data: query.currentData }}>{draw}</Loaded>
    </>
  );
};

export default StatementTab;
