/** Starts over after a failed start. On a phone, trying again in place is enough. */
export function restart(tryAgain: () => void): void {
  tryAgain();
}
