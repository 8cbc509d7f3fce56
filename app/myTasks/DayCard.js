import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useOutboxCounts } from '../../services/outbox';
import { endShift, startShift, useShift } from '../../services/shift';
import {
  askToConfirm,
  Column,
  Icon,
  ProgressBar,
  Row,
  Tap,
  Text,
  useAction,
  useFormat,
  useOpen,
} from '../components';
import { radius, size, space, themedStyles } from '../config/theme';

const Capsule = ({ icon, label, solid, onPress }) => {
  const styles = useStyles();
  const color = solid ? 'onCapsule' : 'onHeader';
  return (
    <Tap
      label={label}
      onPress={onPress}
      style={[styles.capsule, solid && styles.solid]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} style={styles.shrink}>
        {label}
      </Text>
    </Tap>
  );
};

const OutboxLink = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const { waiting, attention } = useOutboxCounts();
  const settled =
    attention > 0 ? 'myTasks.outbox.title' : 'myTasks.day.allSent';
  return (
    <Capsule
      icon={waiting > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
      label={
        waiting > 0 ? t('myTasks.day.waiting', { count: waiting }) : t(settled)
      }
      onPress={() => open('Outbox')}
    />
  );
};

const ShiftBar = ({ now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { run } = useAction();
  const { startedAt, tracking } = useShift(now);

  const end = async () => {
    const seconds = Math.max(0, (Date.now() - Date.parse(startedAt)) / 1000);
    const sure = await askToConfirm({
      title: t('myTasks.shift.endQuestion'),
      message: t('myTasks.shift.endMessage', {
        duration: format.duration(seconds),
      }),
      confirmLabel: t('myTasks.shift.end'),
    });
    if (sure) await run(() => dispatch(endShift()));
  };

  return (
    <Row>
      <Column fill gap={0}>
        <Text variant="label" color="onHeader">
          {startedAt
            ? t('myTasks.shift.since', { time: format.time(startedAt) })
            : t('myTasks.shift.off')}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {t(`myTasks.shift.${tracking === 'on' ? 'sharing' : 'notSharing'}`)}
        </Text>
      </Column>
      <Capsule
        solid={!startedAt}
        icon={startedAt ? 'stop-circle-outline' : 'time-outline'}
        label={t(startedAt ? 'myTasks.shift.end' : 'myTasks.shift.start')}
        onPress={startedAt ? end : () => run(() => dispatch(startShift()))}
      />
    </Row>
  );
};

/** The day's progress, the state of the outbox and the shift. `day` is null until known. */
const DayCard = ({ day, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const progress = day
    ? t('myTasks.day.progress', {
        done: format.number(day.done),
        total: format.number(day.total),
      })
    : format.number(null);
  return (
    <View style={styles.card}>
      <Row>
        <Column fill gap={0}>
          <Text variant="figure" color="onHeader">
            {progress}
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {t('myTasks.day.doneToday')}
          </Text>
        </Column>
        <OutboxLink />
      </Row>
      <ProgressBar
        onHeader
        tone="success"
        label={t('myTasks.day.doneToday')}
        value={day?.total ? (100 * day.done) / day.total : 0}
      />
      <ShiftBar now={now} />
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.header,
  },
  capsule: {
    minHeight: size.target,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.headerTile,
  },
  solid: { backgroundColor: colors.capsule },
  shrink: { flexShrink: 1 },
}));

export default DayCard;
