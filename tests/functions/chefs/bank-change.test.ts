import { updateBankDetailsContract } from '../../../domain/chefs/contracts';
import { emailBankChange } from '../../../functions/src/chefs/bank/email-bank-change';
import { createChef } from '../../factories/accounts';
import { DEFAULT_NOW, setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const DETAILS = { accountName: 'A Okafor', sortCode: '400000', accountNumber: '00004321' };

/** Returns the event that the trigger receives. */
async function changeBankDetails() {
  await server.invokeCallable(updateBankDetailsContract, { id: 'amara' }, DETAILS);
  return { after: await server.getDocument('bankAccounts', 'bank-amara') };
}

beforeEach(() => createChef(server, { id: 'amara' }));

test('writes an audit entry', async () => {
  await changeBankDetails();

  expect(await server.listDocuments('auditLog')).toMatchObject([
    { action: 'bank_details_changed', actorId: 'amara', targetId: 'amara' },
  ]);
});

test('keeps the time of the first change when the same details are saved again', async () => {
  await changeBankDetails();
  server.now += 1000;

  await changeBankDetails();

  expect((await server.getDocument('chefProfiles', 'amara')).bankDetailsChangedAt).toBe(DEFAULT_NOW);
});

test('emails the chef once when the trigger is replayed', async () => {
  const event = await changeBankDetails();

  await emailBankChange(event, server);
  await emailBankChange(event, server);

  expect(server.gateways.mail.sentMails).toMatchObject([
    {
      to: 'amara@example.com',
      text: expect.stringContaining(
        'Monday 11 January at 08:00. Your pay now goes to the account ending 4321.',
      ),
    },
  ]);
});

test('sends the email on the retry of a failed send', async () => {
  const event = await changeBankDetails();
  jest.spyOn(server.gateways.mail, 'send').mockRejectedValueOnce(new Error('SMTP timeout'));
  await expect(emailBankChange(event, server)).rejects.toThrow('SMTP timeout');

  await emailBankChange(event, server);

  expect(server.gateways.mail.sentMails).toHaveLength(1);
});
