import { useMutation } from '@tanstack/react-query';
import { deleteAccount, type Deletion } from '../api/privacy';
import { store } from '../store';
import { cartCleared } from '../store/cart';
import { signedOut } from '../store/session';
import type { Mutation } from './client';

export function useDeleteAccount(): Mutation<Deletion> {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      store.dispatch(cartCleared());
      store.dispatch(signedOut());
    },
  });
}
