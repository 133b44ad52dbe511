import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { BankAccount, BankDetails } from '../../../domain/chefs/bank-account';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;

/** `chefId` is authenticated data, so a ciphertext copied to another chef fails to decrypt. */
export function encryptBankDetails(
  { id, chefId }: Pick<BankAccount, 'id' | 'chefId'>,
  details: BankDetails,
  base64Key: string,
): BankAccount {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(base64Key, 'base64'), iv).setAAD(Buffer.from(chefId));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(details)), cipher.final()]);
  return {
    id,
    chefId,
    iv: iv.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
  };
}

export function decryptBankDetails(account: BankAccount, base64Key: string): BankDetails {
  const decipher = createDecipheriv(
    ALGORITHM,
    Buffer.from(base64Key, 'base64'),
    Buffer.from(account.iv, 'base64'),
  )
    .setAAD(Buffer.from(account.chefId))
    .setAuthTag(Buffer.from(account.authTag, 'base64'));
  const plaintext = Buffer.concat([decipher.update(account.ciphertext, 'base64'), decipher.final()]);
  return JSON.parse(plaintext.toString()) as BankDetails;
}
