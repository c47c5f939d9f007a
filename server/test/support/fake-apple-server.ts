import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { afterAll } from 'vitest';

const CLIENT = { clientId: 'app.wayfolk', teamId: 'TEAM123456', keyId: 'KEY1234567' };

/** Serves Apple's token and revocation endpoints on a local port, as Apple documents them. */
export async function startFakeAppleServer() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectsByCode = new Map();
  const subjectsByRefreshToken = new Map();
  const revokedSubjects = new Set();
  let isNextRequestFailing = false;

  async function isValidClient({ client_id: clientId, client_secret: clientSecret }) {
    const result = await jwtVerify(clientSecret, publicKey, {
      algorithms: ['ES256'],
      issuer: CLIENT.teamId,
      subject: CLIENT.clientId,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => undefined);
    return clientId === CLIENT.clientId && result?.protectedHeader.kid === CLIENT.keyId;
  }

  const httpServer = express()
    .use(express.urlencoded(), async (request, response, next) => {
      if (isNextRequestFailing) {
        isNextRequestFailing = false;
        return response.sendStatus(503);
      }
      if (await isValidClient(request.body)) return next();
      return response.status(400).json({ error: 'invalid_client' });
    })
    .post('/auth/token', ({ body }, response) => {
      const subject = subjectsByCode.get(body.code);
      if (body.grant_type !== 'authorization_code' || !subjectsByCode.delete(body.code)) {
        return response.status(400).json({ error: 'invalid_grant' });
      }
      const refreshToken = `refresh-token-${randomUUID()}`;
      subjectsByRefreshToken.set(refreshToken, subject);
      return response.json({
        refresh_token: refreshToken,
        id_token: new UnsecuredJWT({ sub: subject }).encode(),
      });
    })
    .post('/auth/revoke', ({ body }, response) => {
      if (body.token_type_hint === 'refresh_token') {
        revokedSubjects.add(subjectsByRefreshToken.get(body.token));
      }
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  afterAll(() => void httpServer.close());

  return {
    clientOptions: {
      ...CLIENT,
      privateKey,
      baseUrl: `http://127.0.0.1:${httpServer.address().port}`,
    },
    createCode(subject) {
      const code = randomUUID();
      subjectsByCode.set(code, subject);
      return code;
    },
    isRevoked: (subject) => revokedSubjects.has(subject),
    failNextRequest() {
      isNextRequestFailing = true;
    },
  };
}
