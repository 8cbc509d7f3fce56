import { useTranslation } from 'react-i18next';
import { FigureRow, useFormat } from '../components';

const RouteFigures = ({ tour }) => {
  const { t } = useTranslation();
  const { number, distance, duration } = useFormat();
  return (
    <FigureRow
      figures={[
        { label: t('routes.stops'), value: number(tour.stops.length) },
        { label: t('routes.distance'), value: distance(tour.distanceM) },
        { label: t('routes.time'), value: duration(tour.durationS) },
      ]}
    />
  );
};

export default RouteFigures;
