import { useTranslation } from 'react-i18next';
import { FILL_BANDS } from '../../../domain/fillBands';
import { areaM2, zoneAt } from '../../../domain/zoneShapes';
import {
  Button,
  Fact,
  FigureRow,
  Notice,
  useFormat,
  useOpen,
} from '../../components';
import { areaText, coordinatesText } from '../../zones/words';
import { CONDITION_LOOK } from '../conditions';
import Panel from './Panel';
import { CreateTaskHere, OpenTasks, Related } from './parts';

export const FacilityPanel = ({ record: facility, city, frame }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { id, zoneId } = facility;
  return (
    <Panel
      frame={frame}
      title={facility.name}
      subtitle={format.line(facility.kind, facility.zoneName)}
      footer={
        <CreateTaskHere
          city={city}
          place={facility}
          params={{ facilityId: id, zoneId }}
        />
      }
    >
      <OpenTasks city={city} filter={{ facilityId: id }} />
      <Button
        variant="secondary"
        title={t('map.details')}
        onPress={() => open('FacilityForm', { id })}
      />
    </Panel>
  );
};

export const ZonePanel = ({ record: zone, city, frame, onShow }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const zoneId = zone.id;
  const inZone = kind =>
    city.records[kind].filter(record => record.zoneId === zoneId);
  const conditions = inZone('container').map(city.conditionOf);
  return (
    <Panel
      frame={frame}
      title={zone.name}
      subtitle={areaText(t, format, areaM2(zone.polygon))}
      footer={<CreateTaskHere city={city} params={{ zoneId }} />}
    >
      <FigureRow
        figures={FILL_BANDS.map(band => ({
          label: t(`map.condition.${band}`),
          value: format.number(conditions.filter(each => each === band).length),
          tone: CONDITION_LOOK[band].tone,
        }))}
      />
      <Fact
        icon="trash-outline"
        label={t('map.kind.container')}
        value={format.number(conditions.length)}
        onPress={() => open('Containers', { zoneId })}
      />
      <Fact
        icon="clipboard-outline"
        label={t('map.kind.task')}
        value={format.number(inZone('task').length)}
        onPress={() => open('TaskList', { zoneId, status: 'open' })}
      />
      <Related
        kind="route"
        city={city}
        records={inZone('route')}
        onPress={({ id }) => onShow({ kind: 'route', id })}
        onMore={() => open('Routes', { zoneId })}
      />
      <Button
        variant="secondary"
        title={t('zones.edit')}
        onPress={() => open('ZoneEditor', { id: zoneId })}
      />
    </Panel>
  );
};

export const PointPanel = ({ record: { lat, lng }, city, frame, onShow }) => {
  const { t } = useTranslation();
  const place = { lat, lng };
  const zone = zoneAt(city.records.zone, place);
  return (
    <Panel
      frame={frame}
      title={t('map.chosenPoint')}
      subtitle={coordinatesText(place)}
      footer={
        <CreateTaskHere
          city={city}
          place={place}
          params={{ ...place, serviceType: 'cleaning' }}
        />
      }
    >
      {zone ? (
        <Fact
          icon="shapes-outline"
          label={t('map.filter.zone')}
          value={zone.name}
          onPress={() => onShow({ kind: 'zone', id: zone.id })}
        />
      ) : (
        <Notice tone="warning" message={t('map.outsideAll')} />
      )}
    </Panel>
  );
};
