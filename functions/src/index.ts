import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { FUNCTIONS_REGION } from '../../domain/core/region';
import { createFunctions } from './create-functions';
import { createSmtpMailGateway } from './gateways/smtp-mail-gateway';
import type { ServerGateways } from './gateways/types';
import { unconfiguredPaymentGateway, unconfiguredPushGateway } from './gateways/unconfigured-gateways';
import { createImportedPostcodeTable } from './core/postcodes/imported-table';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 465 });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');
const bankEncryptionKey = defineSecret('BANK_ENCRYPTION_KEY');
const mailFrom = defineString('MAIL_FROM');
const agencyName = defineString('AGENCY_NAME');
const agencyAddress = defineString('AGENCY_ADDRESS');
const agencyVatNumber = defineString('AGENCY_VAT_NUMBER');
const agencyFeePercent = defineString('AGENCY_FEE_PERCENT', { default: '0' });
const paymentTermsDays = defineString('PAYMENT_TERMS_DAYS', { default: '14' });
const agencyAccountName = defineString('AGENCY_ACCOUNT_NAME');
const agencySortCode = defineString('AGENCY_SORT_CODE');
const agencyAccountNumber = defineString('AGENCY_ACCOUNT_NUMBER');
const payWeekday = defineString('PAY_WEEKDAY', { default: 'Friday' });
const maxInstanceCount = defineInt('MAX_INSTANCE_COUNT', { default: 5 });
const warmInstanceCount = defineInt('WARM_INSTANCE_COUNT', { default: 0 });

initializeApp();
setGlobalOptions({
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  maxInstances: maxInstanceCount,
  secrets: [smtpPassword, signInCodeKey, bankEncryptionKey],
});

const gateways: ServerGateways = {
  mail: createSmtpMailGateway(() => ({
    host: smtpHost.value(),
    port: smtpPort.value(),
    from: mailFrom.value(),
    credentials: { user: smtpUser.value(), pass: smtpPassword.value() },
  })),
  push: unconfiguredPushGateway,
  payment: unconfiguredPaymentGateway,
  postcodes: createImportedPostcodeTable(path.join(__dirname, '../postcodes')),
  getSettings: () => ({
    signInCodeKey: signInCodeKey.value(),
    bankEncryptionKey: bankEncryptionKey.value(),
    agencyName: agencyName.value(),
    agencyAddress: agencyAddress.value(),
    agencyVatNumber: agencyVatNumber.value(),
    agencyTerms: {
      AGENCY_FEE_PERCENT: agencyFeePercent.value(),
      PAYMENT_TERMS_DAYS: paymentTermsDays.value(),
      AGENCY_ACCOUNT_NAME: agencyAccountName.value(),
      AGENCY_SORT_CODE: agencySortCode.value(),
      AGENCY_ACCOUNT_NUMBER: agencyAccountNumber.value(),
      PAY_WEEKDAY: payWeekday.value(),
    },
  }),
  getCurrentTime: Date.now,
};

module.exports = createFunctions(gateways, { warmInstanceCount });
