import { useEffect, useId, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../config/theme';
import Button from './Button';
import { dialogStore } from './dialogs';
import Direction from './Direction';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

const TOAST_MS = 3000;
const LOOKS = {
  question: { icon: 'help', tone: 'brand' },
  danger: { icon: 'warning-outline', tone: 'danger' },
  success: { icon: 'checkmark', tone: 'success' },
  failure: { icon: 'close', tone: 'danger' },
};

const Dialog = ({
  kind,
  title,
  message,
  danger,
  look = danger ? 'danger' : kind,
  confirmLabel,
  cancelLabel,
  answer,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const asks = kind === 'question';
  const heading = title ?? t(`common.dialog.${kind}`);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={heading}
      onRequestClose={() => answer(false)}
    >
      <Direction style={styles.scrim}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <View style={styles.mark}>
            <IconTile round size={64} {...LOOKS[look]} />
          </View>
          <Text variant="title" role="heading" align="center">
            {heading}
          </Text>
          {Boolean(message) && (
            <Text color="muted" align="center">
              {message}
            </Text>
          )}
          <Button
            title={confirmLabel ?? t(asks ? 'common.confirm' : 'common.ok')}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
            style={styles.answer}
          />
          {asks && (
            <Button
              variant="plain"
              title={cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
          )}
        </ScrollView>
      </Direction>
    </Modal>
  );
};

const Toast = ({ toast }) => {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + space.sm;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dialogStore.update(() => ({ toast: null })),
      TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View style={[styles.toastLine, { top }]}>
      <Row role="status" style={styles.toast}>
        <Icon
          name={toast.ok ? 'checkmark-circle' : 'alert-circle'}
          color="onHeader"
        />
        <Text variant="label" color="onHeader" style={styles.toastText}>
          {toast.message}
        </Text>
      </Row>
    </View>
  );
};

/** The app and each open sheet hold one. Only the newest draws, as iOS presents from the top. */
const DialogHost = () => {
  const id = useId();
  const { dialogs, toast, hosts } = useSyncExternalStore(
    dialogStore.subscribe,
    dialogStore.read,
  );
  useEffect(() => {
    dialogStore.update(state => ({ hosts: [...state.hosts, id] }));
    return () =>
      dialogStore.update(state => {
        const left = state.hosts.filter(host => host !== id);
        return left.length > 0
          ? { hosts: left }
          : { hosts: [], dialogs: [], toast: null };
      });
  }, [id]);

  if (hosts[hosts.length - 1] !== id) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {dialogs.length > 0 && <Dialog {...dialogs[0]} />}
    </>
  );
};

const useStyles = themedStyles(({ colors, shadow }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 320,
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: 20 },
  mark: { alignItems: 'center', paddingVertical: space.xs },
  answer: { marginTop: space.sm },
  toastLine: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.tabBar,
    boxShadow: shadow,
  },
  toastText: { flexShrink: 1 },
}));

export default DialogHost;
