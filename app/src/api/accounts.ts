import type { CodeRequest, CodeSent, SignedIn, User, UserPatch, VerifyRequest } from '@burger/domain';
import { api } from './client';

export const requestCode = (request: CodeRequest): Promise<CodeSent> => api.post('/auth/code', request);
export const verifyCode = (request: VerifyRequest): Promise<SignedIn> => api.post('/auth/verify', request);
export const fetchMe = (): Promise<User> => api.get('/me');
export const updateMe = (patch: UserPatch): Promise<User> => api.patch('/me', patch);

/** Takes its token, since the device has forgotten it by the time this is sent. */
export const endSession = (token: string): Promise<unknown> =>
  api.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } });
