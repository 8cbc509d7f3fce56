import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { arrangeRows } from '../../domain/workforce';
import { crew, crewTeams } from '../../services/api/crew';
import {
  Avatar,
  EmptyState,
  IconTile,
  Loaded,
  Section,
  useFormat,
  useOpen,
} from '../components';
import MeterRow from './MeterRow';
import { FewTasksFootnote, TableHead, TableRow } from './tableRows';
import useTable from './useTable';

/** How the team's open tasks are spread over its members, and what is still shared. */
export const OpenLoad = ({ teamId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const members = crew.useAll({ teamId });
  const { record: team } = crewTeams.useOne(teamId);

  const meters = workers => {
    const holders = [
      ...(team ? [team] : []),
      ...[...workers].sort((a, b) => b.openTasks - a.openTasks),
    ];
    const most = Math.max(1, ...holders.map(holder => holder.openTasks));
    return holders.map(({ id, name, state, openTasks }) => (
      <MeterRow
        key={id}
        leading={
          state ? (
            <Avatar name={name} />
          ) : (
            <IconTile icon="people-outline" tone="accent" size={40} />
          )
        }
        title={state ? name : t('workforce.load.shared')}
        note={state && t(`workforce.state.${state}`)}
        value={format.number(openTasks)}
        bar={{
          value: (openTasks / most) * 100,
          tone: state === 'off' ? 'neutral' : 'brand',
        }}
        onPress={() =>
          open('TaskList', { title: name, assigneeId: id, status: 'open' })
        }
      />
    ));
  };

  return (
    <Section
      flush
      title={t('workforce.load.title')}
      hint={
        team &&
        t('workforce.load.onShift', {
          present: team.onShiftCount,
          all: team.memberCount,
        })
      }
    >
      <Loaded compact query={members} shape="row">
        {meters}
      </Loaded>
    </Section>
  );
};

/** Each member's share of the team's figures, former members included. */
export const MemberTable = ({ members, params }) => {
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
