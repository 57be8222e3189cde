import type { EventType, ProviderRole } from '@hoofnote/domain/records';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';

import { SelectField } from '@/components/ui/fields/SelectField';
import { ROUTES } from '@/constants/routes';
import type { FieldBinding } from '@/hooks/useField';
import { useProviders } from '@/hooks/useProviders';
import { useServices } from '@/hooks/useServices';

const ADD_PROVIDER_VALUE = 'add';
const USUAL_ROLES: Partial<Record<EventType, ProviderRole>> = {
  farrier: 'farrier',
  dental: 'dentist',
  bodywork: 'other',
};

/** Lists the providers who usually give `eventType` first, and selects one who is added from here. */
export function ProviderSelectField({
  value,
  onChange,
  eventType,
}: FieldBinding<string> & { eventType: EventType }): ReactElement {
  const { createId } = useServices();
  const { providers } = useProviders();
  const newIdRef = useRef<string | null>(null);
  const role = USUAL_ROLES[eventType] ?? 'vet';

  useEffect(() => {
    const addedProvider = providers.find(({ id }) => id === newIdRef.current);
    if (!addedProvider) return;
    newIdRef.current = null;
    onChange(addedProvider.id);
  }, [providers, onChange]);

  function selectValue(selectedValue: string): void {
    if (selectedValue !== ADD_PROVIDER_VALUE) return onChange(selectedValue);
    newIdRef.current = createId();
    router.navigate(ROUTES.providerForm({ role, newId: newIdRef.current }));
  }

  const orderedProviders = [...providers].sort(
    (first, second) => Number(second.role === role) - Number(first.role === role),
  );
  const options = [
    { value: '', label: 'None' },
    ...orderedProviders.map(({ id, name }) => ({ value: id, label: name })),
    { value: ADD_PROVIDER_VALUE, label: 'Add a provider…' },
  ];
  return (
    <SelectField label="Provider" placeholder="None" options={options} value={value} onChange={selectValue} />
  );
}
