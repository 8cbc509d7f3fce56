import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen, useCanOpen, useOpen } from '../components';
import PlanStep from './PlanStep';
import ResultStep from './ResultStep';
import usePlanningData from './usePlanningData';

const NEEDS = [
  { list: 'zones', screen: 'Zones', icon: 'shapes-outline' },
  { list: 'containers', screen: 'Containers', icon: 'trash-outline' },
  { list: 'vehicles', screen: 'Vehicles', icon: 'bus-outline' },
];

const Lacking = ({ list, screen, icon }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const canOpen = useCanOpen();
  return (
    <EmptyState
      icon={icon}
      title={t(`routes.lacking.${list}`)}
      hint={t('routes.lacking.hint')}
      action={
        canOpen(screen) && {
          title: t(`common.screen.${screen}`),
          onPress: () => open(screen),
        }
      }
    />
  );
};

/** Plan a route, then save or discard it. Takes `{zoneId?}`. */
const OptimizeScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const query = usePlanningData();
  // The form's `values` outlive a discarded `tour`, so that one change is enough.
  const [{ values, plan, tour }, setAttempt] = useState({});
  const { data } = query;
  const lacking = data && NEEDS.find(({ list }) => data[list].length === 0);

  if (!data || lacking) {
    return (
      <Screen title={t('routes.optimizeRoute')}>
        <Loaded query={query}>{() => <Lacking {...lacking} />}</Loaded>
      </Screen>
    );
  }
  if (tour) {
    return (
      <ResultStep
        plan={plan}
        tour={tour}
        onDiscard={() => setAttempt({ values })}
      />
    );
  }
  return (
    <PlanStep
      {...data}
      start={values ?? { zoneId: params?.zoneId }}
      onTour={setAttempt}
    />
  );
};

export default OptimizeScreen;
