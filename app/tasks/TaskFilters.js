import { useTranslation } from 'react-i18next';
import { PRIORITIES, SERVICE_TYPES } from '../../domain/vocabulary';
import contracts from '../../services/api/contracts';
import zones from '../../services/api/zones';
import { Chip, ChipRow, FilterChip, termOptions } from '../components';
import { PRIORITY_LOOK, SERVICE_TYPE_LOOK } from '../config/looks';
import DueFilter from './DueFilter';
import useAssigneePicker from './useAssigneePicker';

export const contractRow = contract => ({ subtitle: contract.beneficiaryName });

/** `values` holds the filters as the address does; `onChange` takes those that change. */
const TaskFilters = ({ values, onChange, onClear }) => {
  const { t } = useTranslation();
  const one = name => ({
    label: t(`tasks.filter.${name}`),
    value: values[name],
    onChange: value => onChange({ [name]: value ?? undefined }),
  });
  const several = (name, terms, looks) => ({
    label: t(`tasks.filter.${name}`),
    multiple: true,
    options: termOptions(t, name, terms, looks),
    value: values[name]?.split(',') ?? [],
    onChange: chosen => onChange({ [name]: chosen.join() || undefined }),
  });
  return (
    <ChipRow>
      {onClear && (
        <Chip icon="close" label={t('tasks.filter.clear')} onPress={onClear} />
      )}
      <DueFilter value={values.due} onChange={due => onChange({ due })} />
      <FilterChip {...one('zoneId')} resource={zones} />
      <FilterChip
        {...one('assigneeId')}
        {...useAssigneePicker(values.zoneId)}
      />
      <FilterChip
        {...one('contractId')}
        resource={contracts}
        rowOf={contractRow}
      />
      <FilterChip {...several('priority', PRIORITIES, PRIORITY_LOOK)} />
      <FilterChip
        {...several('serviceType', SERVICE_TYPES, SERVICE_TYPE_LOOK)}
      />
    </ChipRow>
  );
};

export default TaskFilters;
