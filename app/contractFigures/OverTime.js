import { useTranslation } from 'react-i18next';
import { daysBetween } from '../../domain/time';
import { LineChart, Section, useFormat } from '../components';
import useDirectionMark from '../i18n/useDirectionMark';

/** Running totals of planned and done tasks. A line needs two days. */
const OverTime = ({ points = [] }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const mark = useDirectionMark();
  if (points.length < 2) return null;
  const overAYear = daysBetween(points[0].day, points.at(-1).day) >= 365;
  const dayLabel = overAYear ? format.date : format.shortDate;
  const title = t('contractFigures.overTime');
  return (
    <Section title={title} hint={t('contractFigures.overTimeHint')}>
      <LineChart
        label={title}
        data={points}
        xKey="day"
        formatXLabel={day => mark + dayLabel(day)}
        curve="linear"
        series={[
          { key: 'planned', label: t('contractFigures.planned'), dashed: true },
          { key: 'done', label: t('contractFigures.done'), tone: 'success' },
        ]}
      />
    </Section>
  );
};

export default OverTime;
