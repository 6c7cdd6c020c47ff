import path from 'node:path';
import type { Locator } from '@playwright/test';
import { bubble, composer, openChat } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { publish } from '../support/flow';
import { dismissOtherCases, moderator } from '../support/moderation';
import { pickClip } from '../support/momentCreator';
import { birthDateAtAge, newAddress, onboarding } from '../support/onboarding';
import { heading } from '../support/profile';
import { shootEmpty, shootForms, shootOffline, shootReaders, tap } from '../support/states';
import { mic, speakFor } from '../support/voice';

test('states of Flow and posts', async ({ world, openPhone }) => {
  const stranger = await world.signUp();
  const link = async (text: string) => `meanwhile://posts/${(await publish(stranger, text)).id}`;
  const phone = await openPhone('maya');
  await shootReaders(phone, [
    { name: 'flow', via: ['Flow'], reads: /\/(feed|stories)$/, except: ['offline'] },
    { name: 'people', via: ['Search people'], reads: /\/suggestions$/ },
    { name: 'post', via: ['Back', await link('Rye is back.')], reads: /\/posts\/[^/]+$/ },
    {
      name: 'post-replies',
      via: ['Back', await link('Sold out by nine!')],
      reads: /\/replies$/,
      except: ['offline'],
    },
    { name: 'gift-shop', via: [/^Send a gift/], reads: /\/gift-types$/ },
  ]);
  await shootEmpty(phone, [{ name: 'post-replies', via: ['Close'], says: 'No replies yet' }]);
  await shootForms(phone, [
    { name: 'post-reply', via: [], types: ['Write a reply', 'Save me one!'], submit: 'Send reply' },
  ]);
});

test('states of a new story and a new post', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Flow');
  await shootForms(phone, [
    {
      name: 'story-creator',
      via: ['Add to your story', 'Take photo'],
      types: ['Caption', 'This is the glaze I’m after.'],
      submit: 'Share story',
    },
    {
      name: 'compose',
      via: ['Back', 'Discard', 'New post'],
      types: ['Your post', 'The kiln opens at noon.'],
      submit: 'Post',
      except: ['offline'],
    },
  ]);
  await shootReaders(phone, [
    { name: 'compose-hide-from', via: [/^Who can see this/, /^Hide from/], reads: /\/users$/ },
  ]);
});

test('states of stories and Moments', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Flow');
  await shootReaders(phone, [
    { name: 'story', via: [/’s story, new$/, 'Pause story'], reads: /\/media\// },
    { name: 'moments', via: ['Close', 'Moments'], reads: /\/moments$/ },
    { name: 'moments-replies', via: [/^Reply/], reads: /\/replies$/ },
  ]);
  await tap(phone, 'Close', 'New Moment');
  await pickClip(phone, path.join(import.meta.dirname, '../../../dev/seed/clips/sunrise.mp4'));
  await shootForms(phone, [
    {
      name: 'moment-creator',
      via: ['Next'],
      types: ['Caption', 'Up at five, for this.'],
      submit: 'Post Moment',
      except: ['offline'],
    },
  ]);
});

test('states of Self and the Hub', async ({ openPhone }) => {
  const phone = await openPhone('maya');
  await shootReaders(phone, [
    { name: 'agent-activity', via: [/^Self/], reads: /\/(activity|summary)$/, except: ['offline'] },
    { name: 'agent-hub', via: ['Hub'], reads: /\/agents$/ },
    { name: 'agent-chat', via: [/^Trailhead/], reads: /\/agents\/[^/]+$/ },
    {
      name: 'knowledge',
      via: ['Back', 'My Self', 'Agent Studio', /^Knowledge/],
      reads: /\/knowledge$/,
    },
  ]);
  await tap(phone, 'Back');
  await shootOffline(phone, 'agent-studio');
  await tap(phone, /^Try it/);
  await shootOffline(phone, 'rehearsal');
});

test('states of Studio’s forms', async ({ openPhone }) => {
  const next = (row: RegExp) => ({ via: ['Back', 'Discard', row], submit: 'Save' });
  await shootForms(await openPhone('maya', 'Self'), [
    {
      name: 'agent-studio-persona',
      via: ['Agent Studio', /^Name and persona/],
      types: ['Persona', 'A potter with clay up to her elbows.'],
      submit: 'Save',
    },
    { name: 'agent-studio-tone', ...next(/^Tone/), types: ['Sample reply 1', 'Muddy and happy!'] },
    { name: 'agent-studio-topics', ...next(/^Topics to avoid/), types: ['Topic', 'My rent'] },
    { name: 'agent-studio-listing', ...next(/^Hub listing/), types: ['Tagline', 'Ask about clay'] },
    {
      name: 'agent-studio-note',
      via: ['Back', 'Discard', /^Knowledge/, 'Add a note'],
      types: ['What it should know', 'The studio is closed in August.'],
      submit: 'Save note',
    },
  ]);
});

test('states of chats', async ({ world, openPhone }) => {
  const phone = await openPhone('maya');
  await shootReaders(phone, [
    { name: 'new-conversation', via: ['New conversation'], reads: /\/users$/ },
    {
      name: 'chat',
      via: ['Back', /^Kofi Mensah/],
      reads: /\/messages$/,
      except: ['loading', 'offline'],
    },
    {
      name: 'chat-person',
      via: ['Back', /^Yuna Park/, /^About Yuna/],
      reads: /\/users\/[^/]+$/,
      except: ['offline'],
    },
  ]);

  await tap(phone, 'Close');
  await mic(phone).click();
  await speakFor(phone, 1);
  await tap(phone, 'Back');
  await expect(heading(phone, 'Discard your recording?')).toBeVisible();
  await shoot(phone, 'voice-leave');

  await tap(phone, 'Discard');
  await world.send('theo', 'maya', 'Can my sister come too?');
  await openChat(phone, 'Theo Marsh');
  await composer(phone).fill('Of course!\nBring two aprons.\nAnd old shoes.\nSee you at ten.');
  const top = (target: Locator) =>
    target.evaluate((element) => element.getBoundingClientRect().top);
  const countdownTop = await top(phone.getByText('Only you can see this'));
  await bubble(phone, ': Can my sister').click();
  await tap(phone, /^Copy/);
  expect(await top(phone.getByText('Copied'))).toBeLessThan(countdownTop);
  await shoot(phone, 'chat-toast');
});

