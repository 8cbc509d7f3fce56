import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { importFile } from '../../services/api/imports';
import {
  Button,
  errorText,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Text,
  useFormat,
  useOpen,
  useStepBack,
} from '../components';
import Outcome from './Outcome';

const LISTS = { containers: 'Containers', zones: 'Zones' };

const Progress = ({ done, total }) => {
  const { t } = useTranslation();
  const { number } = useFormat();
  const label = total
    ? t('imports.progress', { done: number(done), total: number(total) })
    : t('imports.reading');
  return (
    <>
      <Text variant="label" align="center" role="status">
        {label}
      </Text>
      <ProgressBar value={total && (100 * done) / total} label={label} />
    </>
  );
};

/** What the file would do, then the import itself and what it did. */
const PreviewStep = ({ kind, upload, preview, onBack, onRestart }) => {
  const { t } = useTranslation();
  const { number } = useFormat();
  const dispatch = useDispatch();
  const open = useOpen();
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  const [result, setResult] = useState(null);
  const count = preview.created + preview.updated;
  useStepBack(!progress && !result, onBack);

  const start = async () => {
    setFailure(null);
    setProgress({ done: 0, total: 0 });
    try {
      const { file, choices } = upload;
      setResult(await dispatch(importFile(kind, file, choices, setProgress)));
    } catch (error) {
      // Earlier batches may be stored, which the usual "Nothing was saved" would deny.
      const cause = error.status >= 500 ? null : errorText(error);
      setFailure({ title: cause, message: t('imports.interrupted') });
    } finally {
      setProgress(null);
    }
  };

  const footer = () => {
    if (progress) return <Progress {...progress} />;
    if (result) {
      return (
        <Row>
          <Button
            fill
            variant="secondary"
            title={t('imports.another')}
            onPress={onRestart}
          />
          <Button
            fill
            title={t(`imports.open.${kind}`)}
            onPress={() => open(LISTS[kind])}
          />
        </Row>
      );
    }
    return (
      <>
        {failure && <Notice tone="danger" {...failure} />}
        <Row>
          <Button
            variant="secondary"
            title={t('imports.changeColumns')}
            onPress={onBack}
          />
          <Button
            fill
            writes
            title={t(`imports.start.${kind}`, { count, number: number(count) })}
            disabled={count === 0}
            onPress={start}
          />
        </Row>
      </>
    );
  };

  return (
    <Screen
      title={t('common.screen.Import')}
      subtitle={result ? upload.file.name : t('imports.step.preview')}
      scroll={false}
      footer={footer()}
    >
      <Outcome
        key={Boolean(result)}
        outcome={result ?? preview}
        finished={Boolean(result)}
      />
    </Screen>
  );
};

export default PreviewStep;
