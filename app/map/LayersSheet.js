import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONDITIONS } from '../../domain/fillBands';
import {
  Column,
  Divider,
  Row,
  Sheet,
  SwitchRow,
  Text,
  useFormat,
} from '../components';
import { space, useTheme } from '../config/theme';
import { clusterFace, containerFace } from './faces/containers';
import FaceView from './faces/FaceView';
import { depotFace, pinFace, stopFace } from './faces/places';
import { facilityFace, vehicleFace, workerFace } from './faces/resources';
import { KIND_ICON, KINDS } from './kinds';

const SAMPLE_FILL = { high: 90, medium: 65, low: 20 };

const legendOf = theme => [
  ...CONDITIONS.map(name => [
    `condition.${name}`,
    containerFace(theme, name, SAMPLE_FILL[name] ?? null),
  ]),
  ['legend.tasked', containerFace(theme, 'high', SAMPLE_FILL.high, true)],
  ['legend.group', clusterFace(theme, 24, { high: 6, medium: 8, low: 10 })],
  ['legend.vehicle', vehicleFace(theme, false, 40)],
  ['legend.stale', vehicleFace(theme, true, 40)],
  ['legend.task', pinFace(theme, 'accent', 'clipboard')],
  ['legend.pressing', pinFace(theme, 'danger', 'clipboard')],
  ['legend.worker', workerFace(theme, 'success', 1)],
  ['legend.facility', facilityFace(theme, 1)],
  ['legend.depot', depotFace(theme)],
  ['legend.stop', stopFace(theme, 1, false)],
];

const LayersSheet = ({ city, switches, onChange, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  return (
    <Sheet flush title={t('map.layers')} onClose={onClose}>
      {KINDS.map(kind => (
        <SwitchRow
          key={kind}
          icon={KIND_ICON[kind]}
          title={`${t(`map.kind.${kind}`)} (${format.number(city.knows(kind) ? city.records[kind].length : null)})`}
          value={switches[kind]}
          onChange={on => onChange({ ...switches, [kind]: on })}
          style={styles.layer}
        />
      ))}
      <Column gap={space.sm} style={styles.legend}>
        <Divider />
        <Text variant="heading" role="heading" aria-level={3}>
          {t('map.legend.title')}
        </Text>
        <Row wrap gap={0}>
          {legendOf(theme).map(([key, face]) => (
            <Row key={key} gap={space.xs} style={styles.entry}>
              <Column style={styles.mark}>
                <FaceView face={face} />
              </Column>
              <Text variant="caption" style={styles.fill}>
                {t(`map.${key}`)}
              </Text>
            </Row>
          ))}
        </Row>
      </Column>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  layer: { minHeight: 48, paddingVertical: space.xs },
  legend: { paddingTop: space.sm, paddingHorizontal: space.gutter },
  entry: { width: '50%' },
  mark: {
    width: 48,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { flex: 1 },
});

export default LayersSheet;
