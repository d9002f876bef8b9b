import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../sync/sessionContext';

const TOKENS_KEY = 'tokens';
/** The iOS Keychain survives a reinstall, and async-storage does not. */
const INSTALLATION_MARKER_KEY = 'installation';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async loadTokens() {
    if (!(await AsyncStorage.getItem(INSTALLATION_MARKER_KEY))) {
      await SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS);
      await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    }
    return JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS)) ?? 'null');
  },
  saveTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
