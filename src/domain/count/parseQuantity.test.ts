import {parseQuantity} from './parseQuantity';

it.each([
  {text: '', quantity: 0},
  {text: '007', quantity: 7},
  {text: ' 12 ', quantity: 12},
  {text: '٥٥', quantity: 55},
  {text: '۱۲', quantity: 12},
  {text: '१०', quantity: 10},
  {text: '2,500', quantity: 2500},
  {text: '99999', quantity: 99_999},
])('reads "$text" as $quantity', ({text, quantity}) => {
  expect(parseQuantity(text, 99_999)).toEqual({isValid: true, quantity});
});

it.each([
  {text: '1.5', code: 'quantityNotWhole'},
  {text: '1,', code: 'quantityNotWhole'},
  {text: '-3', code: 'quantityNotWhole'},
  {text: '1e3', code: 'quantityNotWhole'},
  {text: '100000', code: 'quantityTooLarge'},
])('rejects "$text" with $code', ({text, code}) => {
  expect(parseQuantity(text, 99_999)).toEqual({isValid: false, error: {code}});
});
