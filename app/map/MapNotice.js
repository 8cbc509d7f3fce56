import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../services/session';
import { Notice, useOpen } from '../components';
import { radius, space, themedStyles } from '../config/theme';
import { loadErrorText } from '../i18n/errorText';

/** Says why the map is bare, and what to do next. */
const MapNotice = ({ city: { error, retry, lists, records }, filters }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = useOpen();
  const isAdmin = useSession().user?.role === 'admin';
  const step = (key, onPress) => ({ title: t(key), onPress });

  const choose = () => {
    if (error)
      return {
        tone: 'danger',
        message: loadErrorText(error),
        action: step('common.retry', retry),
      };
    if (lists.zone.isLoading || lists.container.isLoading)
      return { icon: 'hourglass-outline', message: t('map.loading') };
    if (records.zone.length === 0)
      return {
        message: t('zones.empty'),
        action: step('zones.draw', () => open('ZoneEditor')),
      };
    if (records.container.length === 0)
      return {
        message: t('map.noContainers'),
        action: isAdmin && step('common.add', () => open('ContainerForm')),
      };
    if (filters.active && filters.counts.total === 0)
      return {
        message: t('map.noMatch'),
        action: step('map.clear', filters.clear),
      };
    return null;
  };

  const notice = choose();
  return (
    notice && (
      <View style={styles.place}>
        <Notice {...notice} style={styles.notice} />
      </View>
    )
  );
};

const useStyles = themedStyles(({ shadow }) => ({
  place: {
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.tile,
    boxShadow: shadow,
  },
}));

export default memo(MapNotice);
