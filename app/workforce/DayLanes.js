import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOUR_MS, rangeBounds } from '../../domain/time';
import {
  Column,
  Direction,
  Legend,
  Tap,
  Text,
  useFormat,
  useNow,
} from '../components';
import { size, space, themedStyles, useTheme } from '../config/theme';

const TICKS = 4;

export const OUTCOME_TONES = {
  done: 'success',
  late: 'danger',
  blocked: 'warning',
  running: 'accent',
  stopped: 'neutral',
};

export const outcomeOf = ({ outcome, late }) => {
  if (late) return 'late';
  if (outcome === null) return 'running';
  return outcome in OUTCOME_TONES ? outcome : 'stopped';
};

/** The whole hours that hold everything drawn, in a number that the ticks divide. */
const hoursAround = (spans, { start, end }) => {
  const hourOf = ms => (Math.min(Math.max(ms, start), end) - start) / HOUR_MS;
  const first = Math.floor(hourOf(Math.min(...spans.map(([from]) => from))));
  const last = Math.ceil(hourOf(Math.max(...spans.map(([, to]) => to))));
  const hours = Math.ceil(Math.max(last - first, 1) / TICKS) * TICKS;
  const from = Math.max(0, Math.min(first, 24 - hours));
  return { origin: Number(start) + from * HOUR_MS, length: hours * HOUR_MS };
};

/** Each worker's day on one time axis: shifts as bands, and work as blocks on them. */
const DayLanes = ({ lanes, day, onLanePress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { tones } = useTheme();
  const now = useNow();
  const spanOf = ({ startedAt, endedAt }) => [
    Date.parse(startedAt),
    endedAt ? Date.parse(endedAt) : now,
  ];
  const stretches = lanes.flatMap(lane => lane.stretches);
  const { origin, length } = hoursAround(
    [...lanes.flatMap(lane => lane.shifts), ...stretches].map(spanOf),
    rangeBounds(day, day, format.timeZone),
  );
  const place = entry => {
    const [from, to] = spanOf(entry).map(ms =>
      Math.min(100, Math.max(0, ((ms - origin) / length) * 100)),
    );
    return { start: `${from}%`, width: `${Math.max(0, to - from)}%` };
  };
  const outcomes = Object.keys(OUTCOME_TONES).filter(outcome =>
    stretches.some(stretch => outcomeOf(stretch) === outcome),
  );

  return (
    <Column gap={space.sm}>
      {lanes.map(lane => (
        <Tap
          key={lane.id}
          onPress={onLanePress && (() => onLanePress(lane))}
          style={onLanePress && styles.target}
        >
          {onLanePress && (
            <Text variant="label" numberOfLines={1}>
              {lane.name}
            </Text>
          )}
          <Direction ltr aria-hidden style={styles.track}>
            {lane.shifts.map(shift => (
              <View key={shift.id} style={[styles.shift, place(shift)]} />
            ))}
            {lane.stretches.map(stretch => (
              <View
                key={stretch.taskId + stretch.startedAt}
                style={[
                  styles.stretch,
                  place(stretch),
                  {
                    backgroundColor:
                      tones[OUTCOME_TONES[outcomeOf(stretch)]].fill,
                  },
                ]}
              />
            ))}
          </Direction>
        </Tap>
      ))}
      <Direction ltr aria-hidden style={styles.axis}>
        {Array.from({ length: TICKS + 1 }, (_, tick) => (
          <Text key={tick} variant="caption" color="muted">
            {format.time(origin + (length * tick) / TICKS)}
          </Text>
        ))}
      </Direction>
      <Legend
        items={[
          { label: t('workforce.day.shift'), tone: 'brand' },
          ...outcomes.map(outcome => ({
            label: t(`workforce.day.outcome.${outcome}`),
            tone: OUTCOME_TONES[outcome],
          })),
        ]}
      />
    </Column>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  target: { minHeight: size.target, gap: 2 },
  track: {
    height: 28,
    // The hours' labels are centred under the track's ends.
    marginHorizontal: space.gutter,
    borderRadius: 6,
    backgroundColor: colors.page,
  },
  shift: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: tones.brand.fill,
    backgroundColor: tones.brand.tint,
  },
  stretch: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    minWidth: 2,
    borderRadius: 2,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));

export default DayLanes;
