import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import notifications, { markRead } from '../../services/api/notifications';
import {
  Card,
  Column,
  ListRow,
  PagedList,
  Pill,
  Screen,
  Text,
  useAction,
  useFormat,
  useNow,
} from '../components';
import { NOTIFICATION_KIND_LOOK } from '../config/looks';
import { space } from '../config/theme';
import { useOpenNotification } from '../navigation/useNotificationTaps';

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const now = useNow();
  const { run } = useAction();
  const openNotification = useOpenNotification();
  const list = notifications.useList();

  const markAll = list.items.some(item => !item.readAt) && {
    icon: 'checkmark-done',
    label: t('profile.inbox.markAllRead'),
    writes: true,
    onPress: () => run(() => dispatch(markRead())),
  };

  return (
    <Screen
      title={t('common.screen.Notifications')}
      scroll={false}
      actions={[markAll]}
    >
      <PagedList
        list={list}
        empty={{
          icon: 'notifications-outline',
          title: t('profile.inbox.empty'),
          hint: t('profile.inbox.emptyHint'),
        }}
        renderItem={item => (
          <Card flush>
            <ListRow
              icon="notifications-outline"
              {...NOTIFICATION_KIND_LOOK[item.kind]}
              title={item.title}
              subtitle={item.body}
              onPress={() => openNotification(item)}
              trailing={
                <Column gap={space.xs} style={styles.when}>
                  <Text variant="caption" color="muted">
                    {format.relative(
                      item.createdAt,
                      Math.max(now, Date.parse(item.createdAt)),
                    )}
                  </Text>
                  {!item.readAt && (
                    <Pill tone="brand" label={t('profile.inbox.unread')} />
                  )}
                </Column>
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ when: { alignItems: 'flex-end' } });

export default NotificationsScreen;
