import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_PHOTOS_PER_NOTE } from '../../domain/fieldLimits';
import { MAX_NOTE_LENGTH } from '../../domain/schemas/tasks';
import {
  attachPhotos,
  detachPhoto,
  sendDraft,
  typeNote,
  useDraft,
} from '../../services/outbox';
import {
  Column,
  errorText,
  Icon,
  IconButton,
  Input,
  Notice,
  Row,
  Tap,
} from '../components';
import { radius, space, themedStyles } from '../config/theme';
import Thumbnail from './Thumbnail';

const LINE_HEIGHT = 46;
const TALLEST = 120;

const Attachments = ({ ids, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <Row>
        {ids.map((id, index) => (
          <Tap
            key={id}
            label={t('myTasks.photo.remove', { number: index + 1 })}
            onPress={() => onRemove(id)}
          >
            <Thumbnail photo={{ id }} side={64} />
            <Icon
              name="close"
              size={18}
              color="onHeader"
              style={styles.cross}
            />
          </Tap>
        ))}
      </Row>
    </ScrollView>
  );
};

/** A note and photos for a task, kept as a draft until sent. `writes` needs the server. */
const Composer = ({ task, writes, onSent }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { note, photoIds } = useDraft(task.id);
  const [failure, setFailure] = useState(null);
  const [contentHeight, setContentHeight] = useState(0);
  // A phone's input grows with its text, and a browser's must be told to.
  const height = Platform.select({ web: note ? contentHeight : 0 });

  const attempt = (thunk, onDone) => {
    setFailure(null);
    dispatch(thunk).then(onDone, error => setFailure(errorText(error)));
  };

  const picker = (source, icon, style) => (
    <IconButton
      icon={icon}
      color="brand"
      label={t(`myTasks.photo.${source}`)}
      disabled={photoIds.length >= MAX_PHOTOS_PER_NOTE}
      onPress={() => attempt(attachPhotos(task.id, source))}
      style={style}
    />
  );

  return (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      {photoIds.length > 0 && (
        <Attachments
          ids={photoIds}
          onRemove={id => attempt(detachPhoto(task.id, id))}
        />
      )}
      <Row align="flex-end">
        {picker('camera', 'camera', [styles.round, styles.camera])}
        <Column fill>
          <Input
            multiline
            label={t('myTasks.detail.note')}
            placeholder={t('myTasks.detail.notePlaceholder')}
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={text => dispatch(typeNote(task.id, text))}
            onContentSizeChange={({ nativeEvent }) =>
              setContentHeight(nativeEvent.contentSize.height)
            }
            trailing={picker('library', 'images-outline', styles.library)}
            style={{ minHeight: LINE_HEIGHT, maxHeight: TALLEST, height }}
          />
        </Column>
        <IconButton
          icon="send"
          color="onBrand"
          label={t('myTasks.detail.send')}
          writes={writes}
          disabled={!note.trim() && photoIds.length === 0}
          onPress={() => attempt(sendDraft(task), onSent)}
          style={[styles.round, styles.send]}
        />
      </Row>
    </>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  round: { width: 48, height: 48 },
  camera: { backgroundColor: tones.brand.tint },
  send: { backgroundColor: colors.brand },
  library: { marginEnd: -space.sm },
  cross: {
    position: 'absolute',
    top: 3,
    end: 3,
    padding: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.header,
  },
}));

export default Composer;
