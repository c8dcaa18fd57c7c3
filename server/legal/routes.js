import { LEGAL_PAGES } from '@tonight/rules/legalPages';

import { renderPage } from './page.js';
import { PAGE_TEXTS, WEB_APP } from './texts.js';
import { protectPages } from '../platform/headers.js';

const OPEN = { config: { access: 'open' }, schema: { hide: true } };

export default async function legalRoutes(app) {
  const { contactEmail } = app.settings;
  const contact = contactEmail
    ? ['Write to the operator of this service at ', { text: contactEmail, href: `mailto:${contactEmail}` }, '.']
    : "The operator of this service hasn't published a contact address yet.";
  const links = [...Object.entries(LEGAL_PAGES).map(([name, text]) => ({ text, href: `/legal/${name}` })), WEB_APP];

  await protectPages(app);
  for (const [name, title] of Object.entries(LEGAL_PAGES)) {
    const page = renderPage({ title, links, sections: { ...PAGE_TEXTS[name](app.settings), Contact: [contact] } });
    app.get(`/legal/${name}`, OPEN, (request, reply) => reply.type('text/html; charset=utf-8').send(page));
  }
}
