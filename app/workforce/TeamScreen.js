import { useTranslation } from 'react-i18next';
import { useSubjectFigures } from '../../services/api/workforce';
import { Loaded, Screen } from '../components';
import AttendanceTab from './AttendanceTab';
import FiguresTab from './FiguresTab';
import MemberTable from './MemberTable';
import OpenLoad from './OpenLoad';
import PageTabs from './PageTabs';
import ScopeBar, { TASK_FILTERS } from './ScopeBar';
import usePageTab from './usePageTab';
import useScope from './useScope';

const TABS = ['figures', 'members', 'attendance'];

const TeamScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { tab, openTab, scrollRef } = usePageTab(TABS[0]);
  const subject = { teamId: params.id };
  const choices = useScope({ ...params, ...subject });
  const query = useSubjectFigures(subject, choices.scope);

  const page = summary =>
    tab === 'members' ? (
      <MemberTable members={summary.members} params={choices.params} />
    ) : (
      <FiguresTab
        summary={summary}
        scope={choices.scope}
        outdated={query.outdated}
      />
    );

  return (
    <Screen
      title={query.data?.name ?? t('common.screen.Workforce')}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      tabs={<PageTabs tabs={TABS} value={tab} onChange={openTab} />}
    >
      {tab === 'members' && <OpenLoad teamId={params.id} />}
      {tab === 'attendance' ? (
        <AttendanceTab subject={subject} />
      ) : (
        <>
          <ScopeBar choices={choices} offered={TASK_FILTERS} />
          <Loaded query={query}>{page}</Loaded>
        </>
      )}
    </Screen>
  );
};

export default TeamScreen;
