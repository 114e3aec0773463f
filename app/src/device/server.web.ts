export function serverUrl(): string | null {
  return window.location.origin;
}
