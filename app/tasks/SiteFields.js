import { useTranslation } from 'react-i18next';
import { polygonContains } from '../../domain/geometry';
import containers from '../../services/api/containers';
import facilities from '../../services/api/facilities';
import routes from '../../services/api/routes';
import zones from '../../services/api/zones';
import {
  ChoiceField,
  ContainerStatusPill,
  Notice,
  PickerField,
  useFormat,
} from '../components';
import { coordinatesText } from '../zones/words';
import { SITE_KINDS } from './drafts';

export const SITES = {
  container: { resource: containers, icon: 'trash-outline' },
  facility: { resource: facilities, icon: 'business-outline' },
  route: { resource: routes, icon: 'git-branch-outline' },
};

/** Where the work is. Picking a site sets its zone, and tells `onSite({kind, name})`. */
const SiteFields = ({ form, editing, onSite }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = form;
  const [kind, zoneId, lat, lng] = form.watch([
    'siteKind',
    'zoneId',
    'lat',
    'lng',
  ]);
  const { record: zone } = zones.useOne(zoneId, { skip: lat === null });
  const outside = zone && !polygonContains(zone.polygon, { lat, lng });
  const routeFixed = editing && kind === 'route';
  const offered = ['zone', ...Object.keys(SITES)].filter(
    other => !editing || (other === 'route') === routeFixed,
  );
  const set = (name, value) => setValue(name, value, { shouldDirty: true });
  const dropPoint = () => ['lat', 'lng'].forEach(name => set(name, null));

  const takeSite = (id, record) => {
    if (record) {
      set('zoneId', record.zoneId);
      dropPoint();
    }
    onSite(record ? { kind, name: SITE_KINDS[kind].name(record) } : null);
  };
  const dropSite = () => {
    Object.keys(SITES).forEach(other => set(`${other}Id`, null));
    onSite(null);
  };
  const rowOf = site => ({
    icon: SITES[kind].icon,
    subtitle: format.line(
      site.zoneName,
      site.fillPct != null && format.percent(site.fillPct),
    ),
    trailing: site.status && site.status !== 'ok' && (
      <ContainerStatusPill status={site.status} />
    ),
  });

  return (
    <>
      {!routeFixed && (
        <ChoiceField
          control={control}
          name="siteKind"
          label={t('tasks.form.siteKind')}
          options={offered.map(value => ({
            value,
            label: t(`tasks.form.site.${value}`),
          }))}
          onPick={picked => picked !== kind && dropSite()}
        />
      )}
      {SITES[kind] && (
        <PickerField
          key={kind}
          control={control}
          name={`${kind}Id`}
          label={t(`tasks.form.site.${kind}`)}
          optional={!routeFixed}
          disabled={routeFixed}
          hint={routeFixed && t('messages.field.route_fixed')}
          emptyHint={zoneId && t('tasks.form.noneInZone')}
          filters={{ zoneId }}
          rowOf={rowOf}
          onPick={takeSite}
          {...SITES[kind]}
        />
      )}
      <PickerField
        control={control}
        name="zoneId"
        label={t('tasks.filter.zoneId')}
        icon="shapes-outline"
        resource={zones}
        emptyHint={t('records.noZonesHint')}
        onPick={picked =>
          picked !== zoneId && zoneId && !routeFixed && dropSite()
        }
      />
      {lat !== null && (
        <Notice
          icon="location-outline"
          tone={outside ? 'warning' : 'brand'}
          title={t(outside ? 'tasks.form.pointOutside' : 'tasks.form.point')}
          message={coordinatesText({ lat, lng })}
          action={{ title: t('tasks.form.removePoint'), onPress: dropPoint }}
        />
      )}
    </>
  );
};

export default SiteFields;
