import { Platform } from 'react-native';
import { useSession } from '../../services/session';

/** Whether maps have streets. A browser has them only where the server names a tile source. */
const useHasTiles = () => {
  const { settings } = useSession();
  return Platform.OS !== 'web' || Boolean(settings?.mapTileUrl);
};

export default useHasTiles;
