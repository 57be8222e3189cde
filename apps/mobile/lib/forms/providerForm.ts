import { MAX_LENGTH } from '@hoofnote/domain/limits';
import { PROVIDER_ROLES } from '@hoofnote/domain/labels';
import { getDialableNumber } from '@hoofnote/domain/phoneNumbers';
import type { ProviderRole, RecordFields } from '@hoofnote/domain/records';
import * as v from 'valibot';

import { buildOptionalText, buildRequiredText, EMAIL_MESSAGE, EMAIL_PATTERN } from './validators';

export type ProviderFormValues = Record<'name' | 'phone' | 'email' | 'notes', string> & {
  role: ProviderRole;
};

export function convertProviderToValues({
  name,
  role,
  phone,
  email,
  notes,
}: RecordFields<'provider'>): ProviderFormValues {
  return { name, role, phone: phone ?? '', email: email ?? '', notes: notes ?? '' };
}

export const providerSchema: v.GenericSchema<ProviderFormValues, RecordFields<'provider'>> = v.object({
  name: buildRequiredText('Enter a name.'),
  role: v.picklist(PROVIDER_ROLES),
  phone: v.pipe(
    buildOptionalText(),
    v.check(
      (phone) => phone === null || getDialableNumber(phone).length >= 3,
      'Enter a phone number, with digits.',
    ),
  ),
  email: v.pipe(
    buildOptionalText(MAX_LENGTH.email),
    v.check((email) => email === null || EMAIL_PATTERN.test(email), EMAIL_MESSAGE),
  ),
  notes: buildOptionalText(MAX_LENGTH.notes),
});
