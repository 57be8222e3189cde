import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { ROUTES } from '@/constants/routes';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useAppDispatch } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { RefusedWrite } from '@/lib/database/refusals';
import { discardRefusedWrite } from '@/store/recordThunks';

import { BackupBadge } from './BackupBadge';
import { getRefusalReason, getRefusedIcon, getRefusedTitle } from './describeRefusal';

const FORM_ROUTES = {
  horse: ROUTES.horseForm,
  ride: ROUTES.rideForm,
  healthEvent: ROUTES.healthEventForm,
  provider: ROUTES.providerForm,
};

function listRecoveryButtons({ target, targetId, refusal, payload }: RefusedWrite): ButtonProps[] {
  if (target === 'setting' || !payload) return [];
  if (refusal === 'plan_limit_reached' && target !== 'provider') {
    return [{ label: 'Go Pro', onPress: () => router.navigate(ROUTES.paywall({ reason: target })) }];
  }
  return [{ label: 'Edit', onPress: () => router.navigate(FORM_ROUTES[target]({ id: targetId })) }];
}

function describeDiscard({ isNew, heldBackCount }: RefusedWrite): string {
  if (!isNew) return 'It goes back to the version that was last backed up.';
  const children = heldBackCount > 0 ? ', along with the records you added for this horse' : '';
  return `It’s only on this phone, so it will be deleted for good${children}.`;
}

export function RefusedWriteCard({ write }: { write: RefusedWrite }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isNarrowLayout = useIsNarrowLayout();
  const { run, errorMessage } = useAction();

  async function discardWrite(): Promise<void> {
    const confirmation = {
      title: 'Discard this change?',
      message: describeDiscard(write),
      confirmLabel: 'Discard change',
    };
    if (await confirm(confirmation)) await dispatch(discardRefusedWrite(write));
  }

  return (
    <Card>
      <Row gap="md">
        {!isNarrowLayout && <IconTile {...getRefusedIcon(write)} />}
        <Column fill gap="xs" style={{ alignItems: 'flex-start' }}>
          <AppText variant="section" role="heading">
            {getRefusedTitle(write, useToday())}
          </AppText>
          <BackupBadge recordId={write.targetId} />
        </Column>
      </Row>
      <AppText color="onSurfaceVariant">{getRefusalReason(write)}</AppText>
      {errorMessage && <Notice tone="error" text={errorMessage} />}
      <ButtonRow
        buttons={[
          { variant: 'danger', label: 'Discard', onPress: () => run(discardWrite) },
          ...listRecoveryButtons(write),
        ]}
      />
    </Card>
  );
}
