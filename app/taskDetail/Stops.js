import { Fragment, memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch } from 'react-redux';
import { tickStop } from '../../services/outbox';
import {
  Divider,
  Icon,
  ListRow,
  Section,
  StopNumber,
  useAction,
  useFormat,
} from '../components';

const isSameRow = (a, b) =>
  a.onToggle === b.onToggle && shallowEqual(a.stop, b.stop);

// Only the ticked row redraws, so the tick shows at once on a slow phone.
const StopRow = memo(function StopRow({ stop, onToggle }) {
  const { t } = useTranslation();
  const format = useFormat();

  const { order, code, doneAt } = stop;
  const checkbox = onToggle && {
    role: 'checkbox',
    'aria-checked': Boolean(doneAt),
    label: t('myTasks.stops.label', { order, code }),
    onPress: () => onToggle(stop),
  };
  return (
    <ListRow
      title={code}
      subtitle={doneAt && t('myTasks.doneAt', { time: format.time(doneAt) })}
      chevron={false}
      leading={<StopNumber order={order} />}
      trailing={
        (onToggle || doneAt) && (
          <Icon
            name={doneAt ? 'checkmark-circle' : 'ellipse-outline'}
            color={doneAt ? 'success' : 'muted'}
            size={32}
          />
        )
      }
      style={styles.stop}
      {...checkbox}
    />
  );
}, isSameRow);

/** A route task's stops, which can be ticked and unticked if it `ticks`. */
const Stops = ({ task, ticks }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run } = useAction();
  const done = task.stops.filter(stop => stop.doneAt).length;

  const toggle = useRef(null);
  useEffect(() => {
    toggle.current = stop =>
      run(() => dispatch(tickStop(task, stop, !stop.doneAt)));
  });
  const onToggle = useCallback(stop => toggle.current(stop), []);

  return (
    <Section
      flush
      title={t('myTasks.stops.title')}
      hint={t('myTasks.stops.progress', { done, total: task.stops.length })}
    >
      {task.stops.map((stop, index) => (
        <Fragment key={stop.containerId}>
          {index > 0 && <Divider />}
          <StopRow stop={stop} onToggle={ticks ? onToggle : null} />
        </Fragment>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({ stop: { minHeight: 62 } });

export default Stops;
