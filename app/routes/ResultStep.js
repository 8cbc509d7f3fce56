import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { routeInput } from '../../domain/schemas/places';
import routes from '../../services/api/routes';
import {
  Button,
  Notice,
  Row,
  Screen,
  Section,
  showToast,
  TextField,
  useRecordForm,
  useStepBack,
} from '../components';
import TourView from './TourView';

const verdictOf = ({ approximate, local }) => {
  if (local) return 'local';
  return approximate ? 'unproven' : 'shortest';
};

const ResultStep = ({ plan, tour, onDiscard }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: routeInput,
    defaults: { name: '' },
    toInput: ({ name }) => ({ ...plan, stops: tour.stops, name }),
    onSubmit: async body => {
      const { id } = await dispatch(routes.create(body));
      showToast(t('routes.saved'));
      navigation.replace('RouteDetail', { id });
    },
  });
  // Once a name is typed, the form itself asks before Back loses it.
  useStepBack(!form.formState.isDirty, onDiscard);

  return (
    <Screen
      title={t('routes.result')}
      footer={
        <>
          {form.failure && <Notice tone="danger" message={form.failure} />}
          <Row>
            <Button
              fill
              variant="secondary"
              title={t('routes.discard')}
              disabled={form.saving}
              onPress={onDiscard}
            />
            <Button
              fill
              writes
              title={t('common.save')}
              loading={form.saving}
              onPress={form.submit}
            />
          </Row>
        </>
      }
    >
      <Notice
        tone={tour.approximate ? 'warning' : 'success'}
        title={t(tour.approximate ? 'routes.approximate' : 'routes.shortest')}
        message={t(`routes.verdict.${verdictOf(tour)}`)}
      />
      <TourView tour={{ ...plan, ...tour }}>
        <Section>
          <TextField
            optional
            control={form.control}
            name="name"
            label={t('routes.name')}
            hint={t('routes.nameHint')}
          />
        </Section>
      </TourView>
    </Screen>
  );
};

export default ResultStep;
