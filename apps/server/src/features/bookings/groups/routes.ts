import { groupEndpoints } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { PaymentDependencies } from '../payments/PaymentDependencies';
import { findInvite, getGroup, throwInviteNotFound } from './getGroup';
import { registerInvitePage } from './invitePage';
import { joinGroup } from './joinGroup';
import { listOpenGroups } from './listOpenGroups';
import { payShare } from './payShare';
import { remindMembers } from './remindMembers';

export function registerGroupRoutes(
  server: FastifyInstance,
  dependencies: PaymentDependencies,
): void {
  registerEndpoint(server, groupEndpoints.getGroup, ({ caller, params }) =>
    getGroup(dependencies, caller.userId, params.id),
  );
  registerEndpoint(server, groupEndpoints.listOpenGroups, ({ caller, query }) =>
    listOpenGroups(dependencies, caller.userId, query),
  );
  registerEndpoint(server, groupEndpoints.remindMembers, ({ caller, params }) =>
    remindMembers(dependencies, caller.userId, params.id),
  );
  // The response schema omits the fields that only members may read.
  registerEndpoint(
    server,
    groupEndpoints.getInvite,
    async ({ params }) => (await findInvite(dependencies, params.token)) ?? throwInviteNotFound(),
  );
  registerEndpoint(server, groupEndpoints.joinGroup, ({ caller, params }) =>
    joinGroup(dependencies, caller.userId, params.token),
  );
  registerEndpoint(server, groupEndpoints.payShare, ({ idempotentRequest, params, body }) =>
    payShare(dependencies, idempotentRequest, params.token, body.applyBalance),
  );
  registerInvitePage(server, dependencies);
}
