import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/session';
import { Avatar, Card, ListRow, Screen, useOpen } from '../components';
import PlaceMenu from './PlaceMenu';

const MoreScreen = () => {
  const { t } = useTranslation();
  const { user } = useSession();
  const open = useOpen();
  return (
    <Screen title={t('common.screen.More')}>
      <Card flush>
        <ListRow
          leading={<Avatar name={user.name} size={48} />}
          title={user.name}
          subtitle={`${t(`messages.role.${user.role}`)} · ${t('common.screen.Profile')}`}
          onPress={() => open('Profile')}
        />
      </Card>
      <PlaceMenu
        title={t('more.operations')}
        names={['Workforce', 'Zones', 'Routes', 'Alerts', 'Reports']}
      />
      <PlaceMenu
        title={t('more.organisation')}
        names={['Beneficiaries', 'Admin', 'Notifications']}
      />
    </Screen>
  );
};

export default MoreScreen;
