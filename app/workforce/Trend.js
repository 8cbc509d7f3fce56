import { useTranslation } from 'react-i18next';
import { trendBars } from '../../domain/workforceTrend';
import { BarChart, Card, Text, useFormat } from '../components';

const TONES = { onTime: 'brand', late: 'warning', missed: 'danger' };

/** Tasks on time, late and missed, day by day. One day alone is no trend. */
const Trend = ({ trend, style }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekly, bars } = trendBars(trend);
  const title = t(`workforce.trend.${weekly ? 'weekly' : 'daily'}`);
  const hasTasks = bars.some(bar => bar.onTime + bar.late + bar.missed > 0);
  if (bars.length < 2 || !hasTasks) return null;
  const labelOf = bars.length > 7 ? format.shortDate : format.weekday;
  return (
    <Card style={style}>
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      <BarChart
        mode="stacked"
        height={140}
        barRadius={bars.length > 14 ? 1 : 3}
        label={title}
        data={bars.map(bar => ({ ...bar, day: labelOf(bar.day) }))}
        xKey="day"
        series={Object.entries(TONES).map(([key, tone]) => ({
          key,
          tone,
          label: t(`workforce.trend.${key}`),
        }))}
      />
    </Card>
  );
};

export default Trend;
