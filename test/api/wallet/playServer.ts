import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { jwtVerify } from 'jose';

const packageName = 'app.meanwhile';
const email = 'billing@example.com';

/** Answers as Google documents its token and purchase APIs. */
export async function startPlayServer() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const routes = express();
  const server = routes.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const tokenUrl = `${apiUrl}/token`;
  const play = {
    settings: { packageName, email, privateKey, apiUrl, tokenUrl },
    purchases: new Map<string, Record<string, unknown>>(),
    voided: [] as string[],
    accessTokens: [] as string[],
    /** Requests with this method answer 503. */
    failing: '',
    stop: () => once(server.close(), 'close'),
  };

  routes.post('/token', express.urlencoded(), async ({ body }, response) => {
    const expected = {
      algorithms: ['RS256'],
      issuer: email,
      audience: tokenUrl,
      maxTokenAge: '1h',
    };
    const { payload } = await jwtVerify(body.assertion, publicKey, expected);
    const isInOrder =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isInOrder) return response.sendStatus(400);
    play.accessTokens.push(randomUUID());
    return response.json({ access_token: play.accessTokens.at(-1), expires_in: 3599 });
  });

  const purchases = express
    .Router()
    .use(({ headers, method }, response, next) => {
      const isKnown = play.accessTokens.some(
        (token) => headers.authorization === `Bearer ${token}`,
      );
      if (!isKnown) return response.sendStatus(401);
      return method === play.failing ? response.sendStatus(503) : next();
    })
    .get('/products/:product/tokens/:token', ({ params }, response) => {
      const purchase = play.purchases.get(params.token);
      return purchase ? response.json(purchase) : response.sendStatus(400);
    })
    .post('/products/:product/tokens/:token\\:consume', ({ params }, response) => {
      const purchase = play.purchases.get(params.token);
      if (purchase?.consumptionState !== 0) return response.sendStatus(400);
      purchase.consumptionState = 1;
      return response.sendStatus(204);
    })
    .get('/voidedpurchases', ({ query }, response) => {
      const page = Number(query.token ?? 0);
      const purchaseToken = play.voided[page];
      const tokenPagination = { nextPageToken: String(page + 1) };
      response.json(purchaseToken ? { voidedPurchases: [{ purchaseToken }], tokenPagination } : {});
    });
  routes.use(`/applications/${packageName}/purchases`, purchases);
  return play;
}
