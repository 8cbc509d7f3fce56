import { useTranslation } from 'react-i18next';
import zones from '../../services/api/zones';
import { NumberField, PickerField, Row } from '../components';

/** The zone and position of a container or facility: the form's `zoneId`, `lat` and `lng`. */
const LocationField = ({ control }) => {
  const { t } = useTranslation();
  return (
    <>
      <PickerField
        control={control}
        name="zoneId"
        label={t('records.zone')}
        resource={zones}
        emptyHint={t('records.noZonesHint')}
      />
      <Row align="flex-start">
        <NumberField
          fill
          signed
          control={control}
          name="lat"
          label={t('records.latitude')}
        />
        <NumberField
          fill
          signed
          control={control}
          name="lng"
          label={t('records.longitude')}
        />
      </Row>
    </>
  );
};

export default LocationField;
