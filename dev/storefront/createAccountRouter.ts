import { randomInt } from 'node:crypto';

import { Router, type Response } from 'express';
import { z } from 'zod';

import type { AdminClient } from '../catalog/adminClient';
import { TEST_MEMBERS } from '../catalog/testMembers';
import { checkboxField, textField } from './formFields';
import { saveMember } from './saveMember';
import { getShopper, setShopper } from './shopperSession';

const detailsSchema = z.object({
  displayName: textField,
  email: textField,
  clubMember: checkboxField,
});
const newAccountSchema = detailsSchema.extend({ password: textField });
const passwordResetSchema = z.object({ memberId: textField, password: textField });

export function createAccountRouter(adminClient: AdminClient): Router {
  const router = Router();

  async function renderAccount(response: Response, formState: object): Promise<void> {
    const shopper = getShopper(response);
    const products = await adminClient.listProducts();
    const purchases = shopper.purchases
      .map((purchase) => ({
        ...purchase,
        product: products.find(({ id }) => id === purchase.productId),
      }))
      .sort((first, second) => second.purchasedAt.localeCompare(first.purchasedAt));
    response.render('account', {
      purchases,
      testMembers: TEST_MEMBERS,
      form: shopper,
      ...formState,
    });
  }

  async function generateMemberId(): Promise<string> {
    const memberId = `${randomInt(1_000, 10_000)}-${randomInt(1_000, 10_000)}`;
    return (await adminClient.getMember(memberId)) ? generateMemberId() : memberId;
  }

  router.get('/', async (request, response) => {
    const memberId = textField.parse(request.query.memberId).trim();
    if (!memberId) return renderAccount(response, { isSaved: 'saved' in request.query });
    if (!(await adminClient.getMember(memberId))) {
      const message = `No account has the member ID “${memberId}”. Go back and check it.`;
      return response.status(404).render('error', { title: 'Member not found', message });
    }
    setShopper(response, memberId);
    response.redirect('/account');
  });

  router.post('/', async (request, response) => {
    const form = detailsSchema.parse(request.body ?? {});
    const errors = await saveMember(adminClient, getShopper(response).memberId, form);
    if (errors) return renderAccount(response.status(422), { form, errors });
    response.redirect(303, '/account?saved#details');
  });

  router.post('/phones/:deviceId/delete', async (request, response) => {
    const { memberId } = getShopper(response);
    await adminClient.deleteCarryOverRegistration(memberId, request.params.deviceId);
    response.redirect(303, '/account#phones');
  });

  router.get('/new', (_request, response) => {
    response.render('new-account', { form: { clubMember: true } });
  });

  router.post('/new', async (request, response) => {
    const form = newAccountSchema.parse(request.body ?? {});
    const memberId = await generateMemberId();
    const errors = await saveMember(adminClient, memberId, form);
    if (errors) return response.status(422).render('new-account', { form, errors });
    setShopper(response, memberId);
    response.redirect(303, '/account');
  });

  router.get('/password-reset', (request, response) => {
    response.render('password-reset', {
      form: getShopper(response),
      isSaved: 'saved' in request.query,
    });
  });

  router.post('/password-reset', async (request, response) => {
    const form = passwordResetSchema.parse(request.body ?? {});
    const errors = await resetPassword(adminClient, form.memberId.trim(), form.password);
    if (errors) return response.status(422).render('password-reset', { form, errors });
    response.redirect(303, '/account/password-reset?saved');
  });

  return router;
}

async function resetPassword(adminClient: AdminClient, memberId: string, password: string) {
  const member = await adminClient.getMember(memberId);
  if (!member) return { memberId: 'No account has this member ID' };
  const { email, displayName, clubMember } = member;
  return saveMember(adminClient, memberId, { email, displayName, clubMember, password });
}
