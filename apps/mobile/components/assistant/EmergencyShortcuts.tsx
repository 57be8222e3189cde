import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { ROUTES } from '@/constants/routes';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useVetContact } from '@/hooks/useVetContact';

/** Stays in the assistant's header in every state. With large text, only the icons leave room for the chat. */
export function EmergencyShortcuts(): ReactElement {
  const { query, vets, contactVet } = useVetContact();
  const isNarrowLayout = useIsNarrowLayout();
  const [vet] = vets;
  const buttonProps = {
    variant: 'emergency',
    shape: isNarrowLayout ? 'circle' : 'pill',
    style: { flexGrow: 1 },
  } as const;
  const isNumberMissing = !query.isLoading && !query.isError && !vet?.phone;
  const openCard = (): void => router.navigate(ROUTES.emergency());
  return (
    <Row>
      <Button
        {...buttonProps}
        icon={isNumberMissing ? 'phone-plus' : 'phone'}
        label={isNumberMissing ? 'Add vet’s number' : 'Call vet'}
        isDisabled={query.isLoading}
        // The card reports a failed read of the vets, and retries it.
        onPress={query.isError ? openCard : () => contactVet(vet)}
      />
      <Button {...buttonProps} icon="medical-bag" label="Emergency Card" onPress={openCard} />
    </Row>
  );
}
