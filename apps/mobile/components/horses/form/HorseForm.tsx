import type { Horse } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { PlanRemainder } from '@/components/plan/PlanRemainder';
import { FormScreen } from '@/components/ui/FormScreen';
import { useHorseForm } from '@/hooks/useHorseForm';

import { HorseIdentityCard } from './HorseIdentityCard';
import { HorseNameCard } from './HorseNameCard';
import { HorseNotesCard } from './HorseNotesCard';
import { HorseRemovalActions } from './HorseRemovalActions';
import { HorseSizeCard } from './HorseSizeCard';

export function HorseForm({ horse }: { horse: Horse | null }): ReactElement {
  const { control, submission, archiveHorse, deleteHorse } = useHorseForm(horse);
  return (
    <FormScreen title={horse ? 'Edit horse' : 'Add horse'} submitLabel="Save horse" submission={submission}>
      <HorseNameCard control={control} />
      <HorseSizeCard control={control} horse={horse} />
      <HorseNotesCard control={control} />
      <HorseIdentityCard control={control} />
      {horse ? (
        <HorseRemovalActions
          horse={horse}
          onArchive={(reason) => archiveHorse(horse, reason)}
          onDelete={() => deleteHorse(horse)}
        />
      ) : (
        <PlanRemainder type="horse" />
      )}
    </FormScreen>
  );
}
