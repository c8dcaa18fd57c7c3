import { HOUR_MS } from '@tonight/rules/durations';

/** A request for a plan at `at` that starts in `hours`. */
export function planDetails(server, at, { hours = 2, ...details } = {}) {
  const startsAt = new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
  return {
    title: 'Rooftop drinks',
    category: 'drinks',
    placeName: 'The roof',
    capacity: 4,
    startsAt,
    ...at,
    ...details,
  };
}

/** Posts a plan and has `guests` join it. Gives the plan with its `path`. */
export async function hostPlan(server, host, at, { guests = [], ...details } = {}) {
  const plan = await host.ok.post('/plans', planDetails(server, at, details));
  const path = `/plans/${plan.id}`;
  for (const guest of guests) await guest.ok.post(`${path}/join`);
  return { ...plan, path };
}

export const membersNamed = (server, names, options) =>
  Promise.all(names.split(' ').map((name) => server.member({ name, ...options })));

export const namesOf = (people) => people.map(({ firstName }) => firstName);

export const plansNear = (member, { lat, lon }, query = '') => member.ok.get(`/plans?near=${lat},${lon}&${query}`);
export const titlesNear = async (...request) => (await plansNear(...request)).plans.map(({ title }) => title);
export const statusOf = async (reply) => (await reply).status;
