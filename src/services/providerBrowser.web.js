export const PROVIDER_PLATFORM = 'web';

/** Leaves the page, since phone browsers block pop-ups. The answer comes back in Welcome's address. */
export async function visitProvider(url) {
  window.location.assign(url);
}
