import { LISBON, kmNorthOf } from '../../server/test/support/places.js';

export const nightSwitch = (page) => page.getByRole('switch', { name: 'Out tonight' });
export const radiusSlider = (page) => page.getByRole('slider', { name: 'Radius' });
export const cardOf = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, \\d\\d,`) });

/** A member who is on, `km` north of the centre of Lisbon. */
export const outAt = (server, name, km, options) => server.member({ name, at: kmNorthOf(LISBON, km), ...options });

export const scrollFeedTo = (page, top) =>
  page.getByTestId('feed').evaluate((feed, y) => void (feed.scrollTop = y), top);
