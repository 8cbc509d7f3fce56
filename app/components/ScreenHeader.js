import { useNavigation } from '@react-navigation/native';
import { isValidElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../services/session';
import { size, space } from '../config/theme';
import useBell from '../navigation/useBell';
import { useOpen } from '../navigation/useOpen';
import Avatar, { initialsOf } from './Avatar';
import Column from './Column';
import IconButton from './IconButton';
import LogoTile from './LogoTile';
import Row from './Row';
import Tap from './Tap';
import Text from './Text';

const Titles = ({ title, subtitle, onNavy }) => (
  <Column fill gap={0}>
    <Text
      variant="title"
      role="heading"
      color={onNavy ? 'onHeader' : 'text'}
      numberOfLines={1}
    >
      {title}
    </Text>
    {Boolean(subtitle) && (
      <Text
        variant="caption"
        color={onNavy ? 'onHeaderMuted' : 'muted'}
        numberOfLines={1}
        style={styles.subtitle}
      >
        {subtitle}
      </Text>
    )}
  </Column>
);

/** Each action is the props of an `IconButton`, or a keyed element of its own. */
const Actions = ({ actions = [], color }) =>
  actions
    .filter(Boolean)
    .map(action =>
      isValidElement(action) ? (
        action
      ) : (
        <IconButton key={action.label} color={color} {...action} />
      ),
    );

/** The navy header of a tab: logo, title, bell and avatar. */
export const BrandHeader = ({ title, subtitle, actions }) => {
  const { t } = useTranslation();
  const { user, settings } = useSession();
  const open = useOpen();
  const { feed, badge } = useBell();
  const feedName = t(`common.screen.${feed}`);
  return (
    <Row gap={0} style={styles.brand}>
      <Row gap={10} style={styles.fill}>
        <LogoTile />
        <Titles onNavy title={title} subtitle={subtitle ?? settings?.name} />
      </Row>
      <Actions actions={actions} color="onHeader" />
      <IconButton
        icon="notifications-outline"
        color="onHeader"
        label={badge ? `${feedName}: ${badge}` : feedName}
        badge={badge}
        onPress={() => open(feed)}
      />
      <Tap
        label={`${t('common.myAccount')} (${initialsOf(user?.name)})`}
        onPress={() => open('Profile')}
        style={styles.avatar}
      >
        <Avatar name={user?.name} size={34} />
      </Tap>
    </Row>
  );
};

export const InnerHeader = ({ title, subtitle, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={0} style={styles.inner}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Row style={styles.titles}>
        <Titles title={title} subtitle={subtitle} />
      </Row>
      <Actions actions={actions} />
    </Row>
  );
};

const styles = StyleSheet.create({
  brand: { minHeight: 62, paddingStart: space.gutter, paddingEnd: space.md },
  inner: { minHeight: 55, paddingHorizontal: 6 },
  fill: { flex: 1 },
  titles: { flex: 1, paddingHorizontal: space.xs },
  subtitle: { marginTop: -3 },
  avatar: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
