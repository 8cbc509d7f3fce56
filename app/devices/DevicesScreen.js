import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INGEST_KINDS } from '../../domain/schemas/telemetry';
import ingestKeys from '../../services/api/ingestKeys';
import { discards } from '../../services/api/telemetry';
import {
  AddButton,
  Notice,
  Screen,
  UnderlinedTabs,
  useOpen,
} from '../components';
import DiscardList from './DiscardList';
import KeyList from './KeyList';
import SenderSetup from './SenderSetup';

const DevicesScreen = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const [tab, setTab] = useState('keys');
  const keys = ingestKeys.useList();
  const discarded = discards.useList();
  const addKey = () => open('IngestKeyForm');
  const tabs = [
    { value: 'keys' },
    { value: 'addresses' },
    { value: 'discards', count: discarded.items.length || undefined },
  ].map(each => ({ ...each, label: t(`devices.tabs.${each.value}`) }));

  return (
    <Screen
      title={t('devices.title')}
      scroll={tab === 'addresses'}
      tabs={<UnderlinedTabs tabs={tabs} value={tab} onChange={setTab} />}
      floating={
        tab === 'keys' &&
        keys.items.length > 0 && (
          <AddButton label={t('devices.keys.add')} onPress={addKey} />
        )
      }
    >
      {tab === 'keys' && <KeyList list={keys} onAdd={addKey} />}
      {tab === 'addresses' && (
        <>
          <Notice message={t('devices.placeholderHint')} />
          {INGEST_KINDS.map(kind => (
            <SenderSetup
              key={kind}
              kind={kind}
              title={t(`devices.kinds.${kind}`)}
            />
          ))}
        </>
      )}
      {tab === 'discards' && <DiscardList list={discarded} />}
    </Screen>
  );
};

export default DevicesScreen;
