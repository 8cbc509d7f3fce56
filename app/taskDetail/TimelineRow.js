import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { siteCheckOf } from '../../domain/taskMoves';
import {
  Column,
  IconTile,
  Pill,
  Row,
  Tap,
  Text,
  useFormat,
} from '../components';
import { radius, space, themedStyles } from '../config/theme';
import { ENTRY_STATE_LOOK, lookOf, nameAction } from '../myTasks/entryLooks';
import lateArrival from './lateArrival';
import Thumbnail from './Thumbnail';

const statesOf = ({ kind, unsent, refusal, conflict, applied }) =>
  [
    unsent && 'waiting',
    refusal && 'refused',
    conflict && kind === 'move' && 'conflict',
    applied === false && 'notApplied',
  ].filter(Boolean);

const Marks = ({ event }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const states = statesOf(event);
  const { distanceM } = event;
  if (states.length === 0 && distanceM == null) return null;
  // A Start is often made on the way, so only finished work is flagged.
  const isProof =
    event.kind === 'stop' ||
    (event.kind === 'move' && event.toStatus === 'done');
  const offSite = isProof && siteCheckOf(distanceM) === 'off_site';
  return (
    <Row wrap gap={6}>
      {distanceM != null && (
        <Pill
          icon="location-outline"
          tone={offSite ? 'warning' : 'neutral'}
          label={t(`myTasks.detail.${offSite ? 'offSite' : 'distance'}`, {
            distance: format.distance(distanceM),
          })}
        />
      )}
      {states.map(state => (
        <Pill
          key={state}
          {...ENTRY_STATE_LOOK[state]}
          label={t(
            state === 'conflict'
              ? 'messages.timeline.conflict'
              : `myTasks.state.${state}`,
          )}
        />
      ))}
    </Row>
  );
};

/** What an edit changed, or why the system cancelled a task. */
const explain = (t, format, details) => {
  if (details?.previous) {
    const names = Object.keys(details.previous).map(field =>
      t(`myTasks.detail.field.${field}`),
    );
    return format.list([...new Set(names)]);
  }
  return ['plan', 'contract_ended'].includes(details?.cause)
    ? t(`myTasks.detail.cause.${details.cause}`)
    : null;
};

const TimelineRow = ({ event, isLast, onViewPhoto }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { kind, at, receivedAt, details, note, photos, refusal } = event;
  const explanation = explain(t, format, details);
  const byline = [
    kind !== 'created' && (event.userName ?? t('myTasks.detail.automatic')),
    format.dateTime(at),
    lateArrival(t, format, at, receivedAt),
  ];

  return (
    <Row role="listitem" gap={space.md} align="stretch">
      <View style={styles.rail}>
        <IconTile round size={32} {...lookOf(kind, event.toStatus)} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column fill gap={6} style={!isLast && styles.spaced}>
        <Column gap={0}>
          <Text variant="label">
            {photos?.length > 1
              ? t('myTasks.action.photos')
              : nameAction(t, kind, { ...details, ...event })}
          </Text>
          <Text variant="caption" color="muted">
            {format.line(...byline)}
          </Text>
        </Column>
        {explanation && <Text color="muted">{explanation}</Text>}
        {Boolean(note) && (
          <View style={styles.note}>
            <Text selectable>{note}</Text>
          </View>
        )}
        {photos && (
          <Row wrap>
            {photos.map((photo, index) => (
              <Tap
                key={photo.id}
                label={t('myTasks.photo.open', { number: index + 1 })}
                onPress={() => onViewPhoto(photo.id)}
              >
                <Thumbnail photo={photo} side={84} />
              </Tap>
            ))}
          </Row>
        )}
        <Marks event={event} />
        {refusal && (
          <Text variant="caption" color="danger" role="alert">
            {refusal.message}
          </Text>
        )}
      </Column>
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.gutter },
  note: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));

// A route's timeline is long, and grows with every tick.
export default memo(TimelineRow);
