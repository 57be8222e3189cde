import type { GuideSection } from '@hoofnote/guides/types';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { SEASON_ICONS } from '@/constants/guides';

import { FactTable } from './FactTable';
import { PointList } from './PointList';

interface GuideSectionCardProps {
  section: GuideSection;
  /** Beside the heading. */
  badge?: ReactNode;
  /** At the end of the card. */
  children?: ReactNode;
}

export function GuideSectionCard({ section, badge, children }: GuideSectionCardProps): ReactElement {
  const { heading, body, rows, points, doNow, avoid, season, isWarning } = section;
  return (
    <Card>
      <Column gap="sm">
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Row gap="md" style={{ flexShrink: 1 }}>
            {season && <IconTile {...SEASON_ICONS[season]} />}
            {isWarning && <IconTile icon="alert-outline" tone="warning" />}
            <AppText variant={doNow ? 'compactTitle' : 'section'} role="heading">
              {heading}
            </AppText>
          </Row>
          {badge}
        </Row>
        <AppText color="onSurfaceVariant">{body}</AppText>
      </Column>
      {rows && <FactTable rows={rows} />}
      {points && (
        <PointList
          points={points}
          icon={isWarning ? 'alert' : 'circle-medium'}
          tone={isWarning ? 'warning' : 'primary'}
        />
      )}
      {doNow && <PointList title="Do now" points={doNow} icon="check-circle" tone="success" />}
      {avoid && <PointList title="Avoid" points={avoid} icon="close-circle" tone="error" />}
      {children}
    </Card>
  );
}
