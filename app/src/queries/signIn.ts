import type { CodeRequest, CodeSent, SignedIn, VerifyRequest } from '@burger/domain';
import { useMutation } from '@tanstack/react-query';
import { requestCode, verifyCode } from '../api/accounts';
import { store } from '../store';
import { signedIn } from '../store/session';
import type { Mutation } from './client';

export function beginSession(session: SignedIn): void {
  store.dispatch(signedIn(session));
}

export function useRequestCode(): Mutation<CodeRequest, CodeSent> {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode(): Mutation<VerifyRequest, SignedIn> {
  return useMutation({ mutationFn: verifyCode, onSuccess: beginSession });
}
