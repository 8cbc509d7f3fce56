import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useConnection } from '../../services/connection';
import { useSession } from '../../services/session';
import { size, space } from '../config/theme';
import useFormat from '../i18n/useFormat';
import Notice from './Notice';

/** Its colour spans the window, and its words keep to the screen's column unless that is `wide`. */
const OfflineBanner = ({ wide }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useSession();
  const { online, lastSyncedAt, retry } = useConnection();
  const { width } = useWindowDimensions();
  if (online) return null;

  const margin = wide ? 0 : Math.max(0, width - size.column) / 2;
  const staffMessage = lastSyncedAt
    ? t('common.offline.savedAt', { time: format.dateTime(lastSyncedAt) })
    : t('common.offline.readOnly');
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={
        user?.role === 'worker' ? t('common.offline.worker') : staffMessage
      }
      action={{ title: t('common.retry'), onPress: () => retry() }}
      style={[styles.banner, { paddingHorizontal: margin + space.gutter }]}
    />
  );
};

const styles = StyleSheet.create({
  banner: {
    borderRadius: 0,
    paddingVertical: 6,
  },
});

export default OfflineBanner;
