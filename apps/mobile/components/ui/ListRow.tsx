import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Cuts the subtitle short, for one that ends in the user's notes. */
  isSubtitlePreview?: boolean;
  titleColor?: ColorName;
  /** Spoken after the title and subtitle: what `badge` and `trailing` show. */
  spokenDetails?: string;
  leading?: ReactNode;
  /** At the end of the row, or under the text when space is short. */
  badge?: ReactNode;
  /** At the end of the row. A pressable row with neither this nor `badge` shows a chevron, space permitting. */
  trailing?: ReactNode;
  /** Shown under the text. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, titleColor, spokenDetails, leading, badge, trailing, children, onPress } = props;
  const isNarrowLayout = useIsNarrowLayout();
  const previewLineCount = isNarrowLayout ? 3 : 1;
  const content = (
    <>
      {leading}
      <Column fill style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="onSurfaceMuted"
            numberOfLines={props.isSubtitlePreview ? previewLineCount : undefined}
          >
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isNarrowLayout && badge}
      </Column>
      {!isNarrowLayout && badge}
      {trailing ?? (onPress && badge === undefined && !isNarrowLayout && <Icon name="chevron-right" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, spokenDetails].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { gap: 3, alignItems: 'flex-start' },
});
