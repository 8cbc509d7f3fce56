import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// SQLite on phones and IndexedDB in the browser, so it needs no twin. The
// library's default instance would stop at 6 MB on Android.
export default createAsyncStorage('wasteops');
