/** How many lines a title may take. A single word is cut short, which reads better than one broken in two. */
export const linesFor = (title) => (title.includes(' ') ? 2 : 1);
