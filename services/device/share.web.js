import { Clipboard } from 'react-native';

// Unlike `navigator.clipboard`, this also works on a page served over plain HTTP.
export const shareText = async text =>
  Clipboard.setString(text) ? 'copied' : 'dismissed';
