import { useEffect, useMemo, useState } from 'react';
import { Keyboard, type KeyboardEvent, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { KeyboardSafeAreaProps } from './types';

const isIos = Platform.OS === 'ios';

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);
  useEffect(() => {
    const moveTo = (nextHeight: number, event: KeyboardEvent) => {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    };
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', event =>
        moveTo(event.endCoordinates.height, event),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', event =>
        moveTo(0, event),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}

/**
 * Must reach the bottom of the display. It pads by the keyboard's height, because
 * KeyboardAvoidingView measures from the top and so falls short inside a page sheet.
 */
export function KeyboardSafeArea({ style, children }: KeyboardSafeAreaProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isOpen = keyboardHeight > 0;
  // Android leaves the navigation bar out of the height, and an edge-to-edge app draws under it.
  const covered = keyboardHeight + (isIos ? 0 : insets.bottom);
  // The keyboard hides the home bar, so the content need not keep clear of it as well.
  const innerInsets = useMemo(() => (isOpen ? { ...insets, bottom: 0 } : insets), [insets, isOpen]);

  return (
    <View style={[styles.fill, style, isOpen && { paddingBottom: covered }]}>
      <SafeAreaInsetsContext value={innerInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
