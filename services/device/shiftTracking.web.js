import { watchFixes } from './locationFix';

// A page cannot stay alive in the background, so this follows only an open tab.
export const trackShift = async onFix =>
  watchFixes(navigator.geolocation, onFix);
