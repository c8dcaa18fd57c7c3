/** Follows a list's cursor to its end, and gives each page's `field`. */
export async function pagesOf(member, path, field) {
  const pages = [];
  for (let query = ''; query !== null;) {
    const page = await member.ok.get(path + query);
    pages.push(page[field]);
    query = page.nextCursor && `${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`;
  }
  return pages;
}
