import { useTranslation } from 'react-i18next';
import { vehicleInput } from '../../domain/schemas/places';
import users from '../../services/api/users';
import vehicles from '../../services/api/vehicles';
import { NumberField, PickerField, Section, TextField } from '../components';
import { SignalPill } from '../map/statePills';
import defineRecord from './defineRecord';
import { mapLink } from './sites';

const Fields = ({ form: { control } }) => {
  const { t } = useTranslation();
  return (
    <Section>
      <TextField
        control={control}
        name="plate"
        label={t('records.vehicles.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        optional
        control={control}
        name="trackerId"
        label={t('records.vehicles.tracker')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <NumberField
        optional
        control={control}
        name="capacityKg"
        label={t('records.capacity')}
        unit={t('records.vehicles.kilograms')}
      />
      <PickerField
        optional
        control={control}
        name="driverId"
        label={t('records.vehicles.driver')}
        resource={users}
        filters={{ active: true }}
        rowOf={user => ({ subtitle: user.teamName })}
      />
    </Section>
  );
};

export default defineRecord({
  resource: vehicles,
  schema: vehicleInput,
  texts: 'records.vehicles',
  icon: 'bus-outline',
  formScreen: 'VehicleForm',
  blank: { plate: '', trackerId: '', capacityKg: null, driverId: null },
  Fields,
  row: (vehicle, { format }) => ({
    subtitle: format.line(
      vehicle.driverName,
      vehicle.lastSeen && format.dateTime(vehicle.lastSeen),
    ),
    trailing: <SignalPill lastSeen={vehicle.lastSeen} stale={vehicle.stale} />,
  }),
  facts: (vehicle, { t, format }) => [
    [t('records.vehicles.driver'), vehicle.driverName],
    [t('records.vehicles.tracker'), vehicle.trackerId],
    [
      t('records.capacity'),
      vehicle.capacityKg &&
        `${format.number(vehicle.capacityKg)} ${t('records.vehicles.kilograms')}`,
    ],
    [t('records.vehicles.lastSeen'), format.dateTime(vehicle.lastSeen)],
  ],
  filters: t => [{ name: 'online', label: t('records.vehicles.online') }],
  links: (vehicle, t) => [
    vehicle.lastSeen && mapLink(t, { vehicleId: vehicle.id }),
  ],
});