test('states of the Profile tab', async ({ openPhone }) => {
  const phone = await openPhone('maya');
  await shootReaders(phone, [
    { name: 'credits', via: ['Profile', 'Credits'], reads: /\/wallet$/ },
    { name: 'earnings', via: ['Back', 'Earnings'], reads: /\/(earnings|transactions)$/ },
    { name: 'saved', via: ['Back', 'Saved'], reads: /\/saved$/ },
    { name: 'profile-followers', via: ['Back', /Followers$/], reads: /\/followers$/ },
    { name: 'profile-highlights', via: ['Back', 'Highlights'], reads: /\/posts$/ },
  ]);
  await shootForms(phone, [
    { name: 'profile-edit', via: ['Edit profile'], types: ['Bio', 'Potter.'], submit: 'Save' },
  ]);
});

test('states of Settings', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Profile');
  await tap(phone, 'Settings');
  await shootOffline(phone, 'settings');
  await tap(phone, /^Language/);
  await shootOffline(phone, 'settings-language');
  await shootReaders(phone, [
    { name: 'settings-notifications', via: ['Back', /^Notifications/], reads: /-choices$/ },
    { name: 'settings-close-friends', via: ['Back', /^Close friends/], reads: /\/close-friends$/ },
    { name: 'settings-blocked', via: ['Back', /^Blocked people/], reads: /\/blocks$/ },
  ]);
  await shootForms(phone, [
    {
      name: 'settings-delete',
      via: ['Back', /^Delete account/],
      types: ['Type maya to confirm', 'maya'],
      submit: 'Delete my account',
    },
  ]);
});

test('states of moderation', async ({ world, openPhone }) => {
  const phone = await openPhone(moderator, 'Flow');
  await shootForms(phone, [
    {
      name: 'report',
      via: ['Post options', /^Report post/, /^Spam or scam/],
      types: ['Anything to add?', 'It links to a fake shop.'],
      submit: 'Send report',
    },
  ]);
  await tap(phone, 'Cancel', 'Discard', 'Profile', 'Settings');
  await shootReaders(phone, [
    { name: 'moderation-queue', via: [/^Moderation Queue/], reads: /\/cases$/ },
    { name: 'moderation-queue-decisions', via: ['Decisions'], reads: /\/decisions$/ },
  ]);
  await shootEmpty(phone, [
    { name: 'moderation-queue-decisions', via: [], says: 'No decisions yet' },
  ]);
  await dismissOtherCases(world);
  await shootEmpty(phone, [
    { name: 'moderation-queue', via: ['Reports'], says: 'Nothing to review' },
  ]);
});

test('states of signing up', async ({ world, openPhone }) => {
  const phone = await openPhone();
  const app = onboarding(phone, world);
  await shootForms(phone, [
    {
      name: 'onboarding-address',
      via: [],
      types: ['Email or phone', newAddress],
      submit: 'Send code',
      except: ['offline'],
    },
  ]);
  await app.giveAddress(newAddress);
  await expect(app.heading('Enter your code')).toBeVisible();
  await shootOffline(phone, 'onboarding-code');
  await app.giveCode();
  await app.giveBirthDate(birthDateAtAge(30));
  await app.field('Name').fill('Noor Malik');
  await shootForms(phone, [
    { name: 'onboarding-handle', via: [], types: ['Handle', 'noor'], submit: 'Create account' },
  ]);
  await shootReaders(phone, [
    { name: 'agent-setup', via: ['Create account', /^Continue without/], reads: /\/me\/agent$/ },
  ]);
});

test('empty states, for a newcomer with nobody to see', async ({ world, openPhone }) => {
  const newcomer = await world.signUp();
  const { items: everyone } = await newcomer.call('searchPeople', { query: {} });
  for (const { id } of everyone) await newcomer.call('block', { params: { id } });
  const phone = await openPhone(newcomer);
  await shootEmpty(phone, [
    { name: 'new-conversation', via: ['New conversation'], says: 'Search for a friend' },
    { name: 'flow-for-you', via: ['Back', 'Flow', 'For you'], says: 'It’s quiet in here' },
    { name: 'people', via: ['Search people'], says: 'Nobody to suggest yet' },
    { name: 'moments', via: ['Back', 'Moments'], says: 'No Moments yet' },
    { name: 'agent-hub', via: [/^Self/, 'Hub'], says: 'The Hub is quiet' },
    { name: 'saved', via: ['Profile', 'Saved'], says: 'Nothing saved yet' },
    { name: 'profile-followers', via: ['Back', /Followers$/], says: 'No followers yet' },
    { name: 'profile-following', via: ['Back', /Following$/], says: 'Not following anyone yet' },
  ]);
  for (const { id } of everyone) await newcomer.call('unblock', { params: { id } });
  await shootEmpty(phone, [
    { name: 'settings-blocked', via: ['Back', 'Settings', /^Blocked/], says: 'haven’t blocked' },
    { name: 'settings-close-friends', via: ['Back', /^Close friends/], says: 'No close friends' },
  ]);
});
