test('packages outside Jest’s sandbox do not look for a cloud metadata server', () => {
  expect(process.getBuiltinModule('node:process').env.METADATA_SERVER_DETECTION).toBe('none');
});
