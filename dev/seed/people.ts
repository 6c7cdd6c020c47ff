import { createAccount } from '@meanwhile/backend/src/features/accounts/signUp';
import { drawAvatar } from './art/avatars';
import { addressOf, cast, handles, type Handle } from './cast';
import { drawing } from './media';
import { daysAgo, scene } from './scene';
import type { Stage } from './stage';

const bios: Record<Handle, string> = {
  maya: 'Potter behind the blue door on Dock Street. Wheel class on Saturdays. Wobbly is welcome.',
  theo: 'Beginner at pottery, bread, the oud and Spanish. Expert at signing up for things.',
  ines: 'I run Café Andorinha. Strong coffee, warm pastéis, dogs served first.',
  kofi: 'Baker on Mill Lane. Awake since three. The rye is gone by nine.',
  yuna: 'Mountain guide. Early starts, light packs, big views.',
  omar: 'I play and teach the oud. Slowly first.',
  greta: 'Retired librarian. I now keep dahlias in order instead.',
  sami: 'learning the oud. my cat is not a fan',
  priya: 'I help keep Meanwhile a kind place. Otherwise found swimming in cold water.',
};

const follows: Record<Handle, Handle[]> = {
  maya: ['theo', 'ines', 'kofi', 'yuna', 'omar'],
  theo: ['maya', 'kofi', 'yuna', 'omar'],
  ines: ['maya', 'kofi', 'omar'],
  kofi: ['maya', 'ines', 'greta'],
  yuna: ['maya', 'theo', 'kofi'],
  omar: ['maya', 'theo', 'ines'],
  greta: ['kofi', 'yuna'],
  sami: ['omar'],
  priya: [],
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

  const upload = await drawing(() => drawAvatar(handle))(stage, handle);
  await stage.call(handle, 'updateMe', { body: { avatarUploadId: upload.id, bio: bios[handle] } });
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
    await Promise.all(handles.map((handle) => join(stage, handle)));
    for (const handle of handles) await findFriends(stage, handle);
  }),
];
