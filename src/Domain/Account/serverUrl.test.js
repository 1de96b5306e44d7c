import { parseServerUrl } from './serverUrl';

describe('parseServerUrl', () => {
  test.each([
    [' Field.Example.com ', 'https://field.example.com'],
    ['HTTPS://field.example.com/', 'https://field.example.com'],
    ['http://10.0.2.2:8000', 'http://10.0.2.2:8000'],
    ['example.com/Tussock/', 'https://example.com/Tussock'],
    ['jordan@example.com', null],
    ['not an address', null],
  ])('reads %j as %j', (text, expected) => {
    expect(parseServerUrl(text)).toBe(expected);
  });
});
