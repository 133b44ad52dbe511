import * as z from 'zod';

import type { CallableContract } from './contract';

const MAX_FRAME_COUNT = 12;
const IDENTIFIER_PATTERN = /^[\w/-]{1,60}$/;
/** A function name, then a line and column in the app's bundle: `saveClockEvent:1:482113`. */
const FRAME_PATTERN = /^[\w$.]{1,80}:\d{1,9}:\d{1,9}$/;

/** The report has no free text: an error's message can quote a name, an address or a stored value. */
const errorReportSchema = z.object({
  source: z.enum(['render', 'action', 'listener', 'clock_queue', 'cache_cleanup']),
  name: z.string().regex(IDENTIFIER_PATTERN),
  code: z.string().regex(IDENTIFIER_PATTERN).nullable(),
  frames: z.array(z.string().regex(FRAME_PATTERN)).max(MAX_FRAME_COUNT),
  platform: z.string().regex(IDENTIFIER_PATTERN),
  appVersion: z.string().regex(/^[\d.]{0,20}$/),
});

export type ErrorReport = z.output<typeof errorReportSchema>;
export type ErrorSource = ErrorReport['source'];

export const reportAppErrorContract: CallableContract<typeof errorReportSchema, void> = {
  name: 'reportAppError',
  access: 'public',
  schema: errorReportSchema,
};

function readIdentifier(value: unknown): string | null {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : null;
}

/** Reads stack lines of the form `at name (location:line:column)`. */
function listFrames(stack: string): string[] {
  return [...stack.matchAll(/^\s+at (\S+) \(.*(:\d+:\d+)\)$/gm)]
    .map(([, functionName, position]) => `${functionName}${position}`)
    .filter((frame) => FRAME_PATTERN.test(frame))
    .slice(0, MAX_FRAME_COUNT);
}

export function describeError(error: unknown): Pick<ErrorReport, 'name' | 'code' | 'frames'> {
  const { name, code, stack } = Object(error) as Record<string, unknown>;
  return {
    name: readIdentifier(name) ?? 'Unknown',
    code: readIdentifier(code),
    frames: typeof stack === 'string' ? listFrames(stack) : [],
  };
}
