import type { Selectable } from 'kysely';
import { z } from 'zod';
import { listRegistrations } from '../carry-over/carryOverRepository.ts';
import type { Tables } from '../database/tables.ts';
import { idSchema } from '../http/commonSchemas.ts';
import { defineAdminRoute, defineMemberRoute, noInputSchema } from '../http/route.ts';
import { listPurchases } from '../purchases/purchaseRepository.ts';
import { getMember } from './memberRepository.ts';
import { accountSchema, adminMemberSchema, memberInputSchema } from './memberSchemas.ts';
import { saveMember } from './saveMember.ts';

const memberParamsSchema = z.object({ memberId: idSchema });

function toAccount(member: Selectable<Tables['members']>) {
  return {
    id: member.accountId,
    memberId: member.memberId,
    displayName: member.displayName,
    clubMember: Boolean(member.clubMember),
  };
}

export const memberRoutes = [
  defineMemberRoute({
    operationId: 'getAccount',
    method: 'get',
    path: '/account',
    summary: "Read the member's account",
    input: noInputSchema,
    output: accountSchema,
    handle: async (_input, { database, session }) =>
      toAccount(await getMember(database, session.memberId)),
  }),

  defineAdminRoute({
    operationId: 'putMember',
    method: 'put',
    path: '/admin/members/{memberId}',
    summary: "Create or replace a member. A changed password revokes the member's tokens",
    input: z.object({ params: memberParamsSchema, body: memberInputSchema }),
    problems: ['email_in_use'],
    handle: ({ params, body }, { database }) => saveMember(database, params.memberId, body),
  }),

  defineAdminRoute({
    operationId: 'getAdminMember',
    method: 'get',
    path: '/admin/members/{memberId}',
    summary: 'Read a member with purchases and carry-over registrations',
    input: z.object({ params: memberParamsSchema }),
    output: adminMemberSchema,
    problems: ['not_found'],
    async handle({ params: { memberId } }, { database }) {
      const member = await getMember(database, memberId);
      const purchases = await listPurchases(database, memberId);
      const registrations = await listRegistrations(database, memberId);
      return {
        ...toAccount(member),
        email: member.email,
        purchases: purchases.map(({ id, purchasedAt, purchaseChannel }) => ({
          productId: id,
          purchasedAt: purchasedAt.toISOString(),
          purchaseChannel,
        })),
        registrations: registrations.map(({ deviceId, registeredAt }) => ({
          deviceId,
          registeredAt: registeredAt.toISOString(),
        })),
      };
    },
  }),
];
