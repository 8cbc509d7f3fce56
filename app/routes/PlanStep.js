import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { optimizeInput } from '../../domain/schemas/routes';
import { fullestFirst, isRoutable, MAX_STOPS } from '../../domain/tour';
import routes, { optimizeRoute } from '../../services/api/routes';
import { useSession } from '../../services/session';
import {
  Field,
  FormFooter,
  Notice,
  NumberField,
  PickerField,
  Screen,
  Section,
  useRecordForm,
} from '../components';
import PointPicker from '../map/PointPicker';
import Candidates from './Candidates';

const onlyId = records => (records.length === 1 ? records[0].id : null);

const PlanStep = ({ zones, vehicles, containers, start, onTour }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { settings } = useSession();
  const form = useRecordForm({
    schema: optimizeInput,
    guard: false,
    defaults: {
      vehicleId: onlyId(vehicles),
      depotLat: null,
      depotLng: null,
      minFillPct: settings.fullThresholdPct,
      // Null until the operator ticks or unticks one.
      containerIds: null,
      ...start,
      zoneId: start.zoneId ?? onlyId(zones),
    },
    onSubmit: async ({ containerIds, minFillPct, ...plan }, values) => {
      const tour = await dispatch(optimizeRoute(plan, ticked));
      onTour({ values, plan, tour });
    },
  });
  const { control, watch, setValue, getValues, formState } = form;
  const { zoneId, depotLat, depotLng, minFillPct, containerIds } = watch();

  const candidates = useMemo(
    () =>
      fullestFirst(
        containers.filter(container => container.zoneId === zoneId),
        minFillPct ?? settings.fullThresholdPct,
      ),
    [containers, zoneId, minFillPct, settings.fullThresholdPct],
  );
  const ticked = containerIds
    ? candidates.filter(({ id }) => containerIds.includes(id))
    : candidates.slice(0, MAX_STOPS);
  const badCount = Boolean(zoneId) && !isRoutable(ticked.length);

  useEffect(() => {
    const edits = watch((_, { name }) => {
      if (name === 'zoneId' || name === 'minFillPct')
        setValue('containerIds', null);
    });
    return edits.unsubscribe;
  }, [watch, setValue]);

  // A depot rarely moves, so the zone's last route suggests it, and the vehicle too.
  const [previous] = routes.useList({ zoneId }, { skip: !zoneId }).items;
  const suggested = useRef({});
  useEffect(() => {
    if (!previous) return;
    for (const field of ['vehicleId', 'depotLat', 'depotLng']) {
      if (![null, suggested.current[field]].includes(getValues(field)))
        continue;
      suggested.current[field] = previous[field];
      setValue(field, previous[field]);
    }
  }, [previous, getValues, setValue]);

  return (
    <Screen
      title={t('routes.optimizeRoute')}
      footer={
        <>
          {badCount && (
            <Notice tone="warning" message={t('messages.error.stop_count')} />
          )}
          <FormFooter
            form={form}
            title={t('routes.optimize')}
            writes={false}
            disabled={badCount}
          />
        </>
      }
    >
      <Section>
        <PickerField
          control={control}
          name="zoneId"
          label={t('routes.zone')}
          options={zones.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <PickerField
          control={control}
          name="vehicleId"
          label={t('routes.vehicle')}
          options={vehicles.map(({ id, plate }) => ({
            value: id,
            label: plate,
          }))}
        />
        <Field
          label={t('routes.depot')}
          error={
            formState.errors.depotLat && { message: t('routes.depotNeeded') }
          }
        >
          <PointPicker
            zone={zones.find(({ id }) => id === zoneId)}
            value={{ lat: depotLat, lng: depotLng }}
            onChange={point => {
              setValue('depotLat', point.lat);
              setValue('depotLng', point.lng);
            }}
          />
        </Field>
        <NumberField
          control={control}
          name="minFillPct"
          label={t('routes.threshold')}
          hint={t('routes.thresholdHint')}
          unit="%"
        />
      </Section>
      {Boolean(zoneId) && (
        <Candidates
          candidates={candidates}
          tickedIds={ticked.map(({ id }) => id)}
          onChange={ids => setValue('containerIds', ids)}
        />
      )}
    </Screen>
  );
};

export default PlanStep;
