import { useTranslation } from 'react-i18next';
import {
  Column,
  Notice,
  ProgressBar,
  Row,
  Text,
  useFormat,
} from '../components';

/** Completion as a bar, with a tick at the share of the term that has passed. */
const Progress = ({
  figures: { completionPct, elapsedPct, atRisk },
  variant = 'figure',
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap={8}>
      <Row spread wrap>
        <Row>
          <Text variant={variant}>{format.percent(completionPct)}</Text>
          <Text color="muted">{t('contractFigures.completion')}</Text>
        </Row>
        <Text variant="caption" color="muted">
          {t('contractFigures.elapsed', {
            percent: format.percent(elapsedPct),
          })}
        </Text>
      </Row>
      <ProgressBar
        label={t('contractFigures.completion')}
        value={completionPct}
        marker={elapsedPct}
        tone={atRisk ? 'danger' : 'success'}
      />
      {atRisk && (
        <Notice
          tone="danger"
          title={t('contractFigures.atRisk')}
          message={t('contractFigures.atRiskHint')}
        />
      )}
    </Column>
  );
};

export default Progress;
