import containers from '../../services/api/containers';
import facilities from '../../services/api/facilities';
import routes from '../../services/api/routes';
import zones from '../../services/api/zones';
import { PLACE_LOOK } from '../navigation/places';

const inZone = record => ({ subtitle: record.zoneName });

/** What a contract links and a line serves, by target type. */
export const TARGETS = {
  zone: { resource: zones, icon: PLACE_LOOK.Zones.icon },
  facility: {
    resource: facilities,
    icon: PLACE_LOOK.Facilities.icon,
    rowOf: inZone,
  },
  container: {
    resource: containers,
    icon: PLACE_LOOK.Containers.icon,
    rowOf: inZone,
  },
  route: { resource: routes, icon: PLACE_LOOK.Routes.icon, rowOf: inZone },
};
