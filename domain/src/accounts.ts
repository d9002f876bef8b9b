import { z } from 'zod';
import { type Member, memberDefinition, organisationSchema } from './entities';
import { createTextSchema, emailSchema, idSchema, nameSchema, timestampSchema } from './fields';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { countCodePoints } from './text';

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters`,
  );

const currentPasswordSchema = z.string().min(1, 'Enter your password').max(1024, 'This password is too long');
const codeSchema = createTextSchema(200).min(1, 'Enter the code from your e-mail');

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const refreshTokenSchema = z.object({ refresh_token: createTextSchema(2000).min(1) });
/** `session_id` is the access token's `sid`. It lets an app finish an offline sign-out without keeping a credential. */
export const signOutSchema = z.union([refreshTokenSchema, z.object({ session_id: idSchema })]);
export type SessionReference = z.infer<typeof signOutSchema>;
export const acceptInvitationSchema = z.object({
  code: codeSchema,
  display_name: nameSchema,
  password: newPasswordSchema,
});
export const requestPasswordResetSchema = z.object({ email: emailSchema });
export const resetPasswordSchema = z.object({ code: codeSchema, password: newPasswordSchema });
export const changePasswordSchema = z.object({
  current_password: currentPasswordSchema,
  password: newPasswordSchema,
});

export const tokensSchema = z.strictObject({ access_token: z.string(), refresh_token: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const profileChangesSchema = z
  .strictObject({ display_name: nameSchema, push_token: createTextSchema(400).min(1).nullable() })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

/** The response of `GET /me`. */
export const accountSchema = z.strictObject({
  user: z.strictObject({ id: idSchema, email: emailSchema }),
  member: (memberDefinition.schema as z.ZodType<Member>).nullable(),
  organisation: organisationSchema.nullable(),
  server_time: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

const namedCodesSchema = z.array(z.strictObject({ code: z.string(), name: z.string() }));
/** The response of `GET /organisation/options`. Hermes cannot list these itself. */
export const organisationOptionsSchema = z.strictObject({
  time_zones: namedCodesSchema,
  currencies: namedCodesSchema,
});
export type OrganisationOptions = z.infer<typeof organisationOptionsSchema>;
