import libsodium from 'react-native-libsodium';
import {v4} from 'uuid';

export const sodium = libsodium;

export function generateId() {
  return v4({random: libsodium.randombytes_buf(16)});
}
