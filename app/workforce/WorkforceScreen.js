import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { shareWorkforceCsv } from '../../services/api/workforce';
import { Screen, useAction } from '../components';
import DefinitionsSheet from './DefinitionsSheet';
import NowTab from './NowTab';
import PageTabs from './PageTabs';
import PerformanceTab from './PerformanceTab';
import useScope from './useScope';
import useTable from './useTable';

const TABS = ['performance', 'now'];
const CARDS_ON_A_DESK = 3;

const WorkforceScreen = ({ route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy } = useAction();
  const [tab, setTab] = useState(route.params?.tab);
  const [explaining, setExplaining] = useState(false);
  const choices = useScope(route.params);
  const table = useTable();
  const isNow = tab === 'now';

  const exportTable = () => {
    const { by, q, sort } = table;
    if (!busy)
      run(() => dispatch(shareWorkforceCsv({ ...choices.scope, by, q, sort })));
  };

  const actions = [
    {
      icon: 'help-circle-outline',
      label: t('workforce.definitions'),
      onPress: () => setExplaining(true),
    },
    {
      icon: 'share-outline',
      label: t('workforce.export'),
      onPress: exportTable,
    },
  ];

  return (
    <Screen
      title={t('common.screen.Workforce')}
      scroll={false}
      wide={table.wide}
      actions={isNow ? [] : actions}
      tabs={
        <PageTabs
          tabs={TABS}
          value={isNow ? 'now' : 'performance'}
          onChange={setTab}
        />
      }
    >
      {isNow ? (
        <NowTab across={table.wide ? CARDS_ON_A_DESK : 1} />
      ) : (
        <PerformanceTab choices={choices} table={table} />
      )}
      {explaining && <DefinitionsSheet onClose={() => setExplaining(false)} />}
    </Screen>
  );
};

export default WorkforceScreen;
