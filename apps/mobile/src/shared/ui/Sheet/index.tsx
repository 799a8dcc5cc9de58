import { ScrollView, View } from 'dripsy';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '#shared/config';
import { CompactText } from '../CompactText';
import { IconButton } from '../IconButton';
import { NoticeLayer } from '../NoticeLayer';
import { useHasWideSheets } from '../useHasWideSheets';
import { useViewSx } from '../useViewSx';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

type Props = {
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

const MAX_WIDE_SHEET_WIDTH = 720;
const ENTRY_OFFSET = 48;
const ENTRY_TIMING = { duration: 120, easing: Easing.steps(3) };

/** A modal panel at the bottom of the screen. It is open while mounted; Back, Escape and the scrim close it. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const resolveSx = useViewSx();
  const insets = useSafeAreaInsets();
  const isWide = useHasWideSheets();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above the keyboard of a sideways phone, only the footer fits.
  const hasHeader = !(isWide && isKeyboardVisible);
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, ENTRY_TIMING)), [offset]);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const panelStyle = resolveSx({
    ...theme.layout.column,
    ...(isWide && { maxWidth: MAX_WIDE_SHEET_WIDTH }),
    flexShrink: 1,
    marginTop: insets.top + theme.space.sm,
    paddingBottom: (isKeyboardVisible ? 0 : insets.bottom) + theme.space.sm,
    backgroundColor: 'panel',
    borderTopWidth: 3,
    borderColor: 'brightViolet',
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View
          sx={{ backgroundColor: 'scrim' }}
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.keyboardArea, { paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          <Animated.View style={[panelStyle, entryStyle]} onAccessibilityEscape={onClose}>
            {hasHeader && (
              <View variant="layout.row" sx={{ paddingLeft: 'md', paddingRight: 'sm', paddingTop: 'sm' }}>
                <CompactText role="heading" variant="title" numberOfLines={2} sx={{ flex: 1 }}>
                  {title}
                </CompactText>
                <IconButton label="Close" icon="close" onPress={onClose} />
              </View>
            )}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerSx={{ gap: 12, paddingX: 'md', paddingY: 'sm' }}
            >
              {children}
            </ScrollView>
            {footer && (
              <View sx={{ paddingX: 'md', paddingTop: 'sm', borderTopWidth: 2, borderColor: 'outline' }}>{footer}</View>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        {/* The modal covers the app's own layer. */}
        <NoticeLayer showsErrorsOnly />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  keyboardArea: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
});
