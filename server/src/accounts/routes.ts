import {
  codeRequestSchema,
  codeSentSchema,
  okSchema,
  signedInSchema,
  userPatchSchema,
  userSchema,
  verifyRequestSchema,
} from '@burger/domain/schemas';
import { isPublic, okAfter, type Routes } from '../platform/http';
import { sendCode, verifyCode } from './codes';
import { profileOf, signIn } from './profile';
import { updateAccount } from './service';
import { endSession } from './sessions';

export const accountRoutes: Routes = (api, ctx) => {
  api.post(
    '/auth/code',
    {
      config: isPublic,
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    ({ body, ip }) => sendCode(ctx, body, ip),
  );

  api.post(
    '/auth/verify',
    {
      config: isPublic,
      schema: {
        summary: 'Sign in with a code',
        body: verifyRequestSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body }) => signIn(ctx, await verifyCode(ctx, body)),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'Sign this device out', response: { 200: okSchema } } },
    ({ caller }) => okAfter(endSession(ctx, caller.sessionId)),
  );

  api.get('/me', { schema: { summary: 'Read your profile', response: { 200: userSchema } } }, ({ caller }) =>
    profileOf(ctx, caller),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change your profile', body: userPatchSchema, response: { 200: userSchema } } },
    async ({ caller, body }) => profileOf(ctx, await updateAccount(ctx, caller.id, body)),
  );
};
