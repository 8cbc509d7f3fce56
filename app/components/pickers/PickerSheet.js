import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { foldForSearch } from '../../../domain/text';
import { space } from '../../config/theme';
import Button from '../Button';
import ChoiceMark from '../ChoiceMark';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import ListRow from '../ListRow';
import SearchField from '../SearchField';
import Sheet from '../Sheet';
import Skeleton from '../Skeleton';
import { nameOf } from './ChosenLabel';

const SHORT_LIST = 8;

const useSelection = ({ value, multiple, onChange, clearLabel }) => {
  const { t } = useTranslation();
  const sheet = useRef(null);
  const chosen = multiple ? (value ?? []) : [value ?? null];

  const pick = option => {
    if (!multiple) {
      sheet.current.dismiss();
      return onChange(option.value, option.record);
    }
    const others = chosen.filter(other => other !== option.value);
    const adding = others.length === chosen.length;
    return onChange(adding ? [...chosen, option.value] : others, option.record);
  };

  const renderOption = option => {
    const selected = chosen.includes(option.value);

    return (
      <ListRow
        key={String(option.value)}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={selected}
        title={option.label}
        subtitle={option.subtitle}
        icon={option.icon}
        tone={option.tone}
        leading={option.leading}
        onPress={() => pick(option)}
        trailing={
          <>
            {option.trailing}
            <ChoiceMark multiple={multiple} selected={selected} />
          </>
        }
      />
    );
  };

  return {
    sheet,
    renderOption,
    clearRow:
      clearLabel && !multiple
        ? renderOption({ value: null, label: clearLabel })
        : null,
    footer: multiple && (
      <Button
        title={
          chosen.length > 0
            ? t('common.doneChoosing', { chosen: chosen.length })
            : t('common.close')
        }
        onPress={() => sheet.current.dismiss()}
      />
    ),
  };
};

const SearchableSheet = ({
  options,
  list = {},
  searching,
  onSearch,
  header,
  emptyHint,
  ...props
}) => {
  const { t } = useTranslation();
  const { sheet, renderOption, clearRow, footer } = useSelection(props);

  const placeholder = () => {
    if (list.error)
      return <ErrorState compact error={list.error} onRetry={list.refetch} />;
    if (list.isLoading) {
      return (
        <View style={styles.top}>
          <Skeleton count={3} />
        </View>
      );
    }
    return searching ? (
      <EmptyState
        compact
        icon="search-outline"
        title={t('common.noResults')}
        hint={t('common.noResultsHint')}
      />
    ) : (
      <EmptyState
        compact
        title={t('common.nothingToChoose')}
        hint={emptyHint}
      />
    );
  };

  return (
    <Sheet
      ref={sheet}
      tall
      title={props.title}
      onClose={props.onClose}
      footer={footer}
    >
      <View style={styles.top}>
        <SearchField onSearch={onSearch} />
        {header}
      </View>
      <FlatList
        data={options}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListHeaderComponent={searching ? null : clearRow}
        ListEmptyComponent={placeholder()}
        initialNumToRender={15}
        onEndReached={() => list.hasMore && list.loadMore()}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
};

const RecordSheet = ({
  resource,
  filters,
  labelOf = nameOf,
  rowOf,
  ...props
}) => {
  const [q, setQ] = useState('');
  const list = resource.useList({ ...filters, q: q || undefined });
  const options = list.items.map(record => ({
    value: record.id,
    label: labelOf(record),
    record,
    ...rowOf?.(record),
  }));
  return (
    <SearchableSheet
      options={options}
      list={list}
      searching={q !== ''}
      onSearch={setQ}
      {...props}
    />
  );
};

const LongOptionSheet = ({ options, ...props }) => {
  const [q, setQ] = useState('');
  const matches = options.filter(({ label, subtitle }) =>
    foldForSearch(`${label} ${subtitle ?? ''}`).includes(foldForSearch(q)),
  );
  return (
    <SearchableSheet
      options={matches}
      searching={q !== ''}
      onSearch={setQ}
      {...props}
    />
  );
};

const ShortOptionSheet = ({ options, ...props }) => {
  const { sheet, renderOption, clearRow, footer } = useSelection(props);
  return (
    <Sheet
      ref={sheet}
      flush
      title={props.title}
      onClose={props.onClose}
      footer={footer}
    >
      {clearRow}
      {options.map(renderOption)}
    </Sheet>
  );
};

/**
 * Chooses one value, or `multiple`, from fixed `options` (`[{value, label, subtitle?, icon?}]`)
 * or from a `resource` searched on the server. `labelOf(record)` names a record, and
 * `rowOf(record)` adds `{subtitle, icon, tone, leading, trailing}` to its row.
 * `clearLabel` offers a row for no value. `onChange` gets the value and the record.
 */
const PickerSheet = ({ visible = true, ...props }) => {
  if (!visible) return null;
  if (props.resource) return <RecordSheet {...props} />;
  return props.options.length > SHORT_LIST ? (
    <LongOptionSheet {...props} />
  ) : (
    <ShortOptionSheet {...props} />
  );
};

const styles = StyleSheet.create({
  top: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
});

export default PickerSheet;
