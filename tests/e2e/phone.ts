import { getFirestore } from 'firebase-admin/firestore';

import { openPhonePage } from '../../dev/stack/browser';
import { getPreviewUrl } from '../../dev/stack/metro';
import { formatDate } from '../../domain/core/text/format-dates';
import { DOUBLE_TAP_INTERVAL_MS } from '../../lib/double-tap';

const STEP_TIMEOUT_MS = 30_000;

/** One person's phone: a browser page with its own storage, driven by roles, labels and text. */
export class Phone {
  pageErrors = [];

  constructor(page, email) {
    this.page = page;
    this.email = email;
    page.context().setDefaultTimeout(STEP_TIMEOUT_MS);
    page.on('pageerror', (error) => this.pageErrors.push(error.message));
  }

  static async open(browser, email, instant) {
    const phone = new Phone(await openPhonePage(browser), email);
    await phone.restartAt(instant);
    return phone;
  }

  /** Loads the app's first screen, and moves the clock to `instant` as the dev panel does. */
  async restartAt(instant) {
    await this.page.goto(getPreviewUrl());
    await this.page.evaluate((instant) => window.hotpass.advanceClock(instant), instant);
  }

  /** Waits until the server has every clock event of this phone. */
  waitForClockSync() {
    return this.page.waitForFunction(() =>
      Object.entries(localStorage).every(
        ([key, value]) => !key.startsWith('hotpass.clockQueue.') || JSON.parse(value).pending.length === 0,
      ),
    );
  }

  /** Screens lower in the stack stay in the DOM, so this takes the last visible match outside the notification banner. */
  findControl(name, role = 'button') {
    const outsideBanner = this.page.locator(':not([role="status"] *)');
    return this.page
      .getByRole(role, { name, exact: true })
      .and(outsideBanner)
      .filter({ visible: true })
      .last();
  }

  findText(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** The app ignores a tap that follows another too soon. A long press instead would miss a control that moves. */
  async tapControl(name, role) {
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    await this.findControl(name, role).click();
  }

  /** Presses each button in turn. */
  async press(...names) {
    for (const name of names) await this.tapControl(name, 'button');
  }

  selectOption(name, role = 'radio') {
    return this.tapControl(name, role);
  }

  openTab(label) {
    return this.selectOption(new RegExp(`^${label}\\b`), 'tab');
  }

  /** Types each value into the text field with that label. */
  async fill(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.findControl(label, 'textbox').fill(value);
  }

  waitForText(text) {
    return this.findText(text).waitFor();
  }

  async pickDate(label, date) {
    await this.press(new RegExp(`^${label},`));
    await this.selectOption(formatDate(date, 'd MMMM yyyy'));
    await this.press('Done');
  }

  async pickTime(label, time) {
    await this.press(new RegExp(`^${label},`));
    await this.selectOption(`Hour ${time.slice(0, 2)}`);
    await this.selectOption(`Minute ${time.slice(3)}`);
    await this.press('Done');
  }

  /** Signs in with the code that the test SMTP server received. */
  async signIn(roleName) {
    if (roleName) await this.selectOption(new RegExp(`^${roleName}`));
    await this.fill({ Email: this.email });
    await this.press('Email me a code');
    await this.waitForText('Enter your code');
    const mails = await getFirestore().collection('devMail').where('to', '==', this.email).get();
    await this.fill({ 'Six-digit code': mails.docs[0].get('subject').slice(0, 6) });
  }
}
