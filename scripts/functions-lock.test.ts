import functionsLock from '../functions/package-lock.json';
import functionsPackage from '../functions/package.json';
import rootLock from '../package-lock.json';

const listVersions = ({ packages }) =>
  Object.entries(packages)
    .filter(([location]) => location !== '')
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);

describe('functions/package-lock.json (update it with `npm run functions:lock`)', () => {
  test('locks the dependencies of functions/package.json', () => {
    expect(functionsLock.packages[''].dependencies).toEqual(functionsPackage.dependencies);
  });

  test('has only versions that the root lockfile installs for the tests', () => {
    const testedVersions = new Set(listVersions(rootLock));

    expect(listVersions(functionsLock).filter((version) => !testedVersions.has(version))).toEqual([]);
  });
});
