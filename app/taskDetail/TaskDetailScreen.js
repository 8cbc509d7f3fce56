import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../domain/taskMoves';
import { useTask, useTimeline } from '../../services/outbox';
import { useSession } from '../../services/session';
import { EmptyState, Loaded, Screen, useOpen } from '../components';
import BlockedSheet from '../myTasks/BlockedSheet';
import StepButtons from '../myTasks/StepButtons';
import useSteps from '../myTasks/useSteps';
import SupervisorActions from '../tasks/SupervisorActions';
import Composer from './Composer';
import Facts from './Facts';
import Stops from './Stops';
import Timeline from './Timeline';
import Whereabouts from './Whereabouts';

const TaskDetailScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const isWorker = useSession().user?.role === 'worker';
  const query = useTask(route.params.id);
  const timeline = useTimeline(route.params.id);
  const open = useOpen();
  const steps = useSteps();
  const scroller = useRef(null);
  const task = query.record;

  const footer = task && (
    <>
      {isWorker && isOpen(task.status) && (
        <StepButtons large task={task} steps={steps} />
      )}
      {!isWorker && <SupervisorActions task={task} />}
      <Composer
        task={task}
        writes={!isWorker}
        onSent={() =>
          requestAnimationFrame(() => scroller.current?.scrollToEnd())
        }
      />
    </>
  );

  return (
    <Screen
      title={t('myTasks.detail.title')}
      subtitle={task?.reference}
      actions={[
        task?.needsAttention && {
          icon: 'file-tray-full-outline',
          label: t('myTasks.outbox.title'),
          onPress: () => open('Outbox'),
        },
      ]}
      scrollRef={scroller}
      onRefresh={() => Promise.all([query.refetch(), timeline.refetch()])}
      footer={footer}
    >
      {isWorker && query.error?.status === 404 ? (
        <EmptyState
          icon="swap-horizontal"
          title={t('myTasks.gone.title')}
          hint={t('myTasks.gone.hint')}
          action={{
            title: t('myTasks.gone.back'),
            onPress: () => navigation.popTo('Tabs'),
          }}
        />
      ) : (
        <Loaded query={query} shape="card">
          {() => (
            <>
              <Facts task={task} />
              {task.stops.length > 0 && (
                <Stops task={task} ticks={isWorker && isOpen(task.status)} />
              )}
              <Whereabouts task={task} events={timeline.events} />
              <Timeline task={task} timeline={timeline} />
            </>
          )}
        </Loaded>
      )}
      <BlockedSheet steps={steps} />
    </Screen>
  );
};

export default TaskDetailScreen;
