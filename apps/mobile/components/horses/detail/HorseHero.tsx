/** One picture in two parts: the toolbar pins its top behind the status bar, and the rest scrolls away. */
import { describeAppearance } from '@hoofnote/domain/horseProfile';
import type { Horse } from '@hoofnote/domain/records';
import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HorsePicture } from '@/components/horses/HorsePicture';
import { HorseSilhouette } from '@/components/horses/HorseSilhouette';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { ROUTES } from '@/constants/routes';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePlan } from '@/hooks/usePlan';
import { createStyles, useTheme } from '@/hooks/useTheme';

/** How far the next card covers the picture. */
const CARD_OVERLAP = 28;

function useToolbarHeight(): number {
  return useSafeAreaInsets().top + MIN_TOUCH_SIZE + 2 * SPACING.sm;
}

export function HorseToolbar({
  horse,
  pictureHeight,
}: {
  horse: Horse;
  pictureHeight: number;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const height = useToolbarHeight();
  const statusBarHeight = useSafeAreaInsets().top;
  const isNarrowLayout = useIsNarrowLayout();
  const { isPro, openProFeature } = usePlan();
  const buttonProps = { variant: 'header', shape: 'circle', style: styles.button } as const;
  return (
    <View style={[styles.toolbar, { height }]}>
      {useIsFocused() && <StatusBar style="light" />}
      <HorsePicture
        color={horse.color}
        photoUri={horse.photoUri}
        style={[StyleSheet.absoluteFill, { height: Math.max(height, pictureHeight) }]}
      />
      {/* Keeps the white status bar readable on a bright photo, and fades out below it. */}
      {horse.photoUri && (
        <LinearGradient
          colors={[colors.scrim, 'transparent']}
          locations={[statusBarHeight / height, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row style={styles.buttons}>
        <Button {...buttonProps} icon="arrow-left" label="Back" onPress={goBack} />
        <Column fill style={styles.assistant}>
          {horse.archiveReason === null && (
            <Button
              {...buttonProps}
              shape="pill"
              icon="message-text-outline"
              label={isNarrowLayout ? 'Ask' : 'Ask assistant'}
              isLocked={!isPro}
              onPress={() => openProFeature('assistant', ROUTES.assistant({ horseId: horse.id }))}
            />
          )}
        </Column>
        <Button
          {...buttonProps}
          icon="pencil-outline"
          label="Edit horse"
          onPress={() => router.navigate(ROUTES.horseForm({ id: horse.id }))}
        />
      </Row>
    </View>
  );
}

export function HorseHero({
  horse,
  onChangeHeight,
}: {
  horse: Horse;
  onChangeHeight: (height: number) => void;
}): ReactElement {
  const styles = useStyles();
  const toolbarHeight = useToolbarHeight();
  const appearance = describeAppearance(horse);
  return (
    <View
      style={styles.hero}
      onLayout={(event) => onChangeHeight(toolbarHeight + event.nativeEvent.layout.height)}
    >
      <HorsePicture
        color={horse.color}
        photoUri={horse.photoUri}
        silhouette={<HorseSilhouette bottom={CARD_OVERLAP - SPACING.xs} />}
        style={[
          styles.picture,
          { marginTop: -toolbarHeight, paddingTop: toolbarHeight + (horse.photoUri ? SPACING.sm : 48) },
        ]}
      >
        <AppText variant="title" color="onHeader" role="heading">
          {horse.name}
        </AppText>
        {appearance !== '' && (
          <AppText variant="caption" color="onHeader">
            {appearance}
          </AppText>
        )}
      </HorsePicture>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { justifyContent: 'flex-end', overflow: 'hidden' },
  buttons: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  assistant: { alignItems: 'flex-end' },
  button: { backgroundColor: colors.scrim },
  hero: { overflow: 'hidden', marginHorizontal: -SPACING.lg, marginBottom: -CARD_OVERLAP - SPACING.md },
  picture: { gap: 2, paddingHorizontal: SPACING.xl, paddingBottom: CARD_OVERLAP + SPACING.md },
}));
