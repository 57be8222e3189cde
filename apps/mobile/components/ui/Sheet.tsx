import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { createStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Stack';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

/** A bottom sheet that is open for as long as it is rendered. Its content is outside the navigator. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // The library also reports a dismissal after the closing animation of a sheet that is no longer rendered.
  const isRenderedRef = useRef(false);

  useEffect(() => {
    isRenderedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isRenderedRef.current = false;
    };
  }, []);

  useAndroidBack(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => isRenderedRef.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + SPACING.xxl}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Row>
            <Column fill gap="xs">
              <AppText variant="compactTitle" role="heading">
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="caption" color="onSurfaceMuted">
                  {subtitle}
                </AppText>
              )}
            </Column>
            <Button variant="tonal" shape="circle" icon="close" label="Dismiss" onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.surfaceOpaque,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colors.controlTrack,
  },
  content: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
}));
