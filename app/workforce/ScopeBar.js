import { useTranslation } from 'react-i18next';
import { SERVICE_TYPES } from '../../domain/vocabulary';
import contracts from '../../services/api/contracts';
import teams from '../../services/api/teams';
import zones from '../../services/api/zones';
import {
  ChipRow,
  Column,
  DateRangePicker,
  FilterChip,
  termOptions,
} from '../components';
import { SERVICE_TYPE_LOOK } from '../config/looks';

/** The range, and a chip for each filter in `offered`. `choices` is from `useScope`. */
const ScopeBar = ({ choices, offered }) => {
  const { t } = useTranslation();
  const { range, setRange, filters, setFilter } = choices;
  const pickers = {
    teamId: { resource: teams },
    zoneId: { resource: zones },
    contractId: { resource: contracts },
    serviceType: {
      options: termOptions(t, 'serviceType', SERVICE_TYPES, SERVICE_TYPE_LOOK),
    },
  };
  return (
    <Column gap={0}>
      <DateRangePicker value={range} onChange={setRange} />
      {offered.length > 0 && (
        <ChipRow>
          {offered.map(name => (
            <FilterChip
              key={name}
              label={t(`workforce.filter.${name}`)}
              value={filters[name] ?? null}
              onChange={setFilter(name)}
              {...pickers[name]}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
};

export const TASK_FILTERS = ['zoneId', 'contractId', 'serviceType'];

export default ScopeBar;
