import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhoto } from '../../services/api/photos';
import {
  Column,
  Direction,
  IconButton,
  Row,
  Text,
  useFormat,
} from '../components';
import { space, themedStyles, useTheme } from '../config/theme';
import ZoomableImage from './ZoomableImage';

const Photo = ({ photo, label }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const full = usePhoto(photo, 'full');
  const small = usePhoto(photo, 'thumbnail');
  const uri = full.uri ?? small.uri;
  if (uri) return <ZoomableImage uri={uri} label={label} />;
  return full.failed ? (
    <Text color="onHeaderMuted" align="center">
      {t('myTasks.photo.unavailable')}
    </Text>
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.onHeader}
    />
  );
};

/** A task's photos, one at a time. `onShow` gets another's id, or null to close. */
const PhotoViewer = ({ photos, shownId, onShow }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const index = photos.findIndex(photo => photo.id === shownId);
  if (index < 0) return null;
  const photo = photos[index];
  const title = t('myTasks.photo.position', {
    number: index + 1,
    total: photos.length,
  });

  const step = (name, icon, other) => (
    <IconButton
      icon={icon}
      color="onHeader"
      label={t(`myTasks.photo.${name}`)}
      disabled={!other}
      onPress={() => onShow(other.id)}
      style={styles.step}
    />
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onShow(null)}
    >
      <GestureHandlerRootView
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Direction>
          <Row style={styles.bar}>
            <Column fill gap={0}>
              <Text variant="heading" color="onHeader" role="heading">
                {title}
              </Text>
              <Text variant="caption" color="onHeaderMuted">
                {format.line(photo.userName, format.dateTime(photo.at))}
              </Text>
            </Column>
            <IconButton
              icon="close"
              color="onHeader"
              label={t('common.close')}
              onPress={() => onShow(null)}
            />
          </Row>
          <View style={styles.stage}>
            <Photo key={photo.id} photo={photo} label={title} />
          </View>
          {photos.length > 1 && (
            <Row gap={space.xl} style={[styles.bar, styles.steps]}>
              {step('previous', 'chevron-back', photos[index - 1])}
              {step('next', 'chevron-forward', photos[index + 1])}
            </Row>
          )}
        </Direction>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.header },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  steps: { justifyContent: 'center' },
  step: { width: 72, height: 52, backgroundColor: colors.headerTile },
}));

export default PhotoViewer;
