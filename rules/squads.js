/** What a member can say of themselves. Before they accept, their state is 'invited'. */
export const ARRIVAL_STATES = ['in', 'ready', 'late'];
export const SQUAD_LIMITS = { nameLength: 40, codeLength: 6, members: 20, squadsEach: 50 };
