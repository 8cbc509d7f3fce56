import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AddButton,
  Button,
  Card,
  Chip,
  ChipRow,
  FilterChip,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  useCanOpen,
  useFormat,
  useOpen,
} from '../components';
import { hasValue, nameOf } from '../components/pickers/ChosenLabel';
import { useRole } from '../navigation/useOpen';

const Filter = ({ value, onChange, ...filter }) => {
  if (filter.options || filter.resource) {
    return (
      <FilterChip
        value={value}
        onChange={chosen => onChange(chosen ?? undefined)}
        {...filter}
      />
    );
  }
  const on = String(value) === 'true';
  return (
    <Chip
      label={filter.label}
      selected={on}
      onPress={() => onChange(on ? undefined : true)}
    />
  );
};

const OtherWays = ({ actions }) =>
  actions.map(({ label, ...action }) => (
    <Button
      key={label}
      variant="plain"
      title={label}
      style={styles.otherWay}
      {...action}
    />
  ));

/** The filters are the route's params, so a filtered list has an address. */
const RecordList = ({ definition, route, navigation }) => {
  const {
    resource,
    texts,
    icon,
    formScreen,
    writers,
    row,
    filters,
    listLinks,
  } = definition;
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const canOpen = useCanOpen();
  const canWrite = writers.includes(useRole());
  const [q, setQ] = useState('');
  const chosen = route.params ?? {};
  const list = resource.useList({ ...chosen, q });

  // A new record starts with the list's filters, such as its team or zone.
  const add = () => open(formScreen, chosen);
  const filtered = Object.values(chosen).some(hasValue);
  const clearFilters = () => navigation.replaceParams({});
  const nothingFound = {
    icon: 'search-outline',
    hint: t('common.noResultsHint'),
    action: filtered && {
      title: t('records.clearFilters'),
      variant: 'secondary',
      onPress: clearFilters,
    },
  };
  const nothingYet = {
    icon,
    tone: 'brand',
    title: t(`${texts}.empty`),
    hint: t(canWrite ? `${texts}.emptyHint` : 'records.askAdmin'),
    action: canWrite && {
      title: t(`${texts}.add`),
      icon: 'add',
      writes: true,
      onPress: add,
    },
  };
  const untouched = !filtered && !q;
  const offersFirst = untouched && list.items.length === 0 && !list.error;

  const isBare = offersFirst && !list.isLoading;

  const actions = (listLinks?.(t) ?? [])
    .filter(link => canWrite && canOpen(link.screen))
    .map(link => ({
      icon: link.icon,
      label: link.title,
      onPress: () => open(link.screen, link.params),
    }));

  const toolbar = (
    <>
      <SearchField onSearch={setQ} />
      {filters && (
        <ChipRow>
          {filters(t).map(({ name, ...filter }) => (
            <Filter
              key={name}
              value={chosen[name]}
              onChange={value => navigation.setParams({ [name]: value })}
              {...filter}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <Screen
      title={t(`${texts}.title`)}
      subtitle={chosen.contractId && t('records.ofContract')}
      actions={actions}
      toolbar={!isBare && toolbar}
      scroll={false}
      floating={
        canWrite &&
        !offersFirst && <AddButton label={t(`${texts}.add`)} onPress={add} />
      }
    >
      <PagedList
        list={list}
        empty={untouched ? nothingYet : nothingFound}
        {...(isBare && {
          ListFooterComponent: <OtherWays actions={actions} />,
        })}
        renderItem={record => (
          <Card flush>
            <ListRow
              icon={icon}
              title={nameOf(record)}
              onPress={() => open(formScreen, { id: record.id })}
              {...row(record, { t, format })}
            />
          </Card>
        )}
      />
    </Screen>
  );
};

// Drawn up into the empty state's padding, under its own button.
const styles = StyleSheet.create({
  otherWay: { alignSelf: 'center', marginTop: -40 },
});

export default RecordList;
