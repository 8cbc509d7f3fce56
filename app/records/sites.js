import zones from '../../services/api/zones';

// What containers and facilities share.
export const BLANK_SITE = { zoneId: null, lat: null, lng: null };

export const zoneFilter = t => ({
  name: 'zoneId',
  label: t('records.zone'),
  resource: zones,
});

export const siteFacts = (site, { t, format }) => [
  [t('records.zone'), site.zoneName],
  [t('records.latitude'), format.number(site.lat, 6)],
  [t('records.longitude'), format.number(site.lng, 6)],
];

export const mapLink = (t, params) => ({
  screen: 'Map',
  params,
  icon: 'map-outline',
  title: t('records.showOnMap'),
});
