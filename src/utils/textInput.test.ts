import {countCodePoints, parseWholeNumber} from './textInput';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('å🙂')).toBe(2);
});

test.each(['45', ' 45 ', '045', '45.0', '45,0', '４５', '\u00a045'])(
  'parseWholeNumber reads %j as 45',
  text => {
    expect(parseWholeNumber(text, 1, 720)).toBe(45);
  },
);

test.each([1, 720])('parseWholeNumber accepts the boundary %d', boundary => {
  expect(parseWholeNumber(String(boundary), 1, 720)).toBe(boundary);
});

test.each(['', ' ', '0', '721', '-5', '4.5', '1,000', '1e2', '1:30', '4 5'])(
  'parseWholeNumber rejects %j',
  text => {
    expect(parseWholeNumber(text, 1, 720)).toBeNull();
  },
);

test('parseWholeNumber does not read empty text as 0', () => {
  expect(parseWholeNumber('', 0, 10)).toBeNull();
});
