import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { areaM2 } from '../../domain/zoneShapes';
import zonesApi from '../../services/api/zones';
import { IconButton, Notice, useFormat } from '../components';
import { space, themedStyles, useTheme } from '../config/theme';
import MapButtons from '../map/MapButtons';
import MapFrame from '../map/MapFrame';
import { boundsOfZones, zonePolygon } from '../map/shapes';
import useMapView from '../map/useMapView';
import { zoneNames } from '../map/zoneBackdrop';
import { crossingLines, handlesOf, ringOf } from './outlineShapes';
import useOutline from './useOutline';
import { areaText, coordinatesText } from './words';

const PADDING = { top: 100, right: 64, bottom: 40, left: 64 };
// A phone's map drags a marker only after a long press.
const ADJUST_HINT = Platform.select({ web: 'adjust', default: 'hold' });

/** The map on which a zone is drawn. The form's `polygon` holds its corners; `zone`'s holes are kept. */
const OutlineField = ({ control, zone, holesFor }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'polygon' });
  const outline = useOutline({
    value: field.value,
    onChange: field.onChange,
    finished: Boolean(zone),
  });
  const { corners, chosen } = outline;

  const { items } = zonesApi.useAll();
  const others = useMemo(
    () => items.filter(({ id }) => id !== zone?.id),
    [items, zone?.id],
  );
  const backdrop = useMemo(
    () => others.map(other => zonePolygon(theme, other, 'faded')),
    [others, theme],
  );
  const view = useMapView(boundsOfZones(zone ? [zone] : others), PADDING);

  const crossing = useMemo(
    () => crossingLines(theme, corners),
    [theme, corners],
  );
  const polygon = { coordinates: [ringOf(corners), ...holesFor(corners)] };
  const closed = corners.length >= 3;
  const handles = handlesOf({ theme, t, view, outline });
  const handleOf = id => handles?.find(handle => handle.id === id);
  const firstEdge = {
    id: 'edge',
    points: corners,
    color: theme.tones.brand.fill,
    width: 3,
  };

  const notice = () => {
    if (chosen !== null) {
      return {
        title: t('zones.editor.corner', { number: chosen + 1 }),
        message: coordinatesText(corners[chosen]),
        action: {
          title: t('zones.editor.remove'),
          onPress: outline.removeChosen,
        },
      };
    }
    if (crossing.length > 0)
      return {
        tone: 'danger',
        message: t('messages.field.polygon_crosses_itself'),
      };
    if (fieldState.error)
      return { tone: 'danger', message: fieldState.error.message };
    if (!closed)
      return {
        message: t(`zones.editor.${corners.length ? 'more' : 'start'}`),
      };
    return {
      icon: 'shapes-outline',
      title: areaText(t, format, areaM2(polygon)),
      message: t(`zones.editor.${handles ? ADJUST_HINT : 'zoomIn'}`),
    };
  };

  return (
    <MapFrame
      view={view}
      label={t('zones.editor.map')}
      gestures="drawing"
      polygons={
        closed
          ? [
              ...backdrop,
              zonePolygon(theme, { id: 'outline', polygon }, 'chosen'),
            ]
          : backdrop
      }
      lines={corners.length === 2 ? [firstEdge] : crossing}
      markers={[...zoneNames(theme, others, view), ...(handles ?? [])]}
      onPress={point => {
        view.stay();
        if (chosen === null) outline.add(point);
        else outline.choose(null);
      }}
      onMarkerPress={id => {
        const handle = handleOf(id);
        if (handle?.draggable) outline.choose(handle.at);
        else if (handle) outline.insert(handle.at + 1, handle);
      }}
      onMarkerDrag={(id, point, ended) =>
        outline.drag(handleOf(id).at, point, ended)
      }
    >
      <View style={styles.top}>
        <Notice {...notice()} style={styles.notice} />
      </View>
      <MapButtons view={view}>
        {corners.length > 0 && (
          <IconButton
            raised
            icon="trash-outline"
            label={t('zones.editor.clear')}
            onPress={outline.restart}
          />
        )}
        {outline.canUndo && (
          <IconButton
            raised
            icon="arrow-undo"
            label={t('zones.editor.undo')}
            onPress={outline.undo}
          />
        )}
      </MapButtons>
    </MapFrame>
  );
};

const useStyles = themedStyles(({ shadow }) => ({
  top: {
    position: 'absolute',
    top: space.md,
    start: space.md,
    end: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: { width: '100%', maxWidth: 480, boxShadow: shadow },
}));

export default OutlineField;
