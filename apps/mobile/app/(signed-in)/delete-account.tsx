import type { ReactElement } from 'react';

import { DeletionEffectsCard } from '@/components/settings/DeletionEffectsCard';
import { Card } from '@/components/ui/Card';
import { CardIntro } from '@/components/ui/CardIntro';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useDeleteAccountScreen } from '@/hooks/useDeleteAccountScreen';

export default function DeleteAccountScreen(): ReactElement {
  const { email, submission } = useDeleteAccountScreen();
  const footer = <SubmitButton variant="danger" label="Delete my account" submission={submission} />;
  return (
    <ScrollScreen header={<ScreenHeader title="Delete account" />} footer={footer}>
      <Card>
        <CardIntro icon="trash-can-outline" tone="error" title="This can’t be undone" text={email} />
      </Card>
      <DeletionEffectsCard />
    </ScrollScreen>
  );
}
