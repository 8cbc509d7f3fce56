import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { trendBars } from '../../domain/workforceTrend';
import { BarChart, Text, useFormat } from '../components';

const TONES = { onTime: 'brand', late: 'warning', missed: 'danger' };

/** Tasks on time, late and missed, day by day. One day alone is no trend. */
const Trend = ({ trend, height, style }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekly, bars } = trendBars(trend);
  const title = t(`workforce.trend.${weekly ? 'weekly' : 'daily'}`);
  const hasTasks = bars.some(bar => bar.onTime + bar.late + bar.missed > 0);
  if (bars.length < 2 || !hasTasks) return null;
  // The axis runs left to right in Arabic too, where a month's name would reorder.
  const numeric = day => `${Number(day.slice(8))}/${Number(day.slice(5, 7))}`;
  const labelOf = bars.length > 7 ? numeric : format.weekday;
  return (
    <View style={style}>
      {weekly && <Text variant="label">{title}</Text>}
      <BarChart
        mode="stacked"
        height={height}
        yTickCount={3}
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
    </View>
  );
};

export default Trend;
