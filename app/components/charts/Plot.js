import { BarChart, DonutChart, LineChart } from 'react-native-chart-kit/v2';
import { fonts, useTheme } from '../../config/theme';

const Plot = ({ kind, series, label, ...props }) => {
  const { colors, tones } = useTheme();
  const shared = {
    legend: false,
    accessibilityLabel: label,
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.border,
      axis: colors.border,
      text: colors.text,
      mutedText: colors.muted,
      typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
    },
  };
  if (kind === 'donut') {
    return (
      <DonutChart
        valueKey="value"
        labelKey="label"
        colors={props.data.map(slice => tones[slice.tone].fill)}
        innerRadiusRatio={0.68}
        {...shared}
        {...props}
      />
    );
  }

  const Chart = kind === 'line' ? LineChart : BarChart;
  const drawn = series.map(({ key, label: name, tone = 'brand', dashed }) => ({
    yKey: key,
    label: name,
    color: tones[tone].fill,
    strokeDasharray: dashed ? [5, 5] : undefined,
  }));
  return (
    <Chart series={drawn} showHorizontalGridLines {...shared} {...props} />
  );
};

export default Plot;
