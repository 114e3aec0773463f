const PULSE_MS = 15;

export function confirmWithHaptics(): void {
  // Safari has no vibration, and Chromium logs an error for one that no tap led to.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive)
    navigator.vibrate(PULSE_MS);
}
