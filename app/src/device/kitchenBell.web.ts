import { Asset } from 'expo-asset';
import chime from '../../assets/new-order.wav';

// One element for every ring, as Safari allows sound element by element. expo-audio would hide a refusal.
let audio: HTMLAudioElement | undefined;

function ring(): Promise<boolean> {
  audio ??= new Audio(Asset.fromModule(chime).uri);
  audio.currentTime = 0;
  return audio.play().then(
    () => true,
    () => false,
  );
}

export function useKitchenBell(): () => Promise<boolean> {
  return ring;
}

export function onGesture(listener: () => void): () => void {
  window.addEventListener('click', listener, true);
  return () => window.removeEventListener('click', listener, true);
}
