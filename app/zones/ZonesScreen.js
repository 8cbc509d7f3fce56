import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import teams from '../../services/api/teams';
import zones from '../../services/api/zones';
import {
  AddButton,
  PagedList,
  Screen,
  SearchField,
  useOpen,
} from '../components';
import ZoneCard from './ZoneCard';

const ZonesScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const open = useOpen();

  const [q, setQ] = useState('');
  const list = zones.useList({ ...params, q });
  const allTeams = teams.useAll().items;
  const draw = () => open('ZoneEditor');

  const empty = () => {
    if (q) return { icon: 'search-outline', hint: t('common.noResultsHint') };
    if (params?.contractId)
      return {
        icon: 'shapes-outline',
        title: t('zones.noneLinked'),
        hint: t('zones.noneLinkedHint'),
      };
    return {
      icon: 'shapes-outline',
      title: t('zones.empty'),
      hint: t('zones.emptyHint'),
      action: { title: t('zones.draw'), writes: true, onPress: draw },
    };
  };

  return (
    <Screen
      title={t('common.screen.Zones')}
      subtitle={params?.contractId && t('records.ofContract')}
      scroll={false}
      actions={[
        {
          icon: 'cloud-upload-outline',
          label: t('common.screen.Import'),
          onPress: () => open('Import', { kind: 'zones' }),
        },
      ]}
      toolbar={<SearchField onSearch={setQ} />}
      floating={
        !params?.contractId &&
        list.items.length > 0 && (
          <AddButton label={t('zones.draw')} onPress={draw} />
        )
      }
    >
      <PagedList
        list={list}
        shape="card"
        extraData={allTeams}
        renderItem={zone => (
          <ZoneCard key={zone.id} zone={zone} teams={allTeams} />
        )}
        empty={empty()}
      />
    </Screen>
  );
};

export default ZonesScreen;
