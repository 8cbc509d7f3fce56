import { useTranslation } from 'react-i18next';
import { Screen } from '../components';
import PlaceMenu from '../more/PlaceMenu';

const GROUPS = {
  people: ['Users', 'Teams'],
  assets: ['Containers', 'Facilities', 'Vehicles'],
  system: ['Import', 'Devices', 'Settings'],
};

const AdminScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.screen.Admin')}>
      {Object.entries(GROUPS).map(([group, names]) => (
        <PlaceMenu
          key={group}
          title={t(`admin.${group}`)}
          names={names}
          describe={name => t(`admin.about.${name}`)}
        />
      ))}
    </Screen>
  );
};

export default AdminScreen;
