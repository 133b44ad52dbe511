/** `npm test`: starts a backend for each Jest worker, and passes the arguments on to Jest. */
import { execFileSync } from 'node:child_process';
import { availableParallelism, totalmem } from 'node:os';
import path from 'node:path';

import { getPortOffset, PORT_OFFSET_STEP } from './environment';
import { switchToIsolatedPorts } from './stack/backend';
import { requireEmulatorTools } from './stack/emulators';
import { runScript } from './stack/lifecycle';
import { runCommand, startService } from './stack/service';
import { groupTestFiles } from './test-groups';

/** The ports of four backends stay below those of a second checkout at offset 100. */
const MAX_WORKER_COUNT = 4;
const BYTES_PER_WORKER = 3.5 * 2 ** 30;
/** Jest replaces a worker above this heap size. Each screen test file retains about 150 MB, and a restart takes seconds. */
const WORKER_HEAP_LIMIT_BYTES = Math.min(3 * 2 ** 30, Math.floor(totalmem() / 8));
/** With fewer files, a worker saves less time than its backend takes to start. */
const MIN_FILES_PER_WORKER = 15;
/** In a run of minutes, the JVM uses least CPU with its serial collector and only its C1 compiler, applied early. */
const JAVA_OPTIONS = '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1 -XX:CompileThresholdScaling=0.2';

function isPathPattern(argument: string): boolean {
  return !argument.startsWith('-') || argument.startsWith('--testPathPattern');
}

/** It takes seconds, so a full run calls it while the backends start. */
function listTestFiles(jestArgs: string[]): string[] {
  const output = execFileSync('jest', ['--listTests', ...jestArgs], { encoding: 'utf8' });
  return output
    .split('\n')
    .filter((line) => /\.test\.tsx?$/.test(line))
    .map((testPath) => path.relative('.', testPath));
}

function chooseWorkerCount(fileCount: number): number {
  if (process.env.TEST_WORKERS) return Number(process.env.TEST_WORKERS);
  const limits = [
    MAX_WORKER_COUNT,
    availableParallelism(),
    totalmem() / BYTES_PER_WORKER,
    fileCount / MIN_FILES_PER_WORKER,
  ];
  return Math.max(1, Math.floor(Math.min(...limits)));
}

/** A Functions emulator serves one project, so workers cannot share one. `worker-backend.ts` selects theirs. */
function startWorkerBackend(workerIndex: number): Promise<void> {
  return startService({
    name: `backend-${workerIndex + 1}`,
    command: process.execPath,
    args: ['--import', 'tsx', 'dev/stack/run-backend.ts'],
    env: {
      EXPO_PUBLIC_PORT_OFFSET: String(getPortOffset() + workerIndex * PORT_OFFSET_STEP),
      JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? JAVA_OPTIONS,
    },
    readyPattern: /Backend ready/,
  });
}

runScript(async () => {
  const jestArgs = process.argv.slice(2);
  requireEmulatorTools();
  switchToIsolatedPorts();
  const isFullRun = !jestArgs.some(isPathPattern);
  const workerCount = chooseWorkerCount(isFullRun ? Infinity : listTestFiles(jestArgs).length);
  const backendStarts = Array.from({ length: workerCount }, (_, workerIndex) =>
    startWorkerBackend(workerIndex),
  );
  const pathArgs = isFullRun ? ['--runTestsByPath', ...groupTestFiles(listTestFiles([]))] : [];
  await Promise.all(backendStarts);
  return runCommand('jest', [
    `--maxWorkers=${workerCount}`,
    `--workerIdleMemoryLimit=${WORKER_HEAP_LIMIT_BYTES}`,
    ...pathArgs,
    ...jestArgs,
  ]);
});
