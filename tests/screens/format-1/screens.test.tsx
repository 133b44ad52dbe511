import { screen, waitFor } from '@testing-library/react-native';

import { expectLoadedScreen, getRoutePattern, ROUTE_FILES } from '../../support/routes';
import { setUpFormat1App } from './format-1-app';
import { ROUTES_WITHOUT_FORMAT_1_DATA, SCREEN_CASES } from './screen-cases';

const { renderApp } = setUpFormat1App();

const cases = Object.entries(SCREEN_CASES).flatMap(([userId, rows]) =>
  rows.map(([path, ...expectedTexts]) => ({ userId, path, pathname: path.split('?')[0], expectedTexts })),
);

/** Undoes `preventLineBreaks`, which adds word joiners and no-break spaces. */
const normalizer = (text) => text.replaceAll('\u2060', '').replace(/\s+/g, ' ').trim();

function isTextShown(text) {
  return (
    screen.queryAllByText(text, { normalizer }).length > 0 || screen.queryAllByDisplayValue(text).length > 0
  );
}

function hasCase(routePattern) {
  const pathPattern = new RegExp(`^${routePattern.replace(/\[\w+]/g, '[^/]+')}$`);
  return cases.some(({ pathname }) => pathPattern.test(pathname));
}

test('every route that can show format 1 data has a case', () => {
  const routesWithoutCase = ROUTE_FILES.map(getRoutePattern).filter((pattern) => !hasCase(pattern));

  expect(routesWithoutCase.sort()).toEqual(ROUTES_WITHOUT_FORMAT_1_DATA);
});

test.each(cases)(
  '$path shows the migrated data to $userId',
  async ({ userId, path, pathname, expectedTexts }) => {
    await renderApp({ user: { id: userId }, path });

    await waitFor(() => expect(expectedTexts.filter((text) => !isTextShown(text))).toEqual([]));
    await expectLoadedScreen(pathname);
  },
);
