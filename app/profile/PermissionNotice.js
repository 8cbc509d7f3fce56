import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import {
  notificationPermission,
  requestNotificationPermission,
} from '../../services/device/notifications';
import { Notice, showResult } from '../components';

const PermissionNotice = () => {
  const { t } = useTranslation();
  const [permission, setPermission] = useState('granted');

  useEffect(() => {
    const check = () => notificationPermission().then(setPermission);
    check();
    // The user may be coming back from the system's settings.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);

  const ask = async () => {
    const answer = await requestNotificationPermission();
    setPermission(answer);
    if (answer === 'denied') {
      showResult({
        ok: false,
        title: t('profile.blocked'),
        message: t('profile.allowInSettings'),
      });
    }
  };

  if (permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('profile.blocked')}
      message={t('profile.blockedHint')}
      action={{ title: t('profile.allow'), onPress: ask }}
    />
  );
};

export default PermissionNotice;
