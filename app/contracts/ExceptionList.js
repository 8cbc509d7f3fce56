import { useTranslation } from 'react-i18next';
import { useContractSeasonsQuery } from '../../services/api/contracts';
import {
  AddButton,
  Card,
  Icon,
  ListRow,
  MenuGroup,
  PagedList,
  useFormat,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import { describeException, EXCEPTION_LOOK } from './exceptionWords';
import useWords from './useWords';

// A moon sighting moves a season by a day or so, so any overlap counts as having it.
const covers = (exception, season) =>
  exception.action === season.action &&
  exception.from <= season.to &&
  season.from <= exception.to;

const Seasons = ({ contractId, exceptions }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const seasons = useContractSeasonsQuery(contractId).data?.items ?? [];
  return (
    <MenuGroup
      title={t('contracts.exception.seasons')}
      hint={t('contracts.exception.seasonsHint')}
    >
      {seasons
        .filter(season => !exceptions.some(each => covers(each, season)))
        .map(({ key, year, from, to, action }) => {
          const label = t(`messages.season.${key}`, { year });
          return (
            <ListRow
              writes
              key={from}
              title={label}
              subtitle={format.range(from, to)}
              icon={EXCEPTION_LOOK[action].icon}
              tone="neutral"
              trailing={<Icon name="add-circle" size={26} color="brand" />}
              onPress={() =>
                open('ExceptionForm', { contractId, label, from, to, action })
              }
            />
          );
        })}
    </MenuGroup>
  );
};

const ExceptionList = ({
  contract: { id: contractId, status },
  list,
  header,
}) => {
  const { t } = useTranslation();
  const tools = { t, words: useWords(), format: useFormat() };
  const open = useOpen();
  const editable = status !== 'ended';
  return (
    <>
      <PagedList
        list={list}
        header={header}
        empty={{
          compact: true,
          icon: 'calendar-outline',
          title: t('contracts.exception.empty'),
          hint: editable && t('contracts.exception.emptyHint'),
        }}
        renderItem={exception => (
          <Card flush>
            <ListRow
              title={exception.label}
              subtitle={describeException(exception, tools)}
              onPress={
                editable
                  ? () =>
                      open('ExceptionForm', { contractId, id: exception.id })
                  : undefined
              }
              {...EXCEPTION_LOOK[exception.action]}
            />
          </Card>
        )}
        ListFooterComponent={
          editable ? (
            <Seasons contractId={contractId} exceptions={list.items} />
          ) : null
        }
        ListFooterComponentStyle={{ paddingTop: space.xl }}
      />
      {editable && (
        <AddButton
          label={t('contracts.exception.add')}
          onPress={() => open('ExceptionForm', { contractId })}
        />
      )}
    </>
  );
};

export default ExceptionList;
