import { useTranslation } from 'react-i18next';
import { siteCheckOf } from '../../domain/taskMoves';
import zones from '../../services/api/zones';
import { TASK_STATUS_LOOK } from '../config/looks';
import SiteMap from '../map/SiteMap';

/** The task's site or stops on a small map, with where it was finished or last blocked. */
const Whereabouts = ({ task, events }) => {
  const { t } = useTranslation();
  const { record: zone } = zones.useOne(task.zoneId, { skip: !task.site });
  const move = events
    .filter(({ kind, applied }) => kind === 'move' && applied)
    .at(-1);
  const marked =
    move?.lat != null && ['done', 'blocked'].includes(move.toStatus);
  const point = marked && {
    lat: move.lat,
    lng: move.lng,
    label: t(`messages.taskStatus.${move.toStatus}`),
    tone:
      siteCheckOf(move.distanceM) === 'off_site'
        ? 'warning'
        : TASK_STATUS_LOOK[move.toStatus].tone,
  };
  return (
    <SiteMap
      zone={zone}
      site={task.site}
      stops={task.stops}
      points={point ? [point] : []}
    />
  );
};

export default Whereabouts;
