import { useTranslation } from 'react-i18next';
import contracts from '../../services/api/contracts';
import { Column, Loaded, Row, Screen, UnderlinedTabs } from '../components';
import { themedStyles } from '../config/theme';
import ContractActions from '../contracts/ContractActions';
import HistoryTab from '../contracts/HistoryTab';
import ScheduleTab from '../contracts/ScheduleTab';
import CalendarTab from './CalendarTab';
import DashboardTab from './DashboardTab';
import StatementTab from './StatementTab';

const TABS = {
  dashboard: DashboardTab,
  schedule: ScheduleTab,
  calendar: CalendarTab,
  statement: StatementTab,
  history: HistoryTab,
};
const NAMES = Object.keys(TABS);

const ContractDetailScreen = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = contracts.useOne(params.id);
  const contract = query.record;
  const tab = NAMES.includes(params.tab) ? params.tab : 'dashboard';
  const Tab = TABS[tab];
  return (
    <Screen
      title={contract?.number ?? t('common.screen.Contracts')}
      subtitle={contract?.beneficiaryName}
      scroll={!contract || ['dashboard', 'calendar', 'statement'].includes(tab)}
      tabs={
        contract && (
          <Row gap={0} style={styles.bar}>
            <Column fill>
              <UnderlinedTabs
                tabs={NAMES.map(value => ({
                  value,
                  label: t(`contractFigures.tab.${value}`),
                }))}
                value={tab}
                onChange={value => navigation.setParams({ tab: value })}
              />
            </Column>
            <ContractActions contract={contract} />
          </Row>
        )
      }
    >
      <Loaded query={query}>{record => <Tab contract={record} />}</Loaded>
    </Screen>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card },
}));

export default ContractDetailScreen;
