import {getSubtotalFontSize, getSubtotalLayout} from './subtotalLayout';

it.each([
  {badge: '$100', subtotal: '$9,900.00', windowWidth: 320, expected: false},
  {badge: '₫500,000', subtotal: '₫49,500,000', windowWidth: 390, expected: false},
  {badge: '₫500,000', subtotal: '₫49,500,000', windowWidth: 320, expected: true},
])(
  'sets isSubtotalBelow to $expected for $subtotal at $windowWidth points',
  ({badge, subtotal, windowWidth, expected}) => {
    const layout = getSubtotalLayout(badge, subtotal, {windowWidth, fontScale: 1, columnCount: 2});

    expect(layout.isSubtotalBelow).toBe(expected);
  },
);

it.each([
  ['$60.00', 14],
  ['₫1,500,000', 12],
  ['₫49,999,500,000', 11],
])('sizes %s at %d in a width of 70 points', (subtotal, expected) => {
  expect(getSubtotalFontSize(subtotal, 70)).toBeCloseTo(expected, 1);
});
