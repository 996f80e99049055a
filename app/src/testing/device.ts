import { AppState } from 'react-native';

/** What expo-secure-store holds. */
export const keychain = new Map<string, string>();

/** Tells whoever still listens that the app is in front again. */
export function returnToApp() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([event, listener], index) => {
    if (event === 'change' && results[index].value.remove.mock.calls.length === 0) listener('active');
  });
}
