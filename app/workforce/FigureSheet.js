import { useTranslation } from 'react-i18next';
import { hasFewTasks } from '../../domain/workforce';
import { useSession } from '../../services/session';
import {
  Card,
  Column,
  ListRow,
  Notice,
  Row,
  Sheet,
  Text,
  useFormat,
} from '../components';
import { FIGURE_LOOK, useFigureFormat } from './figures';
import { TASK_FILTERS } from './ScopeBar';
import useOpenTasks from './useOpenTasks';

const SET_LOOK = {
  completed: { icon: 'checkmark-done-outline', tone: 'success' },
  on_time: { icon: 'checkmark-circle-outline', tone: 'success' },
  late: { icon: 'time-outline', tone: 'warning' },
  missed: { icon: 'alarm-outline', tone: 'danger' },
  active: { icon: 'play-circle-outline', tone: 'accent' },
  crew: { icon: 'people-outline', tone: 'brand' },
  blocked: { icon: 'hand-left-outline', tone: 'warning' },
  on_site: { icon: 'location-outline', tone: 'success' },
  off_site: { icon: 'navigate-outline', tone: 'warning' },
};
const FROM_SHIFTS = ['shiftS', 'activeSharePct'];

/** One figure: its value beside the last period's, how it is made, and its tasks. */
const FigureSheet = ({ figure, summary, scope, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const show = useFigureFormat();
  const { user } = useSession();
  const { totals, previous, name } = summary;
  const openTasks = useOpenTasks(scope, name);
  const sets = Object.entries(FIGURE_LOOK[figure].sets(totals)).filter(
    ([, size]) => size !== 0,
  );
  const period = (row, range, color) => (
    <Column fill gap={0}>
      <Text variant="display" color={color}>
        {show.figure(figure, row)}
      </Text>
      <Text variant="caption" color="muted">
        {format.range(range.from, range.to)}
      </Text>
    </Column>
  );

  return (
    <Sheet
      title={t(`workforce.figure.${figure}.name`)}
      subtitle={name}
      onClose={onClose}
    >
      <Row>
        {period(totals, summary, 'text')}
        {period(previous, previous, 'muted')}
      </Row>
      <Text>{t(`workforce.figure.${figure}.how`)}</Text>
      {hasFewTasks(totals, figure) && (
        <Notice tone="warning" message={t('workforce.fewTasksNotice')} />
      )}
      {FROM_SHIFTS.includes(figure) &&
        TASK_FILTERS.some(filter => scope[filter]) && (
          <Notice message={t('workforce.shiftsUnfiltered')} />
        )}
      {sets.length > 0 && (
        <Card flush>
          {sets.map(([set, size]) => (
            <ListRow
              key={set}
              chevron
              title={t(`workforce.set.${set}`)}
              trailing={
                size && <Text variant="heading">{format.number(size)}</Text>
              }
              onPress={() => {
                onClose();
                openTasks(set);
              }}
              {...SET_LOOK[set]}
            />
          ))}
        </Card>
      )}
      {sets.length > 0 && user.role === 'worker' && (
        <Text variant="caption" color="muted">
          {t('workforce.handedOn')}
        </Text>
      )}
    </Sheet>
  );
};

export default FigureSheet;
