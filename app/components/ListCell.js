// A phone keeps a covered screen's layout, so a plain view serves.
export { View as default } from 'react-native';
