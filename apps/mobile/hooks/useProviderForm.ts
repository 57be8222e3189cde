import { PROVIDER_ROLES } from '@hoofnote/domain/labels';
import { DEFAULT_FIELDS, type Provider, type RecordFields } from '@hoofnote/domain/records';
import { router } from 'expo-router';
import type { Control } from 'react-hook-form';

import { type ProviderFormParams, ROUTES } from '@/constants/routes';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { convertProviderToValues, type ProviderFormValues, providerSchema } from '@/lib/forms/providerForm';

import { useConfirm } from './useConfirm';
import { type FormSubmission, useRecordForm } from './useRecordForm';
import { useServices } from './useServices';

interface ProviderForm {
  control: Control<ProviderFormValues, unknown, RecordFields<'provider'>>;
  submission: FormSubmission;
  deleteProvider: (provider: Provider) => Promise<void>;
}

export function useProviderForm(provider: Provider | null, params: ProviderFormParams): ProviderForm {
  const { createId } = useServices();
  const confirm = useConfirm();
  const role = PROVIDER_ROLES.find((candidate) => candidate === params.role) ?? 'vet';
  const { form, submission, saveAndClose } = useRecordForm({
    schema: providerSchema,
    initialValues: convertProviderToValues(provider ?? { ...DEFAULT_FIELDS.provider, role }),
    isExisting: provider !== null,
    planSave: (fields) => ({
      changes: [
        provider
          ? {
              action: 'update',
              type: 'provider',
              id: provider.id,
              fields: pickChangedFields(fields, provider),
            }
          : { action: 'create', type: 'provider', id: params.newId ?? createId(), fields },
      ],
      message: `${fields.name} saved`,
    }),
  });

  async function deleteProvider({ id, name }: Provider): Promise<void> {
    const message = 'Their visits stay in your health records, without the name.';
    if (!(await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete' }))) return;
    saveAndClose({
      changes: [{ action: 'delete', type: 'provider', id }],
      message: `${name} deleted`,
      navigate: () => router.dismissTo(ROUTES.providers),
    });
  }
  return { control: form.control, submission, deleteProvider };
}
