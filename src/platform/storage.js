import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// The library's default export is its legacy store, capped at 6 MB on Android.
export const storage = createAsyncStorage('memoniwa');
