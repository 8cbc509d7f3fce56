import Svg, { Path, Rect } from 'react-native-svg';
import { boundsOf } from '../../domain/geometry';
import { project } from '../../domain/viewport';
import { radius, useTheme } from '../config/theme';

const SIDE = 50;
const DRAWN = 34;

/** A zone's outline on a tile, by which people know it at a glance. */
const ZoneShape = ({ polygon: { coordinates } }) => {
  const { tint, fill } = useTheme().tones.brand;
  const rings = coordinates.map(ring =>
    ring
      .map(([lng, lat]) => project({ lat, lng }, 0))
      .map(({ x, y }) => [x, y]),
  );
  const { west, south, east, north } = boundsOf(rings[0]);
  const scale = DRAWN / Math.max(east - west, north - south);
  const place = (value, from, to) =>
    (SIDE / 2 + (value - (from + to) / 2) * scale).toFixed(1);
  const d = rings
    .map(ring =>
      ring.map(([x, y]) => `${place(x, west, east)} ${place(y, south, north)}`),
    )
    .map(corners => `M${corners.join('L')}z`)
    .join('');
  return (
    <Svg aria-hidden width={SIDE} height={SIDE}>
      <Rect width={SIDE} height={SIDE} rx={radius.tile} fill={tint} />
      <Path
        d={d}
        fill={fill}
        fillOpacity={0.3}
        fillRule="evenodd"
        stroke={fill}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default ZoneShape;
