/** Real packages that Node's own `require` loads, once per worker, instead of Jest's sandbox, once per file. */
function mockRequireNatively(packageName) {
  return process.getBuiltinModule('node:module').createRequire(__filename)(packageName);
}

// Jest 29 cannot require these ES modules.
jest.mock('pdfmake', () => mockRequireNatively('pdfmake'));
jest.mock('fontkit', () => mockRequireNatively('fontkit'));

// The Admin SDK's transport and credential libraries are slow to load and to optimise again for each file.
jest.mock('google-auth-library', () => mockRequireNatively('google-auth-library'));
jest.mock('jsonwebtoken', () => mockRequireNatively('jsonwebtoken'));
jest.mock('jwks-rsa', () => mockRequireNatively('jwks-rsa'));
jest.mock('google-gax/build/src/fallback', () => mockRequireNatively('google-gax/build/src/fallback'));
jest.mock('google-gax', () => mockRequireNatively('google-gax'));
