import type { ReactElement } from 'react';

import { CardIntro } from '@/components/auth/CardIntro';
import { DeletionEffectsCard } from '@/components/settings/DeletionEffectsCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDeleteAccountScreen } from '@/hooks/useDeleteAccountScreen';

export default function DeleteAccountScreen(): ReactElement {
  const { email, submission } = useDeleteAccountScreen();
  const footer = (
    <>
      {submission.errorMessage && <Notice tone="error" text={submission.errorMessage} />}
      <Button
        variant="danger"
        label="Delete my account"
        isBusy={submission.isSaving}
        onPress={submission.submit}
      />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Delete account" />} footer={footer}>
      <Card>
        <CardIntro icon="trash-can-outline" tone="error" title="This can’t be undone" text={email} />
      </Card>
      <DeletionEffectsCard />
    </ScrollScreen>
  );
}
