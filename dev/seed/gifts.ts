import { randomUUID } from 'node:crypto';
import type { Handle } from './cast';
import { posts } from './posting';
import { daysAgo, scene, type Scene } from './scene';

/** Sends a gift to the author's latest post. */
function gives(sender: Handle, giftTypeId: string, author: Handle): Scene['play'] {
  return async (stage) => {
    const { items } = await stage.call(sender, 'listUserPosts', {
      params: { id: stage.ids[author] },
      query: { tab: 'posts' },
    });
    const latest = items.find((post) => !post.repostedBy);
    if (!latest) throw new Error(`${author} has no post yet for a gift of the seed.`);
    await stage.call(sender, 'sendGift', {
      body: { clientId: randomUUID(), giftTypeId, targetKind: latest.type, targetId: latest.id },
    });
  };
}

const coldKiln = posts('maya', {
  text: 'After eleven years, the old kiln has fired its last pot. Classes go on while I save up for a new one.',
  like: ['kofi', 'ines', 'yuna'],
});

const newKiln = posts('maya', {
  text: 'The new kiln is in! It took four of us and the door off its hinges. Thank you, all of you.',
  like: ['kofi', 'ines', 'yuna', 'omar', 'theo'],
});

// All come before the evening on which everyone reads their notifications.
export const gifts = [
  scene(daysAgo(28, '10:30'), coldKiln),
  scene(daysAgo(28, '11:05'), gives('ines', 'lantern', 'maya')),
  scene(daysAgo(27, '06:40'), gives('kofi', 'cake', 'maya')),
  scene(daysAgo(25, '19:15'), gives('omar', 'balloons', 'maya')),
  scene(daysAgo(24, '15:30'), gives('greta', 'sunflower', 'maya')),
  scene(daysAgo(22, '08:20'), gives('yuna', 'cake', 'maya')),
  scene(daysAgo(20, '21:10'), gives('theo', 'balloons', 'maya')),
  scene(daysAgo(19, '13:45'), gives('ines', 'cake', 'maya')),
  scene(daysAgo(17, '09:25'), gives('greta', 'balloons', 'maya')),
  scene(daysAgo(14, '16:00'), newKiln),
  scene(daysAgo(14, '16:35'), gives('ines', 'trophy', 'maya')),
  scene(daysAgo(13, '07:50'), gives('yuna', 'lantern', 'maya')),
  scene(daysAgo(12, '18:05'), gives('omar', 'cake', 'maya')),
  scene(daysAgo(10, '12:40'), gives('kofi', 'balloons', 'maya')),
  scene(daysAgo(9, '10:10'), gives('greta', 'sunflower', 'maya')),
  scene(daysAgo(7, '17:20'), gives('ines', 'balloons', 'maya')),
  scene(daysAgo(6, '13:30'), gives('theo', 'cake', 'maya')),
  scene(daysAgo(6, '14:10'), gives('maya', 'heart', 'theo')),
  scene(daysAgo(4, '21:00'), gives('theo', 'coffee', 'omar')),
  scene(daysAgo(3, '08:15'), gives('maya', 'coffee', 'kofi')),
  scene(daysAgo(3, '14:20'), gives('omar', 'cake', 'maya')),
  scene(daysAgo(2, '11:00'), gives('yuna', 'sunflower', 'greta')),
  scene(daysAgo(2, '19:10'), gives('ines', 'lantern', 'maya')),
  scene(daysAgo(2, '19:45'), gives('kofi', 'coffee', 'maya')),
];
