import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureTokenStorage } from '../src/adapters/tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

test('tokens survive a restart, but not a reinstall that keeps the Keychain', async () => {
  const tokens = { access_token: 'access', refresh_token: 'refresh' };
  expect(await secureTokenStorage.loadTokens()).toBeNull();
  await secureTokenStorage.saveTokens(tokens);
  expect(await secureTokenStorage.loadTokens()).toEqual(tokens);
  await AsyncStorage.clear();
  expect(await secureTokenStorage.loadTokens()).toBeNull();
});
