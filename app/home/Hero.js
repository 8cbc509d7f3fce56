import { useTranslation } from 'react-i18next';
import { HOME_FIGURES } from '../../domain/homeFigures';
import { HeroTile, Row, Text, useFormat, useNow, useOpen } from '../components';

const LIST_SCREENS = {
  task: 'TaskList',
  container: 'Containers',
  vehicle: 'Vehicles',
};

// Holds a note's line, so that the page does not jump when the figures arrive.
const BLANK_NOTE = '\u00A0';

/** Today's five figures, each of which opens the list that it counts. */
const Hero = ({ summary }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const today = format.today(useNow());

  const tile = name => {
    const { list, filters } = HOME_FIGURES[name];
    const label = t(`home.figure.${name}`);
    return {
      label,
      value: format.number(summary?.[name]),
      onPress: () =>
        open(
          LIST_SCREENS[list],
          list === 'task' ? { title: label, ...filters } : filters,
        ),
    };
  };

  return (
    <>
      <Text variant="label" color="onHeaderMuted">
        {t('home.date', {
          weekday: format.weekday(today, 'long'),
          date: format.date(today),
        })}
      </Text>
      <Row align="stretch">
        <HeroTile {...tile('openTasks')} icon="clipboard-outline" />
        <HeroTile
          {...tile('overdueTasks')}
          icon="alarm-outline"
          alarm={summary?.overdueTasks > 0}
        />
        <HeroTile {...tile('doneToday')} icon="checkmark-circle-outline" />
      </Row>
      <Row align="stretch">
        <HeroTile
          {...tile('fullContainers')}
          icon="trash-outline"
          alarm={summary?.fullContainers > 0}
          note={
            summary
              ? t('home.threshold', {
                  percent: format.percent(summary.fullThresholdPct),
                })
              : BLANK_NOTE
          }
        />
        <HeroTile
          {...tile('onlineVehicles')}
          icon="bus-outline"
          note={
            summary
              ? t('home.fleet', { total: format.number(summary.vehicles) })
              : BLANK_NOTE
          }
        />
      </Row>
    </>
  );
};

export default Hero;
