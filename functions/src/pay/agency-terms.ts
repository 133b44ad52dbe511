import * as z from 'zod';

import type { AgencyTerms } from '../../../domain/pay/agency-terms';
import type { VisibleAgencyTerms } from '../../../domain/pay/contracts';
import type { CallerContext, ServerContext } from '../core/context';

const WEEKDAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

function createDigitsField(digitCount: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${digitCount}}$`), `Expected ${digitCount} digits`);
}

const parametersSchema = z.object({
  AGENCY_FEE_PERCENT: z
    .string()
    .trim()
    .regex(/^\d{1,2}(\.\d{1,2})?%?$/, 'Expected a percentage from 0 to 99.99')
    .transform((text) => Math.round(parseFloat(text) * 100)),
  PAYMENT_TERMS_DAYS: z
    .string()
    .trim()
    .regex(/^\d{1,3}$/, 'Expected a whole number of days')
    .transform(Number),
  AGENCY_ACCOUNT_NAME: z.string().trim().min(1),
  AGENCY_SORT_CODE: createDigitsField(6),
  AGENCY_ACCOUNT_NUMBER: createDigitsField(8),
  PAY_WEEKDAY: z.string().trim().toLowerCase().pipe(z.enum(WEEKDAY_NAMES)),
});

/** Throws an error that names each invalid function parameter. */
export function readAgencyTerms({ gateways }: Pick<ServerContext, 'gateways'>): AgencyTerms {
  const { data, error } = parametersSchema.safeParse(gateways.getSettings().agencyTerms);
  if (error) throw new TypeError(`Invalid function parameters:\n${z.prettifyError(error)}`);
  return {
    feeBasisPoints: data.AGENCY_FEE_PERCENT,
    paymentTermsDays: data.PAYMENT_TERMS_DAYS,
    transferAccount: {
      accountName: data.AGENCY_ACCOUNT_NAME,
      sortCode: data.AGENCY_SORT_CODE,
      accountNumber: data.AGENCY_ACCOUNT_NUMBER,
    },
    payWeekday: WEEKDAY_NAMES.indexOf(data.PAY_WEEKDAY) + 1,
  };
}

export function getAgencyTerms(_request: unknown, context: CallerContext): Promise<VisibleAgencyTerms> {
  const { payWeekday, feeBasisPoints } = readAgencyTerms(context);
  return Promise.resolve(context.caller.role === 'chef' ? { payWeekday } : { payWeekday, feeBasisPoints });
}
