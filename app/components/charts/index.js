import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useTheme } from '../../config/theme';
import useFormat from '../../i18n/useFormat';
import Column from '../Column';
import Direction from '../Direction';
import lazyPart from '../lazyPart';
import Row from '../Row';
import Tap from '../Tap';
import Text from '../Text';

const DONUT_SIZE = 132;

export const loadCharts = () => import('./Plot');
const Plot = lazyPart(loadCharts);

export const Dot = ({ tone = 'brand', size: width = 10 }) => (
  <View
    style={{
      width,
      height: width,
      borderRadius: width / 2,
      backgroundColor: useTheme().tones[tone].fill,
    }}
  />
);

export const Legend = ({ items }) => (
  <Row wrap gap={space.md}>
    {items.map(({ label, tone }) => (
      <Row key={label} gap={6}>
        <Dot tone={tone} />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Row>
    ))}
  </Row>
);

const AxisChart = ({ height = 200, series, ...props }) => {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const heightOf = point => {
    const values = series.map(({ key }) => point[key] ?? 0);
    return props.mode === 'stacked'
      ? values.reduce((sum, value) => sum + value, 0)
      : Math.max(...values);
  };
  // A lower axis would be marked in parts of a task.
  const top = Math.max(4, ...props.data.map(heightOf));
  return (
    <Column gap={space.sm}>
      <Direction
        ltr
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Plot
            width={width}
            height={height}
            series={series}
            yDomain={{ min: 0, max: top, nice: true }}
            formatYLabel={value => format.number(value, 1)}
            {...props}
          />
        )}
      </Direction>
      {series.length > 1 && <Legend items={series} />}
    </Column>
  );
};

/**
 * Both take `label` (read aloud), `data`, `xKey` and `series: [{key, label, tone?, dashed?}]`.
 * Other props go to react-native-chart-kit.
 */
export const LineChart = props => (
  <AxisChart
    kind="line"
    curve="monotone"
    area={props.series.length === 1}
    showDots={props.data.length <= 14}
    {...props}
  />
);

export const BarChart = props => (
  <AxisChart kind="bar" barRadius={4} {...props} />
);

/** `slices` is `[{label, value, tone, selected?, onPress?}]`; a legend row can filter. */
export const DonutChart = ({ label, slices, centerLabel }) => {
  const format = useFormat();
  const total = slices.reduce((sum, slice) => sum + slice.value, 0);
  const drawn =
    total > 0
      ? slices.filter(slice => slice.value > 0)
      : [{ label, value: 1, tone: 'neutral' }];
  return (
    <Row gap={space.gutter}>
      <Direction ltr style={styles.donut}>
        <Plot
          kind="donut"
          label={label}
          data={drawn}
          width={DONUT_SIZE}
          height={DONUT_SIZE}
          centerLabel=""
        />
        <View style={styles.centre}>
          <Text variant="figure">{format.number(total)}</Text>
          {Boolean(centerLabel) && (
            <Text variant="caption" color="muted" style={styles.centreLabel}>
              {centerLabel}
            </Text>
          )}
        </View>
      </Direction>
      <Column fill gap={0}>
        {slices.map(slice => (
          <Tap
            key={slice.label}
            role="checkbox"
            aria-checked={Boolean(slice.selected)}
            onPress={slice.onPress}
            style={[styles.entry, slice.onPress && styles.target]}
          >
            <Dot tone={slice.tone} />
            <Text
              weight={slice.selected ? 'bold' : 'regular'}
              color={slice.selected ? 'brand' : 'text'}
              style={styles.fill}
            >
              {slice.label}
            </Text>
            <Text variant="label">{format.number(slice.value)}</Text>
          </Tap>
        ))}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  donut: { width: DONUT_SIZE, height: DONUT_SIZE },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centreLabel: { marginTop: -6 },
  entry: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  target: { minHeight: size.target },
  fill: { flex: 1 },
});
