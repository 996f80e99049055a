import { secrets } from '../device/secrets';
import { storage } from '../device/storage';
import { restored, store, type RootState } from './index';

type SliceName = keyof RootState;

const TOKEN = 'token';
const sliceNames = Object.keys(store.getState()) as SliceName[];

let writes: Promise<unknown> = Promise.resolve();

async function readSlice(name: SliceName): Promise<object | undefined> {
  try {
    const saved = await storage.getItem(name);
    // Spread over the defaults, so that a field added in a later release has a value.
    return saved ? { ...store.getState()[name], ...JSON.parse(saved) } : undefined;
  } catch {
    return undefined;
  }
}

async function writeSlice(name: SliceName, state: RootState): Promise<void> {
  if (name !== 'session') return storage.setItem(name, JSON.stringify(state[name]));
  const { token, user } = state.session;
  await (token ? secrets.setItem(TOKEN, token) : secrets.removeItem(TOKEN));
  await storage.setItem(name, JSON.stringify({ user }));
}

export async function restoreStore(): Promise<void> {
  const [token, entries] = await Promise.all([
    secrets.getItem(TOKEN).catch(() => null),
    Promise.all(sliceNames.map(async (name) => [name, await readSlice(name)])),
  ]);
  const saved: Partial<RootState> = Object.fromEntries(entries);
  // The keychain outlives an uninstall, so a token counts only beside its user.
  const user = saved.session?.user;
  store.dispatch(restored({ ...saved, session: token && user ? { token, user } : undefined }));
}

/** Saves each slice as it changes, until the returned function is called. */
export function persistStore(): () => void {
  let previous = store.getState();
  return store.subscribe(() => {
    const state = store.getState();
    for (const name of sliceNames.filter((slice) => state[slice] !== previous[slice])) {
      writes = writes.then(() => writeSlice(name, state)).catch(console.error);
    }
    previous = state;
  });
}

/** Resolves once every change so far is on the device. */
export async function storeSaved(): Promise<void> {
  await writes;
}
