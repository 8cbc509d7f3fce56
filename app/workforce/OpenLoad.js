import { useTranslation } from 'react-i18next';
import { crew, crewTeams } from '../../services/api/crew';
import {
  Avatar,
  Card,
  IconTile,
  Loaded,
  Section,
  useFormat,
  useOpen,
} from '../components';
import MeterRow from './MeterRow';

/** How the team's open tasks are spread over its members, and what is still shared. */
const OpenLoad = ({ teamId }) => {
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
      bare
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
        {workers => <Card flush>{meters(workers)}</Card>}
      </Loaded>
    </Section>
  );
};

export default OpenLoad;
