import type { User, UserPatch } from '@burger/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { endSession, fetchMe, updateMe } from '../api/accounts';
import { store, useAppSelector } from '../store';
import { signedOut, userChanged } from '../store/session';
import { queryClient, type Mutation } from './client';
import { useOnline } from './connection';

export const meKey = ['me'];

/** The signed-in user, also while offline. */
export function useMe(): User {
  const user = useAppSelector((state) => state.session.user);
  if (!user) throw new Error('useMe is for screens behind the sign-in');
  return user;
}

export function useUpdateMe(): Mutation<UserPatch, User> {
  return useMutation({
    mutationFn: updateMe,
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: meKey });
      store.dispatch(userChanged(user));
    },
  });
}

/** Signs out on this device at once, and on the server if it can be reached. */
export function signOut(): void {
  const { token } = store.getState().session;
  store.dispatch(signedOut());
  if (token) endSession(token).catch(() => undefined);
}

/** Mounted once while signed in: keeps the user fresh, and tells the server which language to write in. */
export function useAccountSync(): void {
  const { data: fetched, dataUpdatedAt: fetchedAt } = useQuery({ queryKey: meKey, queryFn: fetchMe });
  useEffect(() => {
    if (fetched) store.dispatch(userChanged(fetched));
  }, [fetched]);

  const { locale, theme } = useAppSelector((state) => state.settings);
  const online = useOnline();
  const { mutate } = useUpdateMe();
  useEffect(() => {
    const { user } = store.getState().session;
    if (online && user && (user.locale !== locale || user.theme !== theme)) mutate({ locale, theme });
    // Also after each fetch, since another device may have changed the account.
  }, [locale, theme, online, mutate, fetchedAt]);
}
