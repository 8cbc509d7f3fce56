import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useContractDashboardQuery } from '../../services/api/contractFigures';
import {
  Card,
  ContractStatusPill,
  Fact,
  FigureRow,
  Loaded,
  ProgressBar,
  Row,
  Section,
  Tap,
  Text,
  useFormat,
  useOpen,
} from '../components';
import { size } from '../config/theme';
import IncompleteTasks from './IncompleteTasks';
import OverTime from './OverTime';
import Progress from './Progress';
import RecentMisses from './RecentMisses';

const LISTS = {
  zones: 'Zones',
  facilities: 'Facilities',
  containers: 'Containers',
  routes: 'Routes',
};
const PLANNED = 'open,done';

const Agreement = ({ contract }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('contracts.agreement')}>
      <Fact label={t('contracts.field.status')}>
        <ContractStatusPill status={contract.status} />
      </Fact>
      <Fact
        label={t('contracts.term')}
        value={format.range(contract.startDate, contract.endDate)}
      />
      <Fact
        label={t('contracts.field.valueHalalas')}
        value={format.money(contract.valueHalalas)}
      />
    </Section>
  );
};

const Dashboard = ({ contract, figures }) => {
  const contractId = contract.id;
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const openTasks = (title, filters) => () =>
    open('TaskList', {
      title,
      contractId,
      contractDayTo: figures.today,
      ...filters,
    });
  const figure = (name, status, tone) => {
    const label = t(`contractFigures.${name}`);
    return {
      label,
      tone,
      value: format.number(figures[name]),
      onPress: openTasks(label, { status }),
    };
  };
  return (
    <>
      <Card>
        <Progress figures={figures} variant="display" />
        <FigureRow
          figures={[
            figure('planned', PLANNED),
            figure('done', 'done', 'success'),
            figure('incompleteCount', 'open'),
          ]}
        />
      </Card>
      <Card flush>
        <RecentMisses
          contractId={contractId}
          count={figures.recentlyMissed}
          today={figures.today}
        />
      </Card>
      <OverTime points={figures.overTime} />
      <Section title={t('contractFigures.byService')}>
        {figures.byServiceType.length === 0 && (
          <Text color="muted">{t('contractFigures.nothingDue')}</Text>
        )}
        {figures.byServiceType.map(({ serviceType, done, planned, pct }) => {
          const name = t(`messages.serviceType.${serviceType}`);
          return (
            <Tap
              key={serviceType}
              style={styles.bar}
              onPress={openTasks(name, { serviceType, status: PLANNED })}
            >
              <Row spread>
                <Text variant="label">{name}</Text>
                <Text color="muted">
                  {t('contractFigures.doneOf', {
                    done: format.number(done),
                    planned: format.number(planned),
                  })}
                </Text>
              </Row>
              <ProgressBar label={name} value={pct} />
            </Tap>
          );
        })}
      </Section>
      <Section title={t('contractFigures.covers')}>
        <FigureRow
          figures={Object.entries(LISTS).map(([kind, screen]) => ({
            label: t(`contractFigures.${kind}`),
            value: format.number(figures.linked[kind]),
            tone: 'brand',
            onPress: () => open(screen, { contractId }),
          }))}
        />
      </Section>
      <Agreement contract={contract} />
      <IncompleteTasks
        filters={{ contractId, contractDayTo: figures.today, status: 'open' }}
      />
    </>
  );
};

const DashboardTab = ({ contract }) => (
  <Loaded query={useContractDashboardQuery(contract.id)}>
    {figures => <Dashboard contract={contract} figures={figures} />}
  </Loaded>
);

const styles = StyleSheet.create({ bar: { minHeight: size.target, gap: 6 } });

export default DashboardTab;
