import { useTranslation } from 'react-i18next';
import { facilityInput } from '../../domain/schemas/places';
import facilities from '../../services/api/facilities';
import { Section, TextField } from '../components';
import LocationField from '../map/LocationField';
import defineRecord from './defineRecord';
import { BLANK_SITE, mapLink, siteFacts, zoneFilter } from './sites';

const Fields = ({ form: { control, setValue } }) => {
  const { t } = useTranslation();
  return (
    <>
      <Section>
        <TextField control={control} name="name" label={t('records.name')} />
        <TextField
          control={control}
          name="kind"
          label={t('records.facilities.kind')}
          hint={t('records.facilities.kindHint')}
        />
      </Section>
      <Section title={t('records.location')}>
        <LocationField control={control} setValue={setValue} />
      </Section>
    </>
  );
};

export default defineRecord({
  resource: facilities,
  schema: facilityInput,
  texts: 'records.facilities',
  icon: 'business-outline',
  formScreen: 'FacilityForm',
  blank: { name: '', kind: '', ...BLANK_SITE },
  Fields,
  row: ({ kind, zoneName }, { format }) => ({
    subtitle: format.line(kind, zoneName),
  }),
  facts: (facility, tools) => [
    [tools.t('records.facilities.kind'), facility.kind],
    ...siteFacts(facility, tools),
  ],
  filters: t => [zoneFilter(t)],
  links: (facility, t) => [mapLink(t, { facilityId: facility.id })],
});
