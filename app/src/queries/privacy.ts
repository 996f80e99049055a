import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../api/errors';
import { deleteAccount, type Deletion } from '../api/privacy';
import { store } from '../store';
import { cartCleared } from '../store/cart';
import { signedOut } from '../store/session';

export function useDeleteAccount(): UseMutationResult<unknown, ApiError, Deletion> {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      store.dispatch(cartCleared());
      store.dispatch(signedOut());
    },
  });
}
