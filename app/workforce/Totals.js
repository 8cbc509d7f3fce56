import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasFewTasks } from '../../domain/workforce';
import { changeOf } from '../../domain/workforceTrend';
import { Card, Icon, Row, Tap, Text, useFormat } from '../components';
import { space, themedStyles } from '../config/theme';
import { FIGURE_LOOK, useFigureFormat } from './figures';
import FigureSheet from './FigureSheet';

const ARROWS = { '-1': 'arrow-down', 1: 'arrow-up' };
const VERDICTS = { '-1': 'danger', 1: 'success' };
const ROOMY_CHARACTERS = 8;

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
    change.unit === 'points'
      ? t('workforce.change.points', { count })
      : format.percent(count);
  return {
    text,
    spoken: t(`workforce.change.${sign > 0 ? 'up' : 'down'}`, { by: text }),
    icon: ARROWS[sign],
    tone: VERDICTS[sign * FIGURE_LOOK[figure].better],
  };
};

const Total = ({ figure, summary, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, spoken = text, icon, tone } = useRemark(figure, summary);
  const value = useFigureFormat().figure(figure, summary.totals);
  const name = t(`workforce.figure.${figure}.name`);
  return (
    <Tap
      label={[`${name}: ${value}`, spoken].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.total}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {t(`workforce.figure.${figure}.short`)}
      </Text>
      <Text variant={value.length > ROOMY_CHARACTERS ? 'title' : 'figure'}>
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

/** A grid of totals, three across. Each opens its explanation and its tasks. */
const Totals = ({ figures, summary, scope, style }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [explained, setExplained] = useState(null);
  const { from, to } = summary.previous;
  return (
    <Card flush style={style}>
      <View style={styles.grid}>
        {figures.map(figure => (
          <Total
            key={figure}
            figure={figure}
            summary={summary}
            onPress={() => setExplained(figure)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted" style={styles.footnote}>
        {t('workforce.comparedWith', { range: format.range(from, to) })}
      </Text>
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
  footnote: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));

export default Totals;
