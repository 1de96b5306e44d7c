import { validateMember, validatePasswordChange } from './validateAccount';

describe('validateMember', () => {
  const otherMembers = [
    { displayName: 'Sam Okafor', email: 'sam@example.com' },
  ];

  test.each([
    [{ email: ' Noa.O’Neil@Example.com ' }, {}],
    [{ displayName: '  ' }, { displayName: 'Name is required' }],
    [{ email: 'noa' }, { email: 'Enter an address such as name@company.com' }],
    [
      { email: 'Noa <noa@example.com>' },
      { email: 'Enter an address such as name@company.com' },
    ],
    [
      { email: ' SAM@example.com' },
      { email: 'Sam Okafor already has this address' },
    ],
  ])('returns the errors of %j', (changes, expected) => {
    const member = { displayName: 'Noa', email: 'noa@example.com', ...changes };

    expect(validateMember(member, otherMembers)).toEqual(expected);
  });
});

describe('validatePasswordChange', () => {
  test.each([
    ['old password', 'sedges have edges ', 'sedges have edges', {}],
    [
      '',
      'sedges have edges',
      'sedges have edges',
      { currentPassword: 'Enter the password that you signed in with' },
    ],
    [
      'old password',
      '  sedges    ',
      'sedges',
      { newPassword: 'Use at least 10 characters' },
    ],
    [
      'old password',
      'old password',
      'old password',
      { newPassword: 'Choose a different password from your current one' },
    ],
    [
      'old password',
      'sedges have edges',
      'rushes are round',
      { confirmation: 'The two passwords do not match' },
    ],
  ])(
    'returns the errors of %j, %j, %j',
    (currentPassword, newPassword, confirmation, expected) => {
      expect(
        validatePasswordChange({ currentPassword, newPassword, confirmation }),
      ).toEqual(expected);
    },
  );
});
