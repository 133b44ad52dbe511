import * as logger from 'firebase-functions/logger';

import { reportAppErrorContract, type ErrorReport } from '../../../domain/core/error-report';
import { bindPublicCallable } from './callable';
import type { PublicContext } from './context';
import type { Feature } from './feature';
import { consumeRateLimit } from './rate-limit';

const IP_ADDRESS_LIMIT = { name: reportAppErrorContract.name, maxCallsPerHour: 30 };

async function reportAppError(report: ErrorReport, context: PublicContext): Promise<void> {
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, context.ipAddress);
  logger.write({ severity: 'ERROR', message: `App error: ${report.name} in ${report.source}`, report });
}

export const errorReportingFeature: Feature = {
  callables: [bindPublicCallable(reportAppErrorContract, reportAppError)],
};
