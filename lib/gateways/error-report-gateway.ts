import { describeError, type ErrorReport } from '../../domain/core/error-report';
import type { ErrorGateway } from './types';

const MAX_REPORT_COUNT = 10;

/** Sends each distinct error once, and at most `MAX_REPORT_COUNT` while the app runs. A failed send does not count. */
export function createErrorReportGateway(
  sendReport: (report: ErrorReport) => Promise<void>,
  app: Pick<ErrorReport, 'platform' | 'appVersion'>,
): ErrorGateway {
  const sentKeys = new Set<string>();
  return {
    report(error, source) {
      const report = { ...describeError(error), ...app, source };
      const key = JSON.stringify(report);
      if (sentKeys.has(key) || sentKeys.size >= MAX_REPORT_COUNT) return;
      sentKeys.add(key);
      sendReport(report).catch(() => sentKeys.delete(key));
    },
  };
}
