const listeners = new Set<() => void>();
let lastTappedId: string | undefined;
let isTapWaiting = false;

/** One tap can be reported twice, as an event and as the launch reason, so it counts once by id. */
export function reportReminderTap(reminderId: string | undefined): void {
  if (reminderId === lastTappedId) return;
  lastTappedId = reminderId;
  isTapWaiting = listeners.size === 0;
  listeners.forEach(listener => listener());
}

/** A tap that came before anyone listened, as on a cold start, goes to the first listener. */
export function onReminderTap(listener: () => void): () => void {
  listeners.add(listener);
  if (isTapWaiting) {
    isTapWaiting = false;
    listener();
  }
  return () => void listeners.delete(listener);
}
