import { i18n } from './i18n';

function listStrings(value) {
  return typeof value === 'string'
    ? [value]
    : Object.values(value).flatMap(listStrings);
}

it.each([/streak/i, /score/i, /percent|%/i, /in a row/i, /\bmissed\b/i, /!/])(
  'has no string that matches %s',
  pattern => {
    expect(
      listStrings(i18n.getDataByLanguage('en')).filter(text =>
        pattern.test(text),
      ),
    ).toEqual([]);
  },
);

it.each(['<b>&</b>', '$t(appName)', "$& $1 $'", '{{other}}'])(
  'interpolates %s as text',
  text => {
    expect(i18n.t('today:guideLink', { title: text })).toBe(`Guide: ${text}`);
  },
);
