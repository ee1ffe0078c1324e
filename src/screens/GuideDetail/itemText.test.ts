import { joinDigitGroups, listLeadIns } from './itemText';

describe('listLeadIns', () => {
  it('returns phrases that end in a period or a colon', () => {
    expect(
      listLeadIns(['Give thanks. Name two gifts.', 'Canada: no meat.']),
    ).toEqual(['Give thanks.', 'Canada:']);
  });

  it.each([
    ['is a single sentence', 'Ask pardon.'],
    ['opens with seven words', 'Go through the day hour by hour. Be brief.'],
    ['has only a decimal point', 'Push 2.4 inches deep'],
  ])('is empty when one text %s', (_description, text) => {
    expect(listLeadIns(['Give thanks. Name two gifts.', text])).toEqual([]);
  });
});

describe('joinDigitGroups', () => {
  it('replaces only the spaces between digits', () => {
    expect(joinDigitGroups('Call 0808 802 4040 today')).toBe(
      'Call 0808\u00A0802\u00A04040 today',
    );
  });
});
