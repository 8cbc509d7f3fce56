import { useTranslation } from 'react-i18next';
import { doneBetween } from '../../domain/homeFigures';
import { LineChart, Section, useFormat, useOpen } from '../components';

const CompletionChart = ({ days }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const title = t('home.chart.title');
  const total = days.reduce((sum, { done }) => sum + done, 0);
  const data = days.map(({ day, done }) => ({
    weekday: format.weekday(day),
    done,
  }));
  const spoken = days.map(
    ({ day, done }) => `${format.weekday(day, 'long')} ${done}`,
  );
  const openTasks = () =>
    open('TaskList', { title, ...doneBetween(days[0].day, days.at(-1).day) });
  return (
    <Section
      title={title}
      hint={t('home.chart.total', { total: format.number(total) })}
      action={total > 0 && { title: t('home.chart.open'), onPress: openTasks }}
    >
      <LineChart
        height={160}
        label={`${title}: ${format.list(spoken)}`}
        data={data}
        xKey="weekday"
        series={[{ key: 'done', label: title }]}
      />
    </Section>
  );
};

export default CompletionChart;
