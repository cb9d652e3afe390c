import { z } from 'zod';
import { MAX_CREDENTIAL_LENGTH } from '../auth/authSchemas.ts';
import { dateTimeSchema, idSchema, nameSchema } from '../http/commonSchemas.ts';
import { purchaseInputSchema } from '../purchases/purchaseSchemas.ts';

const MIN_PASSWORD_LENGTH = 8;

export const accountSchema = z
  .object({
    id: idSchema,
    memberId: idSchema.meta({ description: "The store's membership number" }),
    displayName: z.string(),
    clubMember: z.boolean(),
  })
  .meta({ id: 'Account' });

export const memberInputSchema = z
  .strictObject({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .max(MAX_CREDENTIAL_LENGTH)
      .check(z.email({ pattern: z.regexes.html5Email })),
    password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_CREDENTIAL_LENGTH).optional().meta({
      description: 'Omit to keep the current password. A member without one cannot sign in',
    }),
    displayName: nameSchema,
    clubMember: z.boolean(),
  })
  .meta({ id: 'MemberInput' });

export const adminMemberSchema = accountSchema
  .extend({
    email: z.string(),
    purchases: z.array(purchaseInputSchema.extend({ productId: idSchema })),
    registrations: z.array(z.object({ deviceId: idSchema, registeredAt: dateTimeSchema })),
  })
  .meta({ id: 'AdminMember' });

export type MemberInput = z.infer<typeof memberInputSchema>;
