import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { polygonContains } from '../../domain/geometry';
import { zoneAt } from '../../domain/zoneShapes';
import zones from '../../services/api/zones';
import { Notice, NumberField, PickerField, Row } from '../components';
import PointPicker from './PointPicker';
import { isPoint } from './shapes';

const EDITED = { shouldDirty: true };

/** The zone and position of a container or facility: the form's `zoneId`, `lat` and `lng`. */
const LocationField = ({ control, setValue }) => {
  const { t } = useTranslation();
  const { items } = zones.useAll();
  const [zoneId, lat, lng] = useWatch({
    control,
    name: ['zoneId', 'lat', 'lng'],
  });
  const zone = items.find(({ id }) => id === zoneId);
  const isOutside = point => !polygonContains(zone.polygon, point);

  const place = point => {
    setValue('lat', point.lat, EDITED);
    setValue('lng', point.lng, EDITED);
    const found = (!zone || isOutside(point)) && zoneAt(items, point);
    if (found) setValue('zoneId', found.id, EDITED);
  };

  return (
    <>
      <PointPicker value={{ lat, lng }} zone={zone} onChange={place} />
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
      {zone && isPoint({ lat, lng }) && isOutside({ lat, lng }) && (
        <Notice
          tone="warning"
          message={t('map.outsideZone', { zone: zone.name })}
        />
      )}
    </>
  );
};

export default LocationField;
