import { StyleSheet, View } from 'react-native';

import type { KeyboardSafeAreaProps } from './types';

/** The browser itself keeps the focused field above its keyboard. */
export function KeyboardSafeArea({ style, children }: KeyboardSafeAreaProps) {
  return <View style={[styles.fill, style]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
