import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSummary } from '../../services/api/summary';
import { Card, ErrorState, IconGrid, Loaded, Screen } from '../components';
import usePlaces from '../navigation/usePlaces';
import CompletionChart from './CompletionChart';
import FirstSteps from './FirstSteps';
import Hero from './Hero';

const HomeScreen = () => {
  const { t } = useTranslation();
  const query = useSummary(useIsFocused());
  const places = usePlaces();
  const failed = !query.data && Boolean(query.error);
  const steps = query.data?.firstSteps;
  return (
    <Screen
      title={t('common.screen.Home')}
      hero={<Hero summary={query.data} />}
      onRefresh={query.refetch}
    >
      {failed && (
        <ErrorState compact error={query.error} onRetry={query.refetch} />
      )}
      {steps && <FirstSteps taken={steps} />}
      <Card>
        <IconGrid items={places} />
      </Card>
      {!failed && (
        <Loaded query={query} count={1}>
          {({ completion }) => <CompletionChart days={completion} />}
        </Loaded>
      )}
    </Screen>
  );
};

export default HomeScreen;
