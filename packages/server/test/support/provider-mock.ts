import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

export const CLIENT_IDS = { APPLE_CLIENT_ID: 'app.expirytracker', GOOGLE_CLIENT_IDS: 'ios, web' };

const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.expirytracker' },
  google: { iss: 'https://accounts.google.com', aud: 'web' },
};

export async function createSigningKey(kid = randomUUID(), alg = 'RS256') {
  const { publicKey, privateKey } = await generateKeyPair(alg);
  return { kid, alg, privateKey, jwk: { ...(await exportJWK(publicKey)), kid, use: 'sig' } };
}

const defaultKey = await createSigningKey();

export function identityToken(provider, claims = {}, key = defaultKey) {
  const exp = Math.floor(Date.now() / 1000) + 600;
  return new SignJWT({ ...CLAIMS[provider], sub: 'someone', exp, ...claims })
    .setProtectedHeader({ alg: key.alg, kid: key.kid })
    .sign(key.privateKey);
}

/** Apple's and Google's key lists and Apple's grant calls. The code `for-<sub>` is that user's. */
export async function startProviderMock() {
  const state = { keys: [defaultKey], failing: [], posts: [] };
  const server = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await text(request)));
    const { url: path, headers, method } = request;
    if (method === 'POST') state.posts.push({ path, type: headers['content-type'], fields });
    if (state.failing.includes(path))
      return response.writeHead(400).end('{"error":"invalid_client"}');
    if (path === '/auth/revoke') return response.end();
    if (path === '/auth/keys' || path === '/certs') {
      return response.end(JSON.stringify({ keys: state.keys.map(key => key.jwk) }));
    }
    if (path !== '/auth/token') return response.writeHead(404).end();
    const id_token = new UnsecuredJWT({ sub: fields.code.replace('for-', '') }).encode();
    response.end(JSON.stringify({ refresh_token: `refresh-${fields.code}`, id_token }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return { state, urls: { apple: url, googleKeys: `${url}/certs` }, close: () => server.close() };
}
