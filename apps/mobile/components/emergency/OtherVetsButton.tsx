import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Sheet } from '@/components/ui/Sheet';
import { useVetContact } from '@/hooks/useVetContact';
import type { Vet } from '@/lib/database/vets';

/** Opens a sheet of the vets after the first. One without a number is listed only if `canNavigate`. */
export function OtherVetsButton({ canNavigate }: { canNavigate: boolean }): ReactElement | null {
  const { vets, contactVet } = useVetContact();
  const [isOpen, setIsOpen] = useState(false);
  const otherVets = vets.slice(1).filter((vet) => vet.phone || canNavigate);
  if (otherVets.length === 0) return null;

  function selectVet(vet: Vet): void {
    setIsOpen(false);
    contactVet(vet);
  }

  return (
    <>
      <Button
        variant="danger"
        shape="pill"
        icon="phone"
        label="Call another vet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your other vets" onClose={() => setIsOpen(false)}>
          <RowCard>
            {otherVets.map((vet) => (
              <ListRow
                key={vet.id}
                title={vet.name}
                subtitle={vet.phone || 'Add a number'}
                leading={<IconTile icon={vet.phone ? 'phone' : 'phone-plus'} tone="error" />}
                onPress={() => selectVet(vet)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
