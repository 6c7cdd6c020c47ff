import { expect, test } from '../support/fixtures';
import { publish } from '../support/flow';
import { birthDateAtAge, newAddress, onboarding } from '../support/onboarding';
import { launchApp, phoneStorage } from '../support/phone';
import { showLanguage } from '../support/shoot';

test('someone joins and chats on a Spanish phone, moves to English, and signs out into Spanish', async ({
  world,
  openPage,
}) => {
  const storageState = await phoneStorage(world);
  const phone = await launchApp(await openPage({ locale: 'es-MX', storageState }));
  const { button, field, heading, alert } = onboarding(phone, world);
  const tab = (name: string) => phone.getByRole('tab', { name });
  const row = (name: RegExp) => phone.getByRole('button', { name });

  await field('Correo o teléfono').fill(newAddress);
  await button('Enviar código').click();
  await field('Código de acceso').fill(await world.codeFor(newAddress));
  await field('Fecha de nacimiento').fill(birthDateAtAge(30));
  await button('Continuar').click();
  await field('Nombre').fill('Noor Malik');
  await field('Usuario').fill('maya');
  await button('Crear cuenta').click();
  await expect(alert).toHaveText('Alguien ya tiene ese usuario.');
  await showLanguage(phone, 'en');
  await expect(alert).toContainText('handle');
  await showLanguage(phone, 'es');
  await field('Usuario').fill('noor_malik');
  const signedUp = phone.waitForResponse((answer) => answer.url().endsWith('/sign-up'));
  await button('Crear cuenta').click();
  const { user } = await (await signedUp).json();
  await button('Continuar sin foto').click();
  await expect(field('Nombre')).toHaveValue('Yo de Noor');
  await button('Omitir').click();

  const maya = await world.person('maya');
  await maya.send(await maya.open(user), '¡Hola, Noor!');
  await tab('Mensajes').click();
  await row(/^Maya/).click();
  await expect(heading('Hoy')).toBeVisible();
  await phone.getByRole('textbox', { name: 'Mensaje' }).fill('¿Hay clase el sábado?');
  await button('Enviar').click();
  await expect(phone.getByLabel(/^Tú, .*enviado: ¿Hay clase/)).toBeVisible();
  await button('Atrás').click();

  await phone.openLink(`meanwhile://posts/${(await publish(maya, 'Kiln day!')).id}`);
  await expect(heading('Respuestas')).toBeVisible();
  await showLanguage(phone, 'en');
  await expect(heading('Replies')).toBeVisible();
  await showLanguage(phone, 'es');
  await button('Atrás').click();

  await tab('Perfil').click();
  await button('Ajustes').click();
  await row(/^Idioma/).click();
  await phone.getByRole('radio', { name: 'English' }).click();
  await expect(heading('Language')).toBeVisible();
  await phone.reload();
  await tab('Profile').click();
  await button('Settings').click();
  await row(/^Sign out/).click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading('Entra o únete')).toBeVisible();
});
