import { useTranslation } from 'react-i18next';
import contracts from '../../services/api/contracts';
import { Loaded, Screen, UnderlinedTabs, useOpen } from '../components';
import ContractActions from '../contracts/ContractActions';
import ScheduleTab from '../contracts/ScheduleTab';
import CalendarTab from './CalendarTab';
import DashboardTab from './DashboardTab';
import StatementTab from './StatementTab';

const TABS = {
  dashboard: DashboardTab,
  schedule: ScheduleTab,
  calendar: CalendarTab,
  statement: StatementTab,
};
const NAMES = Object.keys(TABS);

const ContractDetailScreen = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const query = contracts.useOne(params.id);
  const contract = query.record;
  const tab = NAMES.includes(params.tab) ? params.tab : 'dashboard';
  const Tab = TABS[tab];
  return (
    <Screen
      title={contract?.number ?? t('common.screen.Contracts')}
      subtitle={contract?.beneficiaryName}
      scroll={!contract || ['dashboard', 'calendar'].includes(tab)}
      actions={
        contract && [
          {
            icon: 'time-outline',
            label: t('contracts.history.title'),
            onPress: () => open('ContractHistory', { id: contract.id }),
          },
          <ContractActions key="actions" contract={contract} />,
        ]
      }
      tabs={
        contract && (
          <UnderlinedTabs
            tabs={NAMES.map(value => ({
              value,
              label: t(`contractFigures.tab.${value}`),
            }))}
            value={tab}
            onChange={value => navigation.setParams({ tab: value })}
          />
        )
      }
    >
      <Loaded query={query}>{record => <Tab contract={record} />}</Loaded>
    </Screen>
  );
};

export default ContractDetailScreen;
