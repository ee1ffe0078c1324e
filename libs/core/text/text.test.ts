import { getTextLength, replaceLineBreaks } from './text';

it('counts an emoji as one character', () => {
  expect(getTextLength('ab🙏')).toBe(3);
});

it('does not count surrounding whitespace', () => {
  expect(getTextLength(' \nab ')).toBe(2);
});

it.each(['\n', '\r\n', '\n\n', '\u2028'])(
  'replaces %j with one space',
  lineBreak => {
    expect(replaceLineBreaks(`a${lineBreak}b`)).toBe('a b');
  },
);
