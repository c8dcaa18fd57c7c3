import { OAuth2Server } from 'oauth2-mock-server';

/** A real OpenID Connect server on loopback. It signs in whoever `claims` says, and `env` points Tonight at it. */
export async function startProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  const provider = {
    server,
    claims: { sub: 'sample-subject' },
    env: { OIDC_ISSUER: server.issuer.url, OIDC_CLIENT_ID: 'tonight', OIDC_NAME: 'Sample ID' },
    close: () => server.stop(),
  };
  server.service.on('beforeTokenSigning', (token) => Object.assign(token.payload, provider.claims));
  return provider;
}

/** Does the browser's part: goes to the provider and back to our server. Gives where that sends the browser. */
export async function browseProvider(url) {
  const redirectOf = async (address) => (await fetch(address, { redirect: 'manual' })).headers.get('location');
  return redirectOf(await redirectOf(url));
}
