import { trigger } from 'react-native-haptic-feedback';

export function confirmWithHaptics(): void {
  trigger('notificationSuccess');
}
