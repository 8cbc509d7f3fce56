import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import teams from '../../services/api/teams';
import zones from '../../services/api/zones';
import {
  AddButton,
  PagedList,
  Screen,
  SearchField,
  useCanOpen,
  useOpen,
} from '../components';
import ZoneCard from './ZoneCard';

const ZonesScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const canOpen = useCanOpen();
  const [q, setQ] = useState('');
  const list = zones.useList({ ...params, q });
  const allTeams = teams.useAll().items;
  const draw = () => open('ZoneEditor');
  const narrowed = Boolean(q || params?.contractId || params?.teamId);

  return (
    <Screen
      title={t('common.screen.Zones')}
      scroll={false}
      actions={
        canOpen('Import')
          ? [
              {
                icon: 'cloud-upload-outline',
                label: t('common.screen.Import'),
                onPress: () => open('Import', { kind: 'zones' }),
              },
            ]
          : undefined
      }
      toolbar={<SearchField onSearch={setQ} />}
      floating={<AddButton label={t('zones.draw')} onPress={draw} />}
    >
      <PagedList
        list={list}
        extraData={allTeams}
        renderItem={zone => (
          <ZoneCard key={zone.id} zone={zone} teams={allTeams} />
        )}
        empty={
          narrowed
            ? { icon: 'search-outline', hint: t('common.noResultsHint') }
            : {
                icon: 'shapes-outline',
                title: t('zones.empty'),
                hint: t('zones.emptyHint'),
                action: { title: t('zones.draw'), writes: true, onPress: draw },
              }
        }
      />
    </Screen>
  );
};

export default ZonesScreen;
