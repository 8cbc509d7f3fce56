import { AppState } from 'react-native';

const onState = wanted => handler => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === wanted) handler();
  });
  return () => subscription.remove();
};

// Each gives a function that stops listening. In the browser they follow the tab.
export const onForeground = onState('active');
export const onBackground = onState('background');

export const isInBackground = () => AppState.currentState === 'background';
