import { useMemo } from 'react';
import useHiddenLayers from '../../../services/map/useHiddenLayers';
import { KINDS } from '../kinds';

/** `[switches, setSwitches]`, where `switches[kind]` says whether that layer is drawn. */
const useSwitches = () => {
  const [hidden, setHidden] = useHiddenLayers();
  const switches = useMemo(
    () => Object.fromEntries(KINDS.map(kind => [kind, !hidden.includes(kind)])),
    [hidden],
  );
  return [switches, next => setHidden(KINDS.filter(kind => !next[kind]))];
};

export default useSwitches;
