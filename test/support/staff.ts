import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PHOTO_ASSET } from '../fakes/media';
import { createTestUser } from './test-api';

export async function createStaffUser() {
  const user = await createTestUser('Sam');
  await user.api.put(`/dev/staff/${user.email}`);
  return user;
}

/** Resolves to the id of the pending request. */
export async function submitTestVerification({ api }, legalName = 'Sofia Conti') {
  const content = readFileSync(PHOTO_ASSET.uri);
  const upload = {
    id: randomUUID(),
    purpose: 'idDocument',
    mime: 'image/jpeg',
    bytes: content.length,
  };
  const { target } = await api.post('/media/uploads', upload);
  await api.put(target, content);

  const id = randomUUID();
  await api.post('/me/verification', { id, legalName, payoutNote: 'Cash', documentKey: upload.id });
  return id;
}
