import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isWithin, shifted, visibleBounds } from '../../domain/viewport';
import { showToast } from '../components';
import { boundsOfRecord } from './kinds';

const FOCUS_KINDS = ['container', 'vehicle', 'facility', 'route', 'zone'];

/** The part of the map that neither the bars nor an open panel cover. */
const clearPart = ({ camera, size }, { top, right, bottom, left }) =>
  visibleBounds(
    {
      ...shifted(camera, camera.zoom, (left - right) / 2, (top - bottom) / 2),
      zoom: camera.zoom,
    },
    { width: size.width - left - right, height: size.height - top - bottom },
  );

/**
 * What is selected, as `{kind, id}` or `{kind: 'point', lat, lng}`, and its live record.
 * It follows the screen's params, and keeps the selection inside `inset`.
 */
const useSelection = ({ city, view, inset, params }) => {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(null);
  const recordOf = ({ kind, id }) =>
    city.records[kind].find(record => record.id === id);
  const records = city.records[selection?.kind];
  const selected = useMemo(
    () => (records ? records.find(({ id }) => id === selection.id) : selection),
    [records, selection],
  );

  /** For a tap on the map, which moves only if the panel would cover the place. */
  const select = (target, place) => {
    setSelection(target);
    view.stay();
    if (isWithin(clearPart(view, inset), place)) return;
    view.fit(boundsOfRecord('point', place), {
      inset,
      maxZoom: view.camera.zoom,
    });
  };

  /** For a choice made elsewhere: goes there. */
  const show = (target, animated) => {
    const record = recordOf(target);
    if (!record) return showToast(t('map.gone'), { ok: false });
    setSelection(target);
    const bounds = boundsOfRecord(target.kind, record);
    const maxZoom = target.kind === 'vehicle' ? 15 : 18;
    if (bounds) view.fit(bounds, { inset, animated, maxZoom });
  };

  const followed = useRef(null);
  useEffect(() => {
    const kind = FOCUS_KINDS.find(each => params?.[`${each}Id`]);
    if (!kind || followed.current === params || !view.camera) return;
    const target = { kind, id: params[`${kind}Id`] };
    if (!recordOf(target) && city.lists[kind].isFetching) return;
    followed.current = params;
    show(target, false);
  });

  return {
    selection: selected ? selection : null,
    selected,
    select,
    show,
    clear: () => setSelection(null),
  };
};

export default useSelection;
