import { SERVER_URL } from './address';

/** A link in a reply may be relative to the server. */
export function absoluteUrl(url) {
  return url?.startsWith('/') ? SERVER_URL + url : url;
}
