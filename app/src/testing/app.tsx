import type { User } from '@burger/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { App } from '../App';
import { storage } from '../device/storage';
import { queryClient } from '../queries/client';
import { restored, store, type RootState } from '../store';
import { storeSaved } from '../store/persistence';
import { keychain } from './device';
import { branch, customer, emptyMenu } from './fixtures';
import { serve, type Answers } from './server';

async function launch() {
  render(<App />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

/** Ends the app as closing it would: the device's storage stays, and memory goes. */
async function quit() {
  await storeSaved();
  await cleanupAsync();
  queryClient.clear();
  onlineManager.setOnline(true);
  store.dispatch(restored({}));
}

export async function restartApp() {
  await quit();
  await launch();
}

type Options = {
  /** Who is already signed in; null for nobody. */
  user?: User | null;
  answers?: Answers;
  /** Slices already on the device. */
  saved?: { [Name in keyof RootState]?: Partial<RootState[Name]> };
  /** The link that opens the app, such as 'burger://cart'. */
  link?: string;
};

/** Renders the whole app against canned answers, and returns the server that gives them. */
export async function openApp({ user = customer, answers, saved, link }: Options = {}) {
  await AsyncStorage.clear();
  keychain.clear();
  if (user) keychain.set('token', 'token');
  for (const [name, slice] of Object.entries({ session: { user }, ...saved })) {
    await storage.setItem(name, JSON.stringify(slice));
  }
  jest.mocked(getLinkingURL).mockReturnValue(link ?? null);
  const server = serve({
    'GET /health': {},
    'GET /branch': branch,
    'GET /menu': emptyMenu,
    'GET /me': () => store.getState().session.user,
    'PATCH /me': ({ body }) => ({ ...store.getState().session.user, ...(body as object) }),
    ...answers,
  });
  await launch();
  return server;
}

afterEach(quit);
