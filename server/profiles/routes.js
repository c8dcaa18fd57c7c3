import { ageOn } from '@tonight/rules/age';
import { localDate } from '@tonight/rules/night';
import { idField } from '@tonight/rules/schemas/fields';
import { profileChangeSchema, profileSchema } from '@tonight/rules/schemas/profile';
import { firstNameOf } from '@tonight/rules/text';
import { PING_STATES } from '@tonight/rules/visibility';
import { z } from 'zod';

import { listedMemberFor } from './people.js';
import { saveProfile } from './save.js';
import { meReply, readMe } from '../accounts/me.js';
import { latestMessages } from '../chat/latestMessages.js';
import { photoLink } from '../photos/links.js';
import { storedPingState } from '../pings/pairs.js';
import { notFound } from '../platform/refusal.js';

const publicProfileReply = z.strictObject({
  id: z.string(),
  firstName: z.string(),
  age: z.int(),
  bio: z.string(),
  intents: z.array(z.string()),
  city: z.string(),
  photoUrls: z.array(z.string()),
  ping: z.enum(PING_STATES),
});

async function mayOpen(app, viewerId, id, ping) {
  if (viewerId === id || ping === 'matched' || (await app.feed.canPing(viewerId, id))) return true;
  for (const shareSomething of app.acquaintances) if (await shareSomething(app.db, viewerId, id)) return true;
  return false;
}

export default async function profileRoutes(app) {
  const save = (whole) => async (request) => {
    await saveProfile(app, request.member.id, request.body, { whole });
    return readMe(app, request.member.id);
  };
  const response = { 200: meReply };
  app.post('/profile', { config: { access: 'adult' }, schema: { body: profileSchema, response } }, save(true));
  app.patch('/profile', { schema: { body: profileChangeSchema, response } }, save(false));

  app.get(
    '/people/:id',
    { schema: { params: z.object({ id: idField }), response: { 200: publicProfileReply } } },
    async ({ member, params: { id } }) => {
      const [person, ping] = await Promise.all([
        listedMemberFor(app.db, member.id, id),
        storedPingState(app.db, member.id, id),
      ]);
      if (!person || !(await mayOpen(app, member.id, id, ping))) throw notFound('person');
      return {
        id,
        firstName: firstNameOf(person.name),
        age: ageOn(person.birthDate, localDate(app.clock.now(), person.timezone)),
        bio: person.bio,
        intents: person.intents,
        city: person.city,
        photoUrls: person.photoKeys.map((key) => photoLink(app, key)),
        ping,
      };
    },
  );

  // Anyone whose id the reporter holds: a report must still work after a block, an unmatch or the end of the night.
  app.reportTargets.profile = async (tx, reporterId, targetId) => {
    const profile = await tx
      .selectFrom('profiles')
      .leftJoin('statuses', 'statuses.userId', 'profiles.userId')
      .select(['name', 'bio', 'photoKeys', 'city', 'note'])
      .where('profiles.userId', '=', targetId)
      .executeTakeFirst();
    return (
      profile && { accusedId: targetId, evidence: { ...profile, ...(await latestMessages(tx, reporterId, targetId)) } }
    );
  };
}
