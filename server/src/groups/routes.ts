import {
  groupInputSchema,
  groupLinesSchema,
  groupListSchema,
  groupSchema,
  idParamsSchema as params,
  joinGroupSchema,
  okSchema,
  participantParamsSchema,
} from '@burger/domain/schemas';
import { okAfter, type Routes } from '../platform/http';
import { cancelGroup, submitGroup } from './endings';
import {
  joinGroup,
  removeParticipant,
  setFulfilment,
  setLines,
  startGroup,
  withdrawPayment,
} from './service';
import { openGroupsOf, showGroup } from './views';

const response = { 200: groupSchema };

const steps = [
  { path: 'withdraw', summary: 'Take your payment back, to your balance', step: withdrawPayment },
  { path: 'submit', summary: 'Lock a group and place its order', step: submitGroup },
  { path: 'cancel', summary: 'Cancel a group, refunding each share', step: cancelGroup },
];

export const groupRoutes: Routes = (api, ctx) => {
  api.get(
    '/groups',
    { schema: { summary: 'List your open groups', response: { 200: groupListSchema } } },
    async ({ caller }) => ({ groups: await openGroupsOf(ctx, caller.id) }),
  );

  api.post(
    '/groups',
    { schema: { summary: 'Start a group order', body: groupInputSchema, response } },
    async ({ caller, body }) => showGroup(ctx, caller.id, await startGroup(ctx, caller.id, body)),
  );

  api.post(
    '/groups/join',
    { schema: { summary: 'Join a group by its code', body: joinGroupSchema, response } },
    async ({ caller, body }) => showGroup(ctx, caller.id, await joinGroup(ctx, caller.id, body.code)),
  );

  api.get('/groups/:id', { schema: { summary: 'Read a group', params, response } }, ({ caller, params }) =>
    showGroup(ctx, caller.id, params.id),
  );

  api.patch(
    '/groups/:id',
    { schema: { summary: 'Choose pickup or delivery', params, body: groupInputSchema, response } },
    async ({ caller, params, body }) => {
      await setFulfilment(ctx, caller.id, params.id, body);
      return showGroup(ctx, caller.id, params.id);
    },
  );

  api.put(
    '/groups/:id/lines',
    { schema: { summary: 'Replace your own lines', params, body: groupLinesSchema, response } },
    async ({ caller, params, body }) => {
      await setLines(ctx, caller.id, params.id, body.lines);
      return showGroup(ctx, caller.id, params.id);
    },
  );

  for (const { path, summary, step } of steps) {
    api.post(`/groups/:id/${path}`, { schema: { summary, params, response } }, async ({ caller, params }) => {
      await step(ctx, caller.id, params.id);
      return showGroup(ctx, caller.id, params.id);
    });
  }

  api.delete(
    '/groups/:id/participants/:participantId',
    {
      schema: {
        summary: 'Leave a group, or remove a guest',
        params: participantParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ caller, params }) => okAfter(removeParticipant(ctx, caller.id, params.id, params.participantId)),
  );
};
