import type { Scenario } from '../scenario';

const welcome: Scenario = { name: 'auth-welcome', path: '/welcome' };
const verifyCode: Scenario = { name: 'auth-code', path: '/verify-code?email=sam@example.com&role=chef' };

export const scenarios: Scenario[] = [
  welcome,
  { ...welcome, name: 'auth-welcome-offline', state: 'offline' },
  {
    ...welcome,
    name: 'auth-welcome-invalid',
    async prepare(page) {
      await page.getByLabel('Email', { exact: true }).fill('sam@example');
      await page.getByRole('button', { name: 'Email me a code' }).click();
    },
  },
  {
    ...welcome,
    name: 'auth-welcome-sending',
    async prepare(page) {
      await page.route('**/requestCode', () => undefined);
      await page.getByLabel('Email', { exact: true }).fill('sam@example.com');
      await page.getByRole('button', { name: 'Email me a code' }).click();
    },
  },
  verifyCode,
  {
    ...verifyCode,
    name: 'auth-code-refused',
    async prepare(page) {
      await page.getByLabel('Six-digit code').fill('123456');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'not-found', userId: 'amara', path: '/no-such-screen' },
];
