import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useConnection } from '../connection';
import { downloadedPhotoUri, downloadPhoto } from '../device/files';
import { keptPhotoUri } from '../device/photos';
import { send } from '../http/send';

const TIMEOUT_MS = 60_000;

// Photos are fetched like any other call, so an expired token is renewed and none
// enters an address.
const findPhoto = (id, photoPath, size) => async dispatch => {
  if (!photoPath) return keptPhotoUri(id);
  const name = `${id}-${size}.jpg`;
  return (
    (await downloadedPhotoUri(name)) ??
    dispatch(
      send({
        url: photoPath,
        params: { size },
        timeout: TIMEOUT_MS,
        transport: (url, init) => downloadPhoto(url, init, name),
      }),
    )
  );
};

/**
 * `{uri, failed}` of a photo at the size `thumbnail` or `full`. One with no
 * `photoPath` is still on this device. A failure is tried again when the server is back.
 */
export const usePhoto = ({ id, photoPath }, size) => {
  const dispatch = useDispatch();
  const { online } = useConnection();
  const [found, setFound] = useState({});
  const uri = found.id === id ? found.uri : undefined;

  useEffect(() => {
    if (uri) return undefined;
    let current = true;
    dispatch(findPhoto(id, photoPath, size))
      .catch(() => null)
      .then(address => current && setFound({ id, uri: address }));
    return () => {
      current = false;
    };
  }, [dispatch, id, online, photoPath, size, uri]);

  return { uri, failed: uri === null };
};
