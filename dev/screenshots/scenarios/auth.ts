import type { Page } from 'playwright-core';

import { pressControl, type Scenario } from '../scenario';

async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressControl(page, 'Email me a code');
}

async function stallCodeRequest(page: Page): Promise<void> {
  await page.route('**/requestCode', () => undefined);
  await submitEmail(page, 'sam@example.com');
}

const welcome: Scenario = { name: 'auth-welcome', path: '/welcome' };
const verifyCode: Scenario = { name: 'auth-code', path: '/verify-code?email=sam@example.com&role=chef' };

export const scenarios: Scenario[] = [
  welcome,
  { ...welcome, name: 'auth-welcome-offline', state: 'offline' },
  { ...welcome, name: 'auth-welcome-invalid', prepare: (page) => submitEmail(page, 'sam@example') },
  { ...welcome, name: 'auth-welcome-sending', prepare: stallCodeRequest },
  {
    ...welcome,
    name: 'auth-welcome-timeout',
    async prepare(page) {
      await stallCodeRequest(page);
      await page.getByText('That took too long').waitFor();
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
  {
    ...verifyCode,
    name: 'auth-code-timeout',
    async prepare(page) {
      await page.route('**/verifyCode', () => undefined);
      await page.getByLabel('Six-digit code').fill('123456');
      await page.getByText('That took too long').waitFor();
    },
  },
  { name: 'not-found', userId: 'amara', path: '/no-such-screen' },
];
