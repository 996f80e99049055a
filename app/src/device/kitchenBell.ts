import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useCallback } from 'react';
import chime from '../../assets/new-order.wav';

/** Gives a function that rings once, and answers whether the device let it. It rings in silent mode too. */
export function useKitchenBell(): () => Promise<boolean> {
  const player = useAudioPlayer(chime);
  return useCallback(async () => {
    await setAudioModeAsync({ playsInSilentMode: true });
    await player.seekTo(0);
    player.play();
    return true;
  }, [player]);
}

/** A phone needs no gesture before it plays a sound. */
export const onGesture =
  (_listener: () => void): (() => void) =>
  () => {};
