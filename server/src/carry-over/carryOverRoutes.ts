import { z } from 'zod';
import { idSchema } from '../http/commonSchemas.ts';
import { ProblemError } from '../http/problem.ts';
import {
  defineAdminRoute,
  defineMemberRoute,
  noInputSchema,
  type MemberContext,
} from '../http/route.ts';
import { getDownloadEligibility } from '../purchases/eligibility.ts';
import { toEligibilityInput } from '../purchases/purchaseMappers.ts';
import { listFeaturePhonePurchases } from '../purchases/purchaseRepository.ts';
import { loadProductsAndTracks } from '../purchases/purchaseService.ts';
import { CARRY_OVER_SLOT_LIMIT } from './carryOverLimit.ts';
import { getRegistrationStatus, registerDevice, unregisterDevice } from './carryOverRepository.ts';
import { carryOverSchema, registrationRequestSchema, type CarryOver } from './carryOverSchemas.ts';

const registrationParamsSchema = z.object({ memberId: idSchema, deviceId: idSchema });

async function loadCarryOver({ config, database, session }: MemberContext): Promise<CarryOver> {
  const purchases = await listFeaturePhonePurchases(database, session.memberId);
  const eligiblePurchases = purchases.filter(
    (purchase) => getDownloadEligibility(toEligibilityInput(purchase)) === 'carryOver',
  );
  return {
    slotLimit: CARRY_OVER_SLOT_LIMIT,
    ...(await getRegistrationStatus(database, session)),
    ...(await loadProductsAndTracks(config, database, eligiblePurchases)),
  };
}

export const carryOverRoutes = [
  defineMemberRoute({
    operationId: 'getCarryOver',
    method: 'get',
    path: '/carryover',
    summary: 'Read the slot usage and the purchases that can be carried over',
    input: noInputSchema,
    output: carryOverSchema,
    handle: (_input, context) => loadCarryOver(context),
  }),

  defineMemberRoute({
    operationId: 'registerCarryOverDevice',
    method: 'post',
    path: '/carryover/register',
    summary: "Register the token's device. A registered device keeps its slot",
    input: z.object({ body: registrationRequestSchema }),
    output: carryOverSchema,
    problems: ['device_mismatch', 'carry_over_limit_reached'],
    async handle({ body }, context) {
      if (body.deviceId !== context.session.deviceId) {
        throw new ProblemError(
          'device_mismatch',
          `deviceId ${body.deviceId} is not the device of the access token`,
        );
      }
      await registerDevice(context.database, context.session);
      return loadCarryOver(context);
    },
  }),

  defineAdminRoute({
    operationId: 'putCarryOverRegistration',
    method: 'put',
    path: '/admin/members/{memberId}/carryover/{deviceId}',
    summary: 'Import a carry-over registration',
    input: z.object({ params: registrationParamsSchema }),
    problems: ['not_found', 'carry_over_limit_reached'],
    handle: ({ params }, { database }) => registerDevice(database, params),
  }),

  defineAdminRoute({
    operationId: 'deleteCarryOverRegistration',
    method: 'delete',
    path: '/admin/members/{memberId}/carryover/{deviceId}',
    summary: 'Free a carry-over slot',
    input: z.object({ params: registrationParamsSchema }),
    problems: ['not_found'],
    handle: ({ params }, { database }) => unregisterDevice(database, params),
  }),
];
