import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { acknowledge } from '../../services/api/alerts';
import {
  Button,
  Card,
  ChoiceMark,
  Column,
  Icon,
  ListRow,
  Row,
  Text,
  useAction,
  useFormat,
  useOpen,
} from '../components';
import { NOTIFICATION_KIND_LOOK } from '../config/looks';
import { size, space } from '../config/theme';

const SCREEN_OF = {
  task: id => ['TaskDetail', { id }],
  container: containerId => ['Map', { containerId }],
  vehicle: vehicleId => ['Map', { vehicleId }],
};

const Note = ({ icon, tone, children }) => (
  <Row gap={6}>
    <Icon name={icon} size={15} color="muted" tone={tone} />
    <Text variant="caption" color="muted" tone={tone} style={styles.fill}>
      {children}
    </Text>
  </Row>
);

const AcknowledgeButton = ({ alert }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy } = useAction();
  return (
    <Button
      writes
      variant="plain"
      icon="checkmark"
      title={t('alerts.acknowledge')}
      label={t('alerts.acknowledgeOne', { message: alert.message })}
      loading={busy}
      onPress={() => run(() => dispatch(acknowledge(alert.id)))}
    />
  );
};

/** Opens what the alert is about, or while `selection` is active, ticks it. */
const AlertCard = ({ alert, selection }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { kind, refType, refId, ackAt, resolvedAt } = alert;
  const selected = Boolean(selection.has(alert)) && !ackAt;
  const choose = ackAt ? undefined : () => selection.toggle(alert);
  const control = selection.active
    ? {
        role: 'checkbox',
        'aria-checked': selected,
        onPress: choose,
        trailing: choose && <ChoiceMark multiple selected={selected} />,
      }
    : {
        onPress: () => open(...SCREEN_OF[refType](refId)),
        onLongPress: choose,
      };

  return (
    <Card flush selected={selected}>
      <ListRow
        {...NOTIFICATION_KIND_LOOK[kind]}
        title={t(`messages.notificationKind.${kind}`)}
        subtitle={alert.message}
        style={styles.summary}
        {...control}
      />
      <Row style={styles.footer}>
        <Column fill gap={0} style={styles.notes}>
          <Note icon="time-outline">{format.dateTime(alert.createdAt)}</Note>
          {resolvedAt && (
            <Note icon="checkmark-circle-outline" tone="success">
              {t('alerts.resolved', { time: format.dateTime(resolvedAt) })}
            </Note>
          )}
          {ackAt && (
            <Note icon="checkmark-done">
              {t('alerts.acknowledgedBy', {
                name: alert.ackByName,
                time: format.dateTime(ackAt),
              })}
            </Note>
          )}
        </Column>
        {!ackAt && !selection.active && (
          <AcknowledgeButton key={alert.id} alert={alert} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { paddingTop: space.md, paddingBottom: 0 },
  footer: {
    minHeight: size.target + space.xs,
    paddingStart: space.gutter,
    paddingEnd: space.sm,
  },
  notes: { paddingVertical: space.sm },
});

export default AlertCard;
