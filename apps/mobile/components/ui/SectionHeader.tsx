import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** Makes `detail` a link. */
  onPressDetail?: () => void;
}

export function SectionHeader({ title, detail = '', onPressDetail }: SectionHeaderProps): ReactElement {
  const detailText = (
    <AppText variant="label" color={onPressDetail ? 'primary' : 'onSurfaceMuted'}>
      {detail}
    </AppText>
  );
  return (
    <Row wrap style={styles.header}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {onPressDetail ? (
        <Touchable accessibilityLabel={`${title}: ${detail}`} onPress={onPressDetail} style={styles.link}>
          {detailText}
        </Touchable>
      ) : (
        detailText
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: SPACING.xs,
    marginTop: SPACING.xs,
  },
  link: { justifyContent: 'center', alignItems: 'flex-end', marginVertical: -SPACING.md },
});
