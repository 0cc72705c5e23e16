import {parseCodeInput} from './codeInput';

test.each(['123456', '123 456', ' 123-456\n', '１２３４５６', 'Code: 123456.'])(
  'parses %j as 123456',
  text => {
    expect(parseCodeInput(text, '')).toBe('123456');
  },
);

test.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123', '12', '12'],
  ['ignores a seventh digit', '123456', '1234567', '123456'],
  ['replaces a partial code with a pasted one', '98', '98123 456', '123456'],
  [
    'replaces a complete code with a pasted one',
    '999999',
    '999999123456',
    '123456',
  ],
  [
    'accepts an autofilled code that starts with the typed digits',
    '12',
    '123456',
    '123456',
  ],
])('%s', (_title, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
