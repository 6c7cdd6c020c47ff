import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/phone';

const laptop = { viewport: { width: 1280, height: 800 } };

async function openDesk(page: Page) {
  await page.goto('/');
  await page.locator('iframe').first().waitFor();
  for (const frame of await page.locator('iframe').all())
    await frame.contentFrame().getByRole('tab', { name: 'Messages', selected: true }).waitFor();
  return {
    page,
    // Push banners repeat the app's words, and lie outside its root.
    owner: page.frameLocator('[title="Owner’s phone"]').locator('#root'),
    visitor: page.frameLocator('[title="Visitor’s phone"]').locator('#root'),
    visitorControls: page.getByRole('region', { name: 'Visitor’s phone' }),
  };
}

test('a developer tries the app on a laptop', async ({ openPage, world }) => {
  const { page, owner, visitor, visitorControls } = await openDesk(await openPage(laptop));

  await test.step('two phones and the panel show the core job on one laptop screen', async () => {
    await expect(page.getByRole('complementary')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('figure').first()).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('region', { name: 'Model' })).toContainText('stand-in');

    await visitor.getByRole('button', { name: /^Maya Rao/ }).click();
    await visitor.getByRole('textbox', { name: 'Message' }).fill('How much do mugs cost?');
    await visitor.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(owner.getByText(/Replies in \d:\d\d/)).toBeVisible();

    await page.getByRole('button', { name: 'Skip 2 minutes' }).click();
    await expect(visitor.getByLabel(/Digital Self.*£24/).last()).toBeVisible();
    await expect(page.getByRole('region', { name: 'Clock' })).toContainText('2 min ahead');
  });

  await test.step('a phone that goes offline neither sends nor receives', async () => {
    await visitor.getByRole('button', { name: 'Back', exact: true }).click();
    const offlineSwitch = visitorControls.getByRole('button', { name: 'Go offline' });
    const reachesServer = () =>
      visitor.evaluate((_app, url) => {
        const request = new XMLHttpRequest();
        request.open('GET', `${url}/health`);
        request.send();
        const socket = new WebSocket(`${url}/socket.io/?EIO=4&transport=websocket`);
        const succeeds = (connection: EventTarget, success: string) =>
          new Promise((resolve) => {
            connection.addEventListener(success, () => resolve(true));
            connection.addEventListener('error', () => resolve(false));
          });
        const fetched = fetch(`${url}/health`).then(Boolean, () => false);
        return Promise.all([fetched, succeeds(request, 'load'), succeeds(socket, 'open')]);
      }, world.site.url);
    await expect(visitor.getByRole('button', { name: /^Maya Rao/ })).toBeVisible();

    await offlineSwitch.click();
    expect(await reachesServer()).toEqual([false, false, false]);
    await world.send('maya', 'theo', 'Your bowl survived!');
    await expect(owner.getByText('Your bowl survived!')).toBeVisible();
    await expect(visitor.getByRole('button', { name: 'Your bowl survived!' })).toBeHidden();

    await offlineSwitch.click();
    expect(await reachesServer()).toEqual([true, true, true]);
    await expect(visitor.getByRole('button', { name: 'Your bowl survived!' })).toBeVisible();
  });

  await test.step('the panel switches one phone’s login and shows its sign-in code', async () => {
    await visitorControls.getByLabel('Test login').selectOption('Kofi Mensah');
    await expect(visitor.getByRole('tab', { name: 'Flow', selected: true })).toBeVisible();
    await openTab(visitor, 'Messages');
    await expect(visitor.getByText('Open until 6 today.')).toBeVisible();

    await visitorControls.getByRole('button', { name: 'Sign up afresh' }).click();
    await visitor.getByRole('textbox', { name: 'Email or phone' }).fill('Robin@Example.com');
    await visitor.getByRole('button', { name: 'Send code' }).click();
    const code = await page
      .getByRole('region', { name: 'Code inbox' })
      .getByRole('code')
      .innerText();
    await visitor.getByLabel('Sign-in code').fill(code);

    await expect(visitor.getByText('When were you born?')).toBeVisible();
    await expect(owner.getByRole('button', { name: /^Theo Marsh/ })).toBeVisible();
  });
});

test('at phone width the panel is behind a handle clear of the app', async ({ openPage }) => {
  const { page, owner } = await openDesk(await openPage());
  await expect(owner.getByRole('button', { name: /^Theo Marsh/ })).toBeVisible();

  const handle = page.getByRole('button', { name: 'Dev panel' });
  const handleEnd = await handle.evaluate((element) => element.getBoundingClientRect().bottom);
  expect(await page.locator('iframe').boundingBox()).toMatchObject({ y: handleEnd, width: 390 });
  await handle.click();
  await expect(page.getByRole('button', { name: 'Skip 25 hours' })).toBeVisible();
});

test('other sites cannot use the dev routes', async ({ request, world }) => {
  const { url, pageUrl } = world.site;
  const statusWith = async (headers: Record<string, string>) =>
    (await request.get(`${url}/dev/inbox`, { headers })).status();

  expect(await statusWith({})).toBe(200);
  expect(await statusWith({ origin: pageUrl })).toBe(200);
  expect(await statusWith({ origin: 'https://elsewhere.test' })).toBe(404);
  expect(await statusWith({ host: 'elsewhere.test' })).toBe(404);
});
