import { AdminApiError, type AdminClient, type Schemas } from '../catalog/adminClient';

type FieldErrors = Partial<Record<keyof Schemas['MemberInput'], string>>;

const VALIDATION_MESSAGES: FieldErrors = {
  displayName: 'Enter your name',
  email: 'Enter an email address like name@example.com',
  password: 'Use at least 8 characters',
};

/** Returns a message for each field that the server refused, or `undefined` after saving. */
export async function saveMember(
  adminClient: AdminClient,
  memberId: string,
  member: Schemas['MemberInput'],
): Promise<FieldErrors | undefined> {
  try {
    await adminClient.putMember(memberId, member);
    return undefined;
  } catch (error) {
    if (!(error instanceof AdminApiError)) throw error;
    const { code, errors } = error.problem;
    if (code === 'email_in_use') return { email: 'Another account already uses this email' };
    if (!errors) throw error;
    return Object.fromEntries(
      Object.entries(VALIDATION_MESSAGES).filter(([fieldName]) =>
        errors.some(({ field }) => field.endsWith(fieldName)),
      ),
    );
  }
}
