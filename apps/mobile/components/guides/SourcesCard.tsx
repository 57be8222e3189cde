import type { GuideContent } from '@hoofnote/guides/types';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';

/** Ends every guide: its disclaimer and its sources. */
export function SourcesCard({ guide }: { guide: GuideContent }): ReactElement {
  return (
    <Card>
      <Notice icon="stethoscope" text={guide.disclaimer} />
      <Disclosure label="Sources" isInitiallyOpen>
        <Column gap="sm">
          {guide.sources.map((source) => (
            <AppText key={source} variant="caption" color="onSurfaceMuted">
              {source}
            </AppText>
          ))}
        </Column>
      </Disclosure>
    </Card>
  );
}
