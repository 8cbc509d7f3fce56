import { useTranslation } from 'react-i18next';
import { canMove } from '../../domain/taskMoves';
import { Button, Row } from '../components';
import { themedStyles } from '../config/theme';

/** A task's next step, and Blocked. With `byStops`, a route's next step is its next stop. */
const StepButtons = ({ task, steps, large, byStops }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  const nextStep = () => {
    if (task.status !== 'in_progress') {
      const name = task.status === 'blocked' ? 'resume' : 'start';
      return {
        title: t(`myTasks.step.${name}`),
        icon: 'play',
        variant: large ? 'primary' : 'secondary',
        onPress: () => steps.start(task),
      };
    }
    const stop = byStops && task.stops.find(({ doneAt }) => !doneAt);
    return stop
      ? {
          title: t('myTasks.step.tick', { order: stop.order }),
          icon: 'checkmark',
          onPress: () => steps.tick(task, stop),
        }
      : {
          title: t('myTasks.step.done'),
          icon: 'checkmark-circle',
          variant: 'success',
          onPress: () => steps.finish(task),
        };
  };

  return (
    <Row align="stretch">
      <Button fill large={large} disabled={steps.resting} {...nextStep()} />
      {canMove(task.status, 'blocked') && (
        <Button
          variant="danger"
          icon="hand-left-outline"
          title={t('myTasks.step.blocked')}
          onPress={() => steps.setBlocking(task)}
          style={styles.blocked}
        />
      )}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  blocked: {
    maxWidth: '45%',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

export default StepButtons;
