import type { Provider } from '@hoofnote/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupBadge } from '@/components/sync/BackupBadge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { PROVIDER_ICONS } from '@/constants/icons';
import { ROUTES } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { useContactLinks } from '@/hooks/useContactLinks';

export function ProviderRow({
  provider: { id, name, role, phone, email },
}: {
  provider: Provider;
}): ReactElement {
  const { callPhone } = useContactLinks();
  return (
    <SwipeToDelete type="provider" id={id} message={`${name} deleted`}>
      <Row gap="xs">
        <Column fill>
          <ListRow
            title={name}
            subtitle={phone ?? email ?? undefined}
            leading={<IconTile {...PROVIDER_ICONS[role]} />}
            badge={phone ? null : undefined}
            onPress={() => router.navigate(ROUTES.provider({ id }))}
          >
            <BackupBadge recordId={id} />
          </ListRow>
        </Column>
        {phone && (
          <Button
            variant="tonal"
            shape="circle"
            icon="phone"
            label={`Call ${name}`}
            onPress={() => callPhone(phone)}
            style={{ marginRight: SPACING.md }}
          />
        )}
      </Row>
    </SwipeToDelete>
  );
}
