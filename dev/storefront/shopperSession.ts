import type { RequestHandler, Response } from 'express';

import type { AdminClient, Schemas } from '../catalog/adminClient';
import { MEMBER_WITH_PURCHASES } from '../catalog/testMembers';
import type { PointsLedger } from './createPointsLedger';

const SHOPPER_COOKIE = 'shopperMemberId';

export function setShopper(response: Response, memberId: string): void {
  response.cookie(SHOPPER_COOKIE, memberId, { httpOnly: true, sameSite: 'lax' });
}

export function getShopper(response: Response): Schemas['AdminMember'] {
  return response.locals.shopper;
}

/** The storefront has no sign-in: a cookie names the member who is shopping. */
export function loadShopper(adminClient: AdminClient, pointsLedger: PointsLedger): RequestHandler {
  return async (request, response, next) => {
    const defaultMemberId = MEMBER_WITH_PURCHASES.memberId;
    // The cookie may name a member of a database that has since been dropped.
    const shopper =
      (await adminClient.getMember(request.cookies[SHOPPER_COOKIE] ?? defaultMemberId)) ??
      (await adminClient.getMember(defaultMemberId));
    if (!shopper) throw new Error(`memberId ${defaultMemberId} has not been seeded`);

    response.locals.shopper = shopper;
    response.locals.pointBalance = pointsLedger.getBalance(shopper.memberId);
    next();
  };
}
