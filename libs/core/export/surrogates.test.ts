import { escapeLoneSurrogates } from './surrogates';

it('escapes lone surrogates and keeps a pair', () => {
  expect(escapeLoneSurrogates('"\udc00\ud83d🙏"')).toBe('"\\udc00\\ud83d🙏"');
});
