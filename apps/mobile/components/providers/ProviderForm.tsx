import { PROVIDER_ROLE_LABELS, PROVIDER_ROLES } from '@hoofnote/domain/labels';
import type { Provider } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmailField } from '@/components/ui/fields/EmailField';
import { Field } from '@/components/ui/fields/Field';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import type { ProviderFormParams } from '@/constants/routes';
import { useField } from '@/hooks/useField';
import { useProviderForm } from '@/hooks/useProviderForm';

const ROLE_OPTIONS = PROVIDER_ROLES.map((role) => ({ value: role, label: PROVIDER_ROLE_LABELS[role] }));

export function ProviderForm({
  provider,
  params,
}: {
  provider: Provider | null;
  params: ProviderFormParams;
}): ReactElement {
  const { control, submission, deleteProvider } = useProviderForm(provider, params);
  const role = useField(control, 'role');
  return (
    <FormScreen
      title={provider ? 'Edit provider' : 'Add provider'}
      submitLabel="Save provider"
      submission={submission}
    >
      <Card>
        <TextField {...useField(control, 'name')} label="Name" autoCapitalize="words" autoComplete="off" />
        <Field label="Role">
          <ChipGroup options={ROLE_OPTIONS} selection={role.value} onPress={role.onChange} />
        </Field>
      </Card>
      <Card>
        {/* Autofill would offer the owner's own number and address. */}
        <TextField {...useField(control, 'phone')} label="Phone" inputMode="tel" autoComplete="off" />
        <EmailField {...useField(control, 'email')} autoComplete="off" />
        <TextField {...useField(control, 'notes')} label="Notes" multiline />
      </Card>
      {provider && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label="Delete provider"
          onPress={() => void deleteProvider(provider)}
        />
      )}
    </FormScreen>
  );
}
