import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FIGURES, MIN_SAMPLE } from '../../domain/workforce';
import {
  Column,
  EmptyState,
  Notice,
  Section,
  ServiceTypeTile,
  useFormat,
} from '../components';
import { space } from '../config/theme';
import {
  GROUP_FIGURES,
  RIDER_FIGURES,
  ridesAlong,
  useFigureFormat,
} from './figures';
import MeterRow from './MeterRow';
import Totals from './Totals';
import useOpenTasks from './useOpenTasks';

// A bar at the typical time reaches its middle, so one twice as slow fills it.
const TYPICAL_MARK = 50;

const ServiceSplit = ({ rows, openTasks }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const show = useFigureFormat();
  return (
    <Section
      flush
      title={t('workforce.services.title')}
      hint={t('workforce.services.hint')}
    >
      {rows.map(({ serviceType, tasksCompleted: count, medianS, typicalS }) => (
        <MeterRow
          key={serviceType}
          leading={<ServiceTypeTile serviceType={serviceType} size={40} />}
          title={t(`messages.serviceType.${serviceType}`)}
          value={show.duration(medianS)}
          note={format.line(
            t('workforce.tasks', { count }),
            t('workforce.services.typical', { time: show.duration(typicalS) }),
          )}
          bar={{
            value: (medianS / Math.max(typicalS, 1)) * TYPICAL_MARK,
            marker: TYPICAL_MARK,
            tone: count < MIN_SAMPLE ? 'neutral' : 'brand',
          }}
          onPress={() => openTasks('completed', { serviceType })}
        />
      ))}
      {rows.length === 0 && (
        <EmptyState
          compact
          icon="checkmark-done-outline"
          title={t('workforce.services.none')}
          hint={t('workforce.tryLongerRange')}
        />
      )}
    </Section>
  );
};

const BlockReasons = ({ rows, openTasks }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section flush title={t('workforce.blocks.title')}>
      {rows.map(({ reason, tasks }) => (
        <MeterRow
          key={reason}
          title={reason}
          value={format.number(tasks)}
          bar={{ value: (tasks / rows[0].tasks) * 100, tone: 'warning' }}
          onPress={() => openTasks('blocks', { reason })}
        />
      ))}
      {rows.length === 0 && (
        <EmptyState
          compact
          icon="hand-left-outline"
          title={t('workforce.blocks.none')}
        />
      )}
    </Section>
  );
};

const figuresFor = totals => {
  if (ridesAlong(totals)) return RIDER_FIGURES;
  return totals.crewTasks ? FIGURES : GROUP_FIGURES;
};

/** A worker's or a team's totals, trend and breakdowns. `scope` names which. */
const FiguresTab = ({ summary, scope, outdated }) => {
  const { t } = useTranslation();
  const openTasks = useOpenTasks(scope, summary.name);
  return (
    <Column
      gap={space.gutter}
      aria-busy={outdated}
      style={outdated && styles.faded}
    >
      <Totals
        withTrend
        figures={figuresFor(summary.totals)}
        summary={summary}
        scope={scope}
      />
      {ridesAlong(summary.totals) ? (
        <Notice message={t('workforce.ridesAlong')} />
      ) : (
        <ServiceSplit rows={summary.byServiceType} openTasks={openTasks} />
      )}
      <BlockReasons rows={summary.blockReasons} openTasks={openTasks} />
    </Column>
  );
};

const styles = StyleSheet.create({ faded: { opacity: 0.55 } });

export default FiguresTab;
