import { api } from './client';

/** Gives `{ squads, nights }`. */
export const fetchSquads = () => api.get('/squads');

// Each of these gives the squad.
export const postSquad = ({ name }) => api.post('/squads', { name });
export const enterCode = ({ inviteCode }) => api.post('/squads/join', { inviteCode });
export const putArrival = ({ id, state }) => api.put(`/squads/${id}/state`, { state });
export const postInvitation = ({ id, userId }) => api.post(`/squads/${id}/invite`, { userId });
export const renewInviteCode = (id) => api.post(`/squads/${id}/code`, {});
export const deleteSquadMember = ({ id, userId }) => api.delete(`/squads/${id}/members/${userId}`);

/** Also declines an invitation. */
export const quitSquad = (id) => api.post(`/squads/${id}/leave`, {});

/** To a match (`userId`) or to another squad (`inviteCode`). */
export const postNight = ({ id, ...to }) => api.post(`/squads/${id}/nights`, to);
export const agreeToNight = ({ id, squadId }) => api.post(`/nights/${id}/accept`, { squadId });
/** Declines, withdraws or leaves. */
export const quitNight = (id) => api.post(`/nights/${id}/leave`, {});
