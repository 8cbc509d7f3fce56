import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeline } from '../../services/api/workforce';
import { useSession } from '../../services/session';
import {
  Card,
  EmptyState,
  Loaded,
  Section,
  useFormat,
  useOpen,
} from '../components';
import DayEntries from './DayEntries';
import DayLanes from './DayLanes';
import ShiftSheet from './ShiftSheet';

/** One day of a worker, entry by entry, or of a team, worker by worker. */
const DayTimeline = ({ subject, day }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { userId } = subject;
  const mayCorrect = useSession().user.role !== 'worker' && Boolean(userId);
  const query = useTimeline(subject, day);
  const [editing, setEditing] = useState(null);

  const content = ({ lanes, crewTasks }) => {
    if (lanes.length === 0) {
      return (
        <Card>
          <EmptyState
            compact
            icon="moon-outline"
            title={t('workforce.day.empty')}
            hint={t('workforce.day.emptyHint')}
          />
        </Card>
      );
    }
    const openWorker = ({ id }) => open('WorkerFigures', { id, day });
    return (
      <>
        <Card>
          <DayLanes
            lanes={lanes}
            day={day}
            onLanePress={userId ? undefined : openWorker}
          />
        </Card>
        {userId && (
          <DayEntries
            lane={lanes[0]}
            day={day}
            crewTasks={crewTasks}
            onCorrect={mayCorrect && setEditing}
          />
        )}
      </>
    );
  };

  return (
    <Section
      bare
      title={format.list([format.weekday(day, 'long'), format.shortDate(day)])}
      action={
        mayCorrect && {
          writes: true,
          icon: 'add',
          title: t('workforce.correct.add'),
          onPress: () => setEditing({ userId }),
        }
      }
    >
      <Loaded compact count={1} query={query.outdated ? {} : query}>
        {content}
      </Loaded>
      {editing && (
        <ShiftSheet
          shift={editing}
          day={day}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
};

export default DayTimeline;
