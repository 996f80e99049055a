import type { CodeRequest, CodeSent, SignedIn, VerifyRequest } from '@burger/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestCode, verifyCode } from '../api/accounts';
import type { ApiError } from '../api/errors';
import { store } from '../store';
import { signedIn } from '../store/session';

export function beginSession(session: SignedIn): void {
  store.dispatch(signedIn(session));
}

export function useRequestCode(): UseMutationResult<CodeSent, ApiError, CodeRequest> {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode(): UseMutationResult<SignedIn, ApiError, VerifyRequest> {
  return useMutation({ mutationFn: verifyCode, onSuccess: beginSession });
}
