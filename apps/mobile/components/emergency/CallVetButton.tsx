import type { ReactElement } from 'react';

import { useVetContact } from '@/hooks/useVetContact';

import { CallButton } from './CallButton';

/** `canNavigate` is false outside the navigator, where the Provider Form cannot open. */
export function CallVetButton({ canNavigate }: { canNavigate: boolean }): ReactElement | null {
  const { query, vets, contactVet } = useVetContact();
  const [vet] = vets;

  if (vet?.phone) {
    return (
      <CallButton
        icon="phone"
        label={`Call ${vet.name}`}
        detail={vet.phone}
        onPress={() => contactVet(vet)}
      />
    );
  }
  if (query.isLoading) return <CallButton icon="phone" label="Call your vet" />;
  if (query.isError) {
    return (
      <CallButton icon="refresh" label="Try again" detail="Couldn’t load your vet" onPress={query.refetch} />
    );
  }
  if (!canNavigate) return null;
  return (
    <CallButton
      icon="phone-plus"
      label={vet ? 'Add your vet’s number' : 'Add your vet'}
      detail={vet?.name ?? 'Then one tap here calls them'}
      onPress={() => contactVet(vet)}
    />
  );
}
