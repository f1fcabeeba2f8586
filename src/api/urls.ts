import { getServices } from '../services/registry';

/** Makes a server path, such as a media URL, absolute. */
export function resolveApiUrl(path: string): string {
  return getServices().apiBaseUrl + path;
}
