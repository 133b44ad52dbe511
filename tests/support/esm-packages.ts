/** Jest 29 cannot require an ES module, so these real packages are loaded by Node's own `require`. */
function mockRequireNatively(packageName) {
  return process.getBuiltinModule('node:module').createRequire(__filename)(packageName);
}

jest.mock('pdfmake', () => mockRequireNatively('pdfmake'));
jest.mock('fontkit', () => mockRequireNatively('fontkit'));
