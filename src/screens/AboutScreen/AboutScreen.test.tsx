import {screen} from '@testing-library/react-native';

import licenses from '@assets/licenses.generated.json';
import {createTestPlatform} from '@test/createTestPlatform';
import {pressButton, pressControl, renderApp} from '@test/renderApp';

import {dependencies} from '../../../package.json';

async function renderAbout() {
  await renderApp(createTestPlatform());
  await pressControl('tab', 'Settings');
  await pressButton('About');
}

it('shows the version of the build', async () => {
  await renderAbout();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it('shows the privacy statement', async () => {
  await renderAbout();

  expect(screen.getByText('No data collected')).toBeOnTheScreen();
});

it('shows the license text of a listed package', async () => {
  await renderAbout();
  await pressButton('Open-source licenses');

  await pressButton('axios, MIT');

  expect(screen.getByText(/Copyright .* Matt Zabriskie/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

it('has a license for every production dependency, the fonts and the currency names', () => {
  const expectedNames = [
    ...Object.keys(dependencies),
    'Inter',
    'Material Design Icons',
    'Unicode CLDR',
  ];

  expect(licenses.packages.map(({name}) => name)).toEqual(expect.arrayContaining(expectedNames));
});
