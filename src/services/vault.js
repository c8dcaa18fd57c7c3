import * as SecureStore from 'expo-secure-store';

export const vault = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, text) => SecureStore.setItemAsync(key, text),
  erase: (key) => SecureStore.deleteItemAsync(key),
};
