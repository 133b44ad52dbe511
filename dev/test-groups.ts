/**
 * Jest loads and optimises every module again for each test file, which takes seconds for the app.
 * A group is a generated file that runs several test files in one sandbox, each in its own `describe`.
 */
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addCleanup } from './stack/lifecycle';
import { getStackDirectory } from './stack/stack-directory';

/** `jest.config.js` assigns a group to its project by `supportName`. Larger groups would leave workers idle at the end. */
const GROUP_KINDS = [
  { supportName: 'test-app', setUpCall: 'setUpTestApp(', directory: 'tests/screens/', groupSize: 5 },
  { supportName: 'test-server', setUpCall: 'setUpTestServer(', directory: 'tests/functions/', groupSize: 7 },
];

type GroupKind = (typeof GROUP_KINDS)[number];

/** Returns undefined for a file that runs alone. A mock or spy would reach the other files of a group. */
function findGroupKind(testPath: string): GroupKind | undefined {
  const source = readFileSync(testPath, 'utf8');
  if (/jest\.mock|spyOn/.test(source)) return undefined;
  return GROUP_KINDS.find(
    ({ directory, setUpCall }) => testPath.startsWith(directory) && source.includes(setUpCall),
  );
}

/** The support module loads first, so that the hooks which its libraries add apply to every file. */
function writeGroup({ supportName }: GroupKind, groupIndex: number, testPaths: string[]): string {
  const formatRequire = (modulePath: string) => `require(${JSON.stringify(path.resolve(modulePath))});`;
  const lines = [
    formatRequire(`tests/support/${supportName}`),
    ...testPaths.map(
      (testPath) => `describe(${JSON.stringify(testPath)}, () => { ${formatRequire(testPath)} });`,
    ),
  ];
  const groupPath = path.join(getStackDirectory(), `${supportName}-${groupIndex}.group.js`);
  writeFileSync(groupPath, lines.join('\n'));
  addCleanup(() => rmSync(groupPath, { force: true }));
  return groupPath;
}

/** Returns paths that run each of `testPaths` once: those of new groups, and of the files that run alone. */
export function groupTestFiles(testPaths: string[]): string[] {
  const kindsByPath = new Map(testPaths.map((testPath) => [testPath, findGroupKind(testPath)]));
  const groupPaths = GROUP_KINDS.flatMap((kind) => {
    const memberPaths = testPaths.filter((testPath) => kindsByPath.get(testPath) === kind).sort();
    const groupCount = Math.ceil(memberPaths.length / kind.groupSize);
    return Array.from({ length: groupCount }, (_, groupIndex) =>
      writeGroup(
        kind,
        groupIndex,
        memberPaths.filter((_path, index) => index % groupCount === groupIndex),
      ),
    );
  });
  const singlePaths = testPaths.filter((testPath) => !kindsByPath.get(testPath));
  return [...groupPaths, ...singlePaths];
}
