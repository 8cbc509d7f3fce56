import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MB } from '../../domain/schemas/imports';
import { outlineFile } from '../../services/api/imports';
import zones from '../../services/api/zones';
import { pickDocument } from '../../services/device/documents';
import {
  Button,
  errorText,
  ListRow,
  MenuGroup,
  Notice,
  Screen,
  UnderlinedTabs,
} from '../components';

const GUIDE = {
  containers: {
    format: 'document-text-outline',
    position: 'location-outline',
    again: 'repeat-outline',
  },
  zones: {
    format: 'document-text-outline',
    shapes: 'shapes-outline',
    again: 'repeat-outline',
  },
};

const FileStep = ({ kinds, kind, onKind, onRead }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [reading, setReading] = useState(false);
  const [failure, setFailure] = useState(null);
  const zoneList = zones.useList({ limit: 1 });
  const noZones =
    !zoneList.isLoading && !zoneList.error && zoneList.items.length === 0;

  const switchTo = next => {
    if (reading) return;
    setFailure(null);
    onKind(next);
  };

  const choose = async () => {
    setFailure(null);
    let file;
    try {
      file = await pickDocument();
      if (!file) return;
      if (file.size > MAX_IMPORT_BYTES) {
        const message = t('messages.error.import_too_big', {
          max: MAX_IMPORT_MB,
        });
        setFailure({ title: file.name, message });
        return;
      }
      setReading(true);
      onRead({ file, outline: await dispatch(outlineFile(kind, file)) });
    } catch (error) {
      setFailure({ title: file?.name, message: errorText(error) });
    } finally {
      setReading(false);
    }
  };

  return (
    <Screen
      title={t('common.screen.Import')}
      subtitle={t('imports.step.file')}
      tabs={
        kinds.length > 1 && (
          <UnderlinedTabs
            tabs={kinds.map(value => ({
              value,
              label: t(`imports.kind.${value}`),
            }))}
            value={kind}
            onChange={switchTo}
          />
        )
      }
      footer={
        <>
          {failure && <Notice tone="danger" {...failure} />}
          <Button
            writes
            icon="folder-open-outline"
            title={t(reading ? 'imports.reading' : 'imports.chooseFile')}
            loading={reading}
            onPress={choose}
          />
        </>
      }
    >
      {kind === 'containers' && noZones && (
        <Notice
          tone="warning"
          message={t('imports.zonesFirst')}
          action={{
            title: t('imports.importZones'),
            onPress: () => switchTo('zones'),
          }}
        />
      )}
      <MenuGroup
        title={t(`imports.guide.${kind}.title`)}
        hint={t('imports.nothingSavedYet')}
      >
        {Object.entries(GUIDE[kind]).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`imports.guide.${kind}.${topic}`)}
            subtitle={t(`imports.guide.${kind}.${topic}Hint`)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
};

export default FileStep;
