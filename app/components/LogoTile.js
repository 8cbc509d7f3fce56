import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../config/theme';

const LID =
  'M250 316a26 26 0 0 1 0-52h46l26-28a56 56 0 0 1 40-16h270a56 56 0 0 1 44 20l22 24h26a26 26 0 0 1 0 52z';
const BODY = 'M296 346h408l-40 392a52 52 0 0 1-52 46H388a52 52 0 0 1-52-46z';
const HANDLE_AND_TICK = 'M420 450h160M616 670l42 42 80-86';

/** The mark of the app's icon, on a blue tile. */
const LogoTile = ({ size = 38 }) => {
  const { logo, onFill } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="62 62 900 900">
      <Rect x={62} y={62} width={900} height={900} rx={250} fill={logo} />
      <Path d={LID + BODY} fill={onFill} />
      <Circle cx={340} cy={730} r={108} fill={logo} />
      <Circle
        cx={340}
        cy={730}
        r={52}
        fill="none"
        stroke={onFill}
        strokeWidth={52}
      />
      <Circle
        cx={676}
        cy={668}
        r={151}
        fill={onFill}
        stroke={logo}
        strokeWidth={30}
      />
      <Path
        d={HANDLE_AND_TICK}
        fill="none"
        stroke={logo}
        strokeWidth={38}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default LogoTile;
