import buildSettings from '../../build-settings.json';

/** Null when the build has no server. Only a debug build may send its token without HTTPS. */
export function serverUrl(): string | null {
  const url = buildSettings.serverUrl;
  return url && (__DEV__ || url.startsWith('https://')) ? url : null;
}
