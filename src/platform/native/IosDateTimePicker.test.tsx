import {fireEvent, render, screen} from '@testing-library/react-native';

import {IosDateTimePicker} from './IosDateTimePicker';

const PROPS = {
  mode: 'datetime',
  value: new Date('2026-04-29T07:30Z'),
  accessibilityLabel: 'Fecha y hora',
  accentColor: '#B3B1FF',
  colorScheme: 'dark',
  languageTag: 'es-MX',
};

it('reports the selected date', () => {
  const onChange = jest.fn();
  render(<IosDateTimePicker {...PROPS} onChange={onChange} />);

  fireEvent(screen.getByLabelText('Fecha y hora'), 'change', {
    nativeEvent: {timestamp: Date.parse('2026-04-12T18:00Z')},
  });

  expect(onChange).toHaveBeenCalledWith(new Date('2026-04-12T18:00Z'));
});

it("follows the app's language and theme", () => {
  render(<IosDateTimePicker {...PROPS} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Fecha y hora').props).toMatchObject({
    locale: 'es-MX',
    themeVariant: 'dark',
  });
});
