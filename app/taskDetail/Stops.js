import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { tickStop } from '../../services/outbox';
import {
  Divider,
  Icon,
  ListRow,
  Section,
  Text,
  useAction,
  useFormat,
} from '../components';
import { radius, themedStyles } from '../config/theme';

/** A route task's stops, which can be ticked and unticked if it `ticks`. */
const Stops = ({ task, ticks }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { run } = useAction();
  const done = task.stops.filter(stop => stop.doneAt).length;

  const tickable = stop => ({
    role: 'checkbox',
    'aria-checked': Boolean(stop.doneAt),
    label: t('myTasks.stops.label', { order: stop.order, code: stop.code }),
    onPress: () => run(() => dispatch(tickStop(task, stop, !stop.doneAt))),
  });

  return (
    <Section
      flush
      title={t('myTasks.stops.title')}
      hint={t('myTasks.stops.progress', { done, total: task.stops.length })}
    >
      {task.stops.map((stop, index) => (
        <Fragment key={stop.containerId}>
          {index > 0 && <Divider />}
          <ListRow
            title={stop.code}
            subtitle={
              stop.doneAt &&
              t('myTasks.doneAt', { time: format.time(stop.doneAt) })
            }
            chevron={false}
            leading={
              <View style={styles.order}>
                <Text variant="label" tone="neutral" align="center">
                  {stop.order}
                </Text>
              </View>
            }
            trailing={
              (ticks || stop.doneAt) && (
                <Icon
                  name={stop.doneAt ? 'checkmark-circle' : 'ellipse-outline'}
                  color={stop.doneAt ? 'success' : 'muted'}
                  size={32}
                />
              )
            }
            style={styles.stop}
            {...(ticks && tickable(stop))}
          />
        </Fragment>
      ))}
    </Section>
  );
};

const useStyles = themedStyles(({ tones }) => ({
  stop: { minHeight: 62 },
  order: {
    minWidth: 32,
    minHeight: 32,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
}));

export default Stops;
