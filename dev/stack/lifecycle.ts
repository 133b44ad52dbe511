import { SetupError } from './preflight';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let shutdown: Promise<never> | undefined;

/** Registers a step of the shutdown. Steps run in reverse order of registration. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

async function runCleanupsAndExit(exitCode: number): Promise<never> {
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode);
}

export function shutDown(exitCode: number): Promise<never> {
  shutdown ??= runCleanupsAndExit(exitCode);
  return shutdown;
}

export function isShuttingDown(): boolean {
  return shutdown !== undefined;
}

function reportFailure(error: unknown): Promise<never> {
  console.error(error instanceof SetupError ? error.message : error);
  return shutDown(1);
}

/** Runs `main`, and stops everything that it started when it returns an exit code, fails or is interrupted. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void shutDown(130));
  }
  process.on('uncaughtException', (error) => void reportFailure(error));
  main().then(shutDown, reportFailure);
}
