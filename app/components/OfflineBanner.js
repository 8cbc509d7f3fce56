import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConnection } from '../../services/connection';
import { useSession } from '../../services/session';
import { space } from '../config/theme';
import useFormat from '../i18n/useFormat';
import Notice from './Notice';

const OfflineBanner = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useSession();
  const { online, lastSyncedAt, retry } = useConnection();
  if (online) return null;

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
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: {
    borderRadius: 0,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
});

export default OfflineBanner;
