import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useContainerReadings } from '../../../services/api/telemetry';
import { Column, LineChart, Loaded, Text, useFormat } from '../../components';
import { space, useTheme } from '../../config/theme';
import useDirectionMark from '../../i18n/useDirectionMark';
import { Subheading } from './parts';

const FillHistory = ({ containerId, thresholdPct }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const mark = useDirectionMark();
  const { tones } = useTheme();
  const readings = useContainerReadings(containerId);
  const title = t('map.container.history');

  const chart = items =>
    items.length < 2 ? (
      <Text color="muted">{t('map.container.fewReadings')}</Text>
    ) : (
      <LineChart
        label={title}
        height={150}
        data={items.map(({ at, fillPct }) => ({ at: new Date(at), fillPct }))}
        xKey="at"
        series={[{ key: 'fillPct', label: t('map.filter.fill') }]}
        curve="linear"
        yDomain={{ min: 0, max: 100 }}
        formatXLabel={at => mark + format.shortDate(new Date(at).toISOString())}
        labelMinGap={24}
        referenceLines={[
          {
            y: thresholdPct,
            color: tones.danger.fill,
            strokeDasharray: [4, 4],
          },
        ]}
      />
    );

  return (
    <Column gap={space.xs}>
      <Subheading>{title}</Subheading>
      <Loaded compact query={readings} count={1}>
        {chart}
      </Loaded>
    </Column>
  );
};

export default memo(FillHistory);
