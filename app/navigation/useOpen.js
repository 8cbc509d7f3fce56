import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '../../services/session';
import { canOpen, isTab } from './registry';
import { GUEST } from './roles';

export const navigationRef = createNavigationContainerRef();

export const useRole = () => {
  const { status, user } = useSession();
  return status === 'signedIn' ? user.role : GUEST;
};

/** `canOpen(name)`: whether a screen exists and this user's role may see it. */
export const useCanOpen = () => {
  const role = useRole();
  return useCallback(name => canOpen(role, name), [role]);
};

/** `open(name, params)` shows any screen, tab or not, from anywhere. */
export const useOpen = () => {
  const role = useRole();
  return useCallback(
    (name, params) => {
      if (isTab(role, name)) {
        navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
        return;
      }
      const current = navigationRef.getCurrentRoute();
      const alreadyShown =
        current?.name === name &&
        JSON.stringify(current.params) === JSON.stringify(params);
      if (!alreadyShown)
        navigationRef.dispatch(StackActions.push(name, params));
    },
    [role],
  );
};
