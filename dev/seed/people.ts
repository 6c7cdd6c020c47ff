import { createAccount } from '@meanwhile/backend/src/features/accounts/signUp';
import sharp from 'sharp';
import { drawAvatar } from './art/avatars';
import { addressOf, cast, handles, type Handle } from './cast';
import { daysAgo, scene } from './scene';
import type { Stage } from './stage';

const follows: Record<Handle, Handle[]> = {
  maya: ['theo', 'ines', 'kofi', 'yuna', 'omar'],
  theo: ['maya', 'kofi', 'yuna', 'omar'],
  ines: ['maya', 'kofi', 'omar'],
  kofi: ['maya', 'ines', 'greta'],
  yuna: ['maya', 'theo', 'kofi'],
  omar: ['maya', 'theo', 'ines'],
  greta: ['kofi', 'yuna'],
  sami: ['omar'],
};

const closeFriends: Partial<Record<Handle, Handle[]>> = {
  maya: ['yuna', 'kofi'],
  kofi: ['maya', 'ines'],
  yuna: ['maya'],
};

async function join(stage: Stage, handle: Handle): Promise<void> {
  const { displayName, age } = cast[handle];
  const { user } = await createAccount(stage.ctx, {
    address: addressOf(handle),
    handle,
    displayName,
    birthDate: `${new Date().getFullYear() - age}-01-01`,
    language: 'en',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  stage.ids[handle] = user.id;

  const picture = await sharp(Buffer.from(drawAvatar(handle)))
    .png()
    .toBuffer();
  const upload = await stage.upload(handle, picture);
  await stage.call(handle, 'updateMe', { body: { avatarUploadId: upload.id } });
}

async function findFriends(stage: Stage, handle: Handle): Promise<void> {
  for (const other of follows[handle]) {
    await stage.call(handle, 'follow', { params: { id: stage.ids[other] } });
  }
  for (const other of closeFriends[handle] ?? []) {
    await stage.call(handle, 'addCloseFriend', { params: { id: stage.ids[other] } });
  }
}

export const people = [
  scene(daysAgo(30, '12:00'), async (stage) => {
    for (const handle of handles) await join(stage, handle);
    for (const handle of handles) await findFriends(stage, handle);
  }),
];
