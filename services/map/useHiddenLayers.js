import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import storage from '../device/storage';
import { selectUserId } from '../session';

const NONE = [];

/** `[kinds, setKinds]`: the layers that this user has switched off on this device. */
const useHiddenLayers = () => {
  const key = `hiddenLayers:${useSelector(selectUserId)}`;
  const [hidden, setHidden] = useState(NONE);

  // Without storage the switches still work, until the app is closed.
  useEffect(() => {
    storage
      .getItem(key)
      .then(saved => saved && setHidden(saved.split(',')))
      .catch(() => {});
  }, [key]);

  const hide = kinds => {
    setHidden(kinds);
    storage.setItem(key, kinds.join()).catch(() => {});
  };
  return [hidden, hide];
};

export default useHiddenLayers;
