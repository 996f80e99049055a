import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// A browser may refuse, as it does on low battery, and the screen then sleeps as usual.
const tolerate = (): void => undefined;

/** A browser drops its lock whenever the tab is hidden, so this asks again on each return, unlike Expo's hook. */
export function useScreenKeptAwake(): void {
  useEffect(() => {
    const keep = (): void => void activateKeepAwakeAsync().catch(tolerate);
    keep();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && keep());
    return () => {
      foreground.remove();
      deactivateKeepAwake().catch(tolerate);
    };
  }, []);
}
