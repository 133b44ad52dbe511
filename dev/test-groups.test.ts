import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { groupTestFiles } from './test-groups';

const groupDirectory = mkdtempSync(path.join(tmpdir(), 'groups-'));
process.env.HOTPASS_STACK_DIRECTORY = groupDirectory;

afterAll(() => rmSync(groupDirectory, { recursive: true }));

function listMemberPaths(runPath) {
  if (!runPath.startsWith(groupDirectory)) return [runPath];
  return readFileSync(runPath, 'utf8').match(/(?<=describe\(")[^"]+/g);
}

test('each test file runs exactly once', () => {
  const testPaths = readdirSync('tests', { recursive: true })
    .filter((fileName) => /\.test\.tsx?$/.test(fileName))
    .map((fileName) => `tests/${fileName}`);

  const runPaths = groupTestFiles(testPaths);

  expect(runPaths.flatMap(listMemberPaths).sort()).toEqual(testPaths.sort());
});

test('two screen test files share a group', () => {
  const testPaths = ['tests/screens/hiring/cover.test.tsx', 'tests/screens/hiring/hiring.test.tsx'];

  expect(groupTestFiles(testPaths).map(listMemberPaths)).toEqual([testPaths]);
});

test.each([
  ['a mock', 'tests/functions/core/report-app-error.test.ts'],
  ['a spy', 'tests/functions/matching/job-alerts.test.ts'],
])('a file with %s runs alone', (_description, testPath) => {
  expect(groupTestFiles([testPath])).toEqual([testPath]);
});
