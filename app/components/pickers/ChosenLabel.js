import useFormat from '../../i18n/useFormat';

const NAMES_SHOWN = 3;
const PENDING = '…';

export const nameOf = record =>
  record.name ?? record.code ?? record.plate ?? record.number ?? record.title;

export const hasValue = value =>
  Array.isArray(value) ? value.length > 0 : value != null && value !== '';

const Names = ({ names, total, children }) => {
  const listed = useFormat().list(names) || PENDING;
  return children(
    total > NAMES_SHOWN ? `${listed} (+${total - NAMES_SHOWN})` : listed,
  );
};

const OneRecord = ({ resource, value, labelOf, children }) => {
  const { record } = resource.useOne(value);
  return children(record ? labelOf(record) : PENDING);
};

const SeveralRecords = ({ resource, value, labelOf, children }) => {
  const shown = value.slice(0, NAMES_SHOWN);
  const { items } = resource.useList({ ids: shown.join(',') });
  const names = items.filter(item => shown.includes(item.id)).map(labelOf);
  return (
    <Names names={names} total={value.length}>
      {children}
    </Names>
  );
};

/** Calls `children` with the words for a picker's value, or with null when it has none. */
const ChosenLabel = ({
  value,
  options,
  resource,
  labelOf = nameOf,
  children,
}) => {
  if (!hasValue(value)) return children(null);
  if (resource) {
    const Records = Array.isArray(value) ? SeveralRecords : OneRecord;
    return (
      <Records resource={resource} value={value} labelOf={labelOf}>
        {children}
      </Records>
    );
  }
  const chosen = options.filter(option =>
    [value].flat().includes(option.value),
  );
  return (
    <Names
      names={chosen.slice(0, NAMES_SHOWN).map(option => option.label)}
      total={chosen.length}
    >
      {children}
    </Names>
  );
};

export default ChosenLabel;
