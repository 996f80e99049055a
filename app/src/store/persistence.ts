import { onSavedElsewhere, onTabFocus } from '../device/otherTabs';
import { secrets } from '../device/secrets';
import { storage } from '../device/storage';
import { restored, store, type RootState } from './index';
import type { SessionState } from './session';

type SliceName = keyof RootState;

const TOKEN = 'token';
const defaults = store.getState();
const sliceNames = Object.keys(defaults) as SliceName[];

let writes: Promise<unknown> = Promise.resolve();

async function readSaved(name: SliceName): Promise<object | undefined> {
  try {
    const saved = await storage.getItem(name);
    // Spread over the defaults, so that a field added in a later release has a value.
    return saved ? { ...defaults[name], ...JSON.parse(saved) } : undefined;
  } catch {
    return undefined;
  }
}

async function readSlice(name: SliceName): Promise<object | undefined> {
  if (name !== 'session') return readSaved(name);
  const [token, saved] = await Promise.all([secrets.getItem(TOKEN).catch(() => null), readSaved(name)]);
  // The keychain outlives an uninstall, so a token counts only beside its user.
  const { user }: Partial<SessionState> = saved ?? {};
  return token && user ? { token, user } : undefined;
}

async function writeSlice(name: SliceName, state: RootState): Promise<void> {
  if (name !== 'session') return storage.setItem(name, JSON.stringify(state[name]));
  const { token, user } = state.session;
  await (token ? secrets.setItem(TOKEN, token) : secrets.removeItem(TOKEN));
  await storage.setItem(name, JSON.stringify({ user }));
}

export async function restoreStore(): Promise<void> {
  const entries = await Promise.all(sliceNames.map(async (name) => [name, await readSlice(name)]));
  store.dispatch(restored(Object.fromEntries(entries)));
}

/** Saves each slice as it changes, and takes up what other tabs save, until the returned function is called. */
export function persistStore(): () => void {
  let previous = store.getState();
  let takingUp: SliceName | undefined;
  const stopSaving = store.subscribe(() => {
    const state = store.getState();
    for (const name of sliceNames.filter((slice) => slice !== takingUp && state[slice] !== previous[slice])) {
      writes = writes.then(() => writeSlice(name, state)).catch(console.error);
    }
    previous = state;
  });

  async function takeUp(name: SliceName): Promise<void> {
    await writes;
    const saved = await readSlice(name);
    takingUp = name;
    store.dispatch(restored({ ...store.getState(), [name]: saved }));
    takingUp = undefined;
  }
  const listening = new AbortController();
  for (const name of sliceNames) {
    // Following a payment closes its key, so that waits until the customer has left the tab that is sending it.
    if (name === 'payment') onTabFocus(() => void takeUp(name), listening.signal);
    else onSavedElsewhere(name, () => void takeUp(name), listening.signal);
  }
  return () => {
    stopSaving();
    listening.abort();
  };
}

/** Resolves once every change so far is on the device. */
export async function storeSaved(): Promise<void> {
  await writes;
}
