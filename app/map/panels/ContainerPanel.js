import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { MINUTE_MS } from '../../../domain/time';
import containers from '../../../services/api/containers';
import {
  Button,
  Column,
  ContainerStatusPill,
  Fact,
  Notice,
  ProgressBar,
  Row,
  Text,
  useAction,
  useFormat,
  useOpen,
} from '../../components';
import { space } from '../../config/theme';
import { CONDITION_LOOK } from '../conditions';
import FillHistory from './FillHistory';
import Panel from './Panel';
import { CreateTaskHere, OpenTasks } from './parts';

const Gauge = ({ container: { fillPct, fillAt }, tone, thresholdPct }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap={space.xs}>
      <Row spread align="baseline">
        <Text variant="figure" tone={tone}>
          {format.percent(fillPct)}
        </Text>
        <Text variant="caption" color="muted">
          {t('map.container.read', { ago: format.relative(fillAt) })}
        </Text>
      </Row>
      <ProgressBar
        value={fillPct}
        marker={thresholdPct}
        tone={tone}
        height={10}
      />
    </Column>
  );
};

const ContainerPanel = ({ record: container, city, frame }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const dispatch = useDispatch();
  const { run, busy } = useAction();
  const { id, zoneId, damaged, fullAt, fillPct, lastEmptiedAt } = container;
  const condition = city.conditionOf(container);
  const thresholdPct = city.settings?.fullThresholdPct;
  const status = condition === 'offline' ? condition : container.status;
  const forecast = fullAt !== null && condition !== 'offline';
  const dueNow = Date.parse(fullAt) < city.now + 30 * MINUTE_MS;

  return (
    <Panel
      frame={frame}
      title={container.code}
      subtitle={format.line(
        t(`messages.containerType.${container.type}`),
        container.zoneName,
      )}
      badge={condition !== 'unknown' && <ContainerStatusPill status={status} />}
      footer={
        <CreateTaskHere
          city={city}
          place={container}
          params={{ containerId: id, zoneId }}
        />
      }
    >
      {fillPct === null ? (
        <Notice
          tone="neutral"
          message={t(
            `map.container.${container.sensorId ? 'noReading' : 'noSensor'}`,
          )}
        />
      ) : (
        <Gauge
          container={container}
          tone={CONDITION_LOOK[condition].tone}
          thresholdPct={thresholdPct}
        />
      )}
      {forecast && (
        <Fact
          icon="trending-up"
          label={t('map.container.likelyFull')}
          value={dueNow ? t('map.container.anyTime') : format.dateTime(fullAt)}
        />
      )}
      <Fact
        icon="refresh-outline"
        label={t('map.container.lastEmptied')}
        value={format.dateTime(lastEmptiedAt)}
      />
      <OpenTasks city={city} filter={{ containerId: id }} />
      {fillPct !== null && (
        <FillHistory containerId={id} thresholdPct={thresholdPct} />
      )}
      <Row>
        <Button
          fill
          writes
          variant={damaged ? 'secondary' : 'danger'}
          title={t(`map.container.${damaged ? 'markRepaired' : 'markDamaged'}`)}
          loading={busy}
          onPress={() =>
            run(() => dispatch(containers.update(id, { damaged: !damaged })))
          }
        />
        <Button
          fill
          variant="secondary"
          title={t('map.details')}
          onPress={() => open('ContainerForm', { id })}
        />
      </Row>
    </Panel>
  );
};

export default ContainerPanel;
