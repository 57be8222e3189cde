import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Theme } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';

import { AppText } from './AppText';
import { Button } from './Button';
import { HeaderPanel } from './HeaderPanel';
import { Column, Row } from './Stack';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Close instead of Back. */
  isClosable?: boolean;
  gradient?: keyof Theme['gradients'];
  actions?: ReactNode;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
  children?: ReactNode;
}

/** The compact header of a screen that is not a tab. */
export function ScreenHeader({
  title,
  subtitle,
  isClosable,
  gradient,
  actions,
  onBack = goBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <HeaderPanel gradient={gradient} style={styles.panel}>
      <Row gap="md">
        <Button
          variant="header"
          shape="circle"
          icon={isClosable ? 'close' : 'arrow-left'}
          label={isClosable ? 'Close' : 'Back'}
          onPress={onBack}
        />
        <Column fill>
          <AppText variant="compactTitle" color="onHeader" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="onHeaderVariant">
              {subtitle}
            </AppText>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.md, gap: SPACING.md } });
