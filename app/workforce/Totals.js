import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { hasFewTasks } from '../../domain/workforce';
import { changeOf } from '../../domain/workforceTrend';
import { Card, Icon, Row, Tap, Text, useFormat } from '../components';
import { size, space, themedStyles, typeScale } from '../config/theme';
import { FIGURE_LOOK, useFigureFormat } from './figures';
import FigureSheet from './FigureSheet';
import Trend from './Trend';

const ARROWS = { '-1': 'arrow-down', 1: 'arrow-up' };
const VERDICTS = { '-1': 'danger', 1: 'success' };
const SIZES = ['figure', 'title', 'heading', 'label'];
const DIGIT_WIDTH_EM = 0.56;
const ARABIC_LETTER = /[\u0621-\u064A]/g;

// The Arabic letter for hours is as wide as two digits.
const widthInDigits = text => text.replace(ARABIC_LETTER, '00').length;

/** The largest type in which the longest value fits a third of the card. */
const useValueVariant = values => {
  const { width, fontScale } = useWindowDimensions();
  const room =
    (Math.min(width, size.column) - 2 * space.gutter) / 3 - 2 * space.md;
  const longest = Math.max(...values.map(widthInDigits));
  const fits = variant =>
    longest * DIGIT_WIDTH_EM * typeScale[variant].fontSize * fontScale <= room;
  return SIZES.find(fits) ?? SIZES.at(-1);
};

/** What stands under a figure: a warning of few tasks, or else its change. */
const useRemark = (figure, { totals, previous }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (hasFewTasks(totals, figure))
    return { text: t('workforce.fewTasks'), tone: 'warning' };
  const change =
    !hasFewTasks(previous, figure) && changeOf(figure, totals, previous);
  if (!change) return {};
  const sign = Math.sign(change.amount);
  if (sign === 0) return { text: t('workforce.change.none') };
  const count = Math.abs(change.amount);
  const text =
    change.unit === 'percent'
      ? format.percent(count)
      : t(`workforce.change.${change.unit}`, { count });
  return {
    text,
    spoken: t(`workforce.change.${sign > 0 ? 'up' : 'down'}`, { by: text }),
    icon: ARROWS[sign],
    tone: VERDICTS[sign * FIGURE_LOOK[figure].better],
  };
};

const Total = ({ figure, value, variant, summary, paired, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, spoken = text, icon, tone } = useRemark(figure, summary);
  const name = t(`workforce.figure.${figure}.short`);
  return (
    <Tap
      label={[`${name}: ${value}`, spoken].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.total, paired && styles.paired]}
    >
      <Row gap={2}>
        <Text variant="caption" color="muted" style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-forward" size={12} color="outline" />
      </Row>
      <Text variant={variant} weight="bold">
        {value}
      </Text>
      {Boolean(text) && (
        <Row gap={2}>
          {icon && <Icon name={icon} size={12} color="muted" tone={tone} />}
          <Text variant="caption" weight="medium" color="muted" tone={tone}>
            {text}
          </Text>
        </Row>
      )}
    </Tap>
  );
};

/** A grid of totals, three across, and their trend. Each opens its explanation and its tasks. */
const Totals = ({ figures, summary, scope, withTrend, wide }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [explained, setExplained] = useState(null);
  const show = useFigureFormat();
  const values = figures.map(figure => show.figure(figure, summary.totals));
  const variant = useValueVariant(values);
  const { from, to } = summary.previous;
  // The last four go two by two where one would stand alone.
  const firstPaired = figures.length - (figures.length % 3 === 1 ? 4 : 0);
  return (
    <Card flush style={wide && styles.sideBySide}>
      <View style={wide && styles.half}>
        <View style={styles.grid}>
          {figures.map((figure, index) => (
            <Total
              key={figure}
              figure={figure}
              value={values[index]}
              variant={variant}
              summary={summary}
              paired={index >= firstPaired}
              onPress={() => setExplained(figure)}
            />
          ))}
        </View>
        <Text variant="caption" color="muted" style={styles.footnote}>
          {t(
            `workforce.compared.${summary.to < format.today() ? 'whole' : 'soFar'}`,
            { range: format.range(from, to) },
          )}
        </Text>
      </View>
      {withTrend && (
        <Trend
          trend={summary.trend}
          height={wide ? 160 : 124}
          style={[styles.trend, wide && styles.half]}
        />
      )}
      {explained && (
        <FigureSheet
          figure={explained}
          summary={summary}
          scope={scope}
          onClose={() => setExplained(null)}
        />
      )}
    </Card>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  // The card clips the last column's rule.
  grid: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, marginEnd: -1 },
  total: {
    flexBasis: '33%',
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
  },
  paired: { flexBasis: '49%' },
  footnote: { paddingHorizontal: space.md, paddingVertical: 6 },
  sideBySide: { flexDirection: 'row' },
  name: { flex: 1 },
  half: { flex: 1 },
  trend: { paddingHorizontal: space.md, paddingBottom: space.md },
}));

export default Totals;
