import type { Locator } from '@playwright/test';
import { expect, shoot, type Phone } from './fixtures';

type Name = string | RegExp;

/** A screen or a sheet that reads from the server. */
export interface Reader {
  name: string;
  /** The paths of its requests. */
  reads: RegExp;
  /** What to tap, from where the row above ended, or a link to open. */
  via: Name[];
  /** The states that are pictured elsewhere. */
  except?: ('loading' | 'offline')[];
}

export interface Form {
  name: string;
  via: Name[];
  types: [field: string, text: string];
  submit: string;
  except?: 'offline'[];
}

function control(within: Phone | Locator, name: Name) {
  const named = (role: 'button' | 'tab' | 'radio') => within.getByRole(role, { name, exact: true });
  return named('button').or(named('tab')).or(named('radio'));
}

/** The uppermost sheet, or else the screen. */
const onTop = (phone: Phone) => phone.locator('body').or(phone.getByRole('dialog')).last();

export async function tap(phone: Phone, ...names: Name[]): Promise<void> {
  for (const name of names) {
    if (String(name).startsWith('meanwhile://')) await phone.openLink(String(name));
    else await control(onTop(phone), name).first().click();
  }
}

/** Answers as a failing proxy would, once `until` settles. Returns a function that ends the fault. */
export async function breakServer(phone: Phone, requests: RegExp, until?: Promise<void>) {
  let isBroken = true;
  await phone.route(
    ({ origin }) => !phone.url().startsWith(origin),
    async (route, request) => {
      const line = `${request.method()} ${new URL(request.url()).pathname}`;
      if (!isBroken || !requests.test(line)) return route.fallback();
      await until;
      await route.fulfill({ status: 502, body: 'Bad gateway' });
    },
  );
  return () => void (isBroken = false);
}

export async function shootOffline(phone: Phone, name: string): Promise<void> {
  const notice = onTop(phone)
    .getByText(/You’re offline/)
    .filter({ visible: true });
  await phone.goOffline();
  await expect.soft(notice.first(), `${name} says that it is offline`).toBeInViewport();
  await shoot(phone, `${name}-offline`);
  await phone.goOnline();
  await expect(notice).toHaveCount(0);
}

export async function shootReaders(phone: Phone, readers: Reader[]): Promise<void> {
  const skeleton = phone.getByRole('progressbar', { name: 'Loading', exact: true });
  const retry = control(phone, 'Try again');

  for (const { name, reads, via, except = [] } of readers) {
    let fail = () => {};
    const mend = await breakServer(phone, reads, new Promise((resolve) => (fail = resolve)));
    await tap(phone, ...via);
    await expect.soft(skeleton.first(), `${name} says that it is loading`).toBeVisible();
    if (!except.includes('loading')) await shoot(phone, `${name}-loading`);

    fail();
    await expect.soft(retry, `${name} offers one Try again`).toHaveCount(1);
    await retry.first().hover();
    await shoot(phone, `${name}-error`);

    mend();
    await retry.first().click();
    await expect.soft(retry.or(skeleton), `${name} recovers`).toHaveCount(0);
    if (!except.includes('offline')) await shootOffline(phone, name);
  }
}

export async function shootForms(phone: Phone, forms: Form[]): Promise<void> {
  for (const { name, via, types, submit, except = [] } of forms) {
    const [field, text] = types;
    const input = phone.getByRole('textbox', { name: field });
    await tap(phone, ...via);
    await input.fill(text);
    if (!except.includes('offline')) await shootOffline(phone, name);

    const mend = await breakServer(phone, /^(POST|PUT|PATCH|DELETE) /);
    await control(phone, submit).last().click();
    await expect.soft(phone.getByRole('alert'), `${name} shows why it failed`).toBeInViewport();
    await expect(input).toHaveValue(text);
    await expect.soft(input, `${name} blames no field`).not.toHaveAttribute('aria-invalid', 'true');
    await shoot(phone, `${name}-error`);
    mend();
  }
}

export async function shootEmpty(
  phone: Phone,
  screens: { name: string; via: Name[]; says: string }[],
): Promise<void> {
  for (const { name, via, says } of screens) {
    await tap(phone, ...via);
    await expect.soft(phone.getByText(says).filter({ visible: true })).toBeVisible();
    await shoot(phone, `${name}-empty`);
  }
}
