import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crew } from '../../services/api/crew';
import { useSubjectFigures } from '../../services/api/workforce';
import { useSession } from '../../services/session';
import { Loaded, Screen, useNow } from '../components';
import AttendanceTab from './AttendanceTab';
import CrewCard from './CrewCard';
import FiguresTab from './FiguresTab';
import GiveWorkSheet from './GiveWorkSheet';
import PageTabs from './PageTabs';
import ScopeBar, { TASK_FILTERS } from './ScopeBar';
import usePageTab from './usePageTab';
import useScope from './useScope';

const TABS = ['figures', 'attendance'];

const RightNow = ({ id }) => {
  const now = useNow();
  const { record: worker } = crew.useOne(id);
  const [giving, setGiving] = useState(false);
  if (!worker) return null;
  return (
    <>
      <CrewCard worker={worker} now={now} onGive={() => setGiving(true)} />
      {giving && (
        <GiveWorkSheet worker={worker} onClose={() => setGiving(false)} />
      )}
    </>
  );
};

const WorkerScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const isStaff = useSession().user.role !== 'worker';
  const { tab, openTab, scrollRef } = usePageTab(
    params.day ? 'attendance' : 'figures',
  );
  const choices = useScope(params);
  const subject = { userId: params.id };
  const query = useSubjectFigures(subject, choices.scope);
  const filters = choices.filters.teamId
    ? ['teamId', ...TASK_FILTERS]
    : TASK_FILTERS;

  return (
    <Screen
      title={
        isStaff
          ? (query.data?.name ?? t('common.screen.Workforce'))
          : t('workforce.own.title')
      }
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      tabs={<PageTabs tabs={TABS} value={tab} onChange={openTab} />}
    >
      {tab === 'attendance' ? (
        <AttendanceTab subject={subject} firstDay={params.day} />
      ) : (
        <>
          {isStaff && <RightNow id={params.id} />}
          <ScopeBar choices={choices} offered={isStaff ? filters : []} />
          <Loaded query={query}>
            {summary => (
              <FiguresTab
                summary={summary}
                scope={{ ...choices.scope, ...subject }}
                outdated={query.outdated}
              />
            )}
          </Loaded>
        </>
      )}
    </Screen>
  );
};

export default WorkerScreen;
