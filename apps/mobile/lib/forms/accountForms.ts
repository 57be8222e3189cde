import { RANGES } from '@hoofnote/domain/limits';
import * as v from 'valibot';

import { emailSchema, newPasswordSchema } from './validators';

export const RESET_CODE_LENGTH = 8;
export const NEW_PASSWORD_HINT = `At least ${RANGES.passwordLength.min} characters.`;

const currentPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty('Enter your password.'),
  v.maxLength(RANGES.passwordLength.max, 'That’s too long to be your password.'),
);

const resetCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), `Enter the ${RESET_CODE_LENGTH} digits from the email.`),
);

export const signInSchema = v.object({ email: emailSchema, password: currentPasswordSchema });
export const signUpSchema = v.object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestSchema = v.object({ email: emailSchema });
export const resetConfirmationSchema = v.object({ code: resetCodeSchema, newPassword: newPasswordSchema });
export const passwordChangeSchema = v.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
