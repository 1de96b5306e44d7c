import { listAttributes } from './attributes';

test.each([
  [0, '0'],
  [false, 'No'],
  ['≤5% <muck> & roots', '≤5% <muck> & roots'],
  ['<b>Cover</b> <5% or >50%', 'Cover <5% or >50%'],
  ['<p>45&#176; slope</p>', '45° slope'],
  [
    '<table><tr><td>APN</td> <td>12</td></tr><tr><td>Owner</td><td>A &amp; B</td></tr></table>',
    'APN: 12\nOwner: A & B',
  ],
])('shows the attribute %j as %j', (value, text) => {
  expect(listAttributes({ note: value, blank: null })).toEqual([
    { name: 'note', text },
  ]);
});
