/** Starts a squad and has the others join by its code. Gives the squad with its `path`. */
export async function formSquad(name, owner, ...others) {
  const squad = await owner.ok.post('/squads', { name });
  for (const other of others) await other.ok.post('/squads/join', { inviteCode: squad.inviteCode });
  return { ...squad, path: `/squads/${squad.id}` };
}
