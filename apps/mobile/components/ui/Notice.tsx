import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted message. One with the error tone is announced. */
export function Notice({ text, tone = 'primary', icon }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isError = tone === 'error';
  return (
    <Row
      accessible
      role={isError ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Container`], borderColor: `${colors[tone]}24` },
      ]}
    >
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information')} color={tone} size={17} />
      <AppText variant="label" color={tone}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: RADII.input, paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
