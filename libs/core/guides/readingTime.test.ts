import { getReadingMinutes, listSectionTexts } from './readingTime';

function createSection(wordCount) {
  return {
    heading: 'Heading',
    body: Array(wordCount - 1)
      .fill('word')
      .join(' '),
  };
}

describe('getReadingMinutes', () => {
  it.each([
    [2, 1],
    [200, 1],
    [201, 2],
  ])('rounds %i words up to %i min', (wordCount, expectedMinutes) => {
    expect(getReadingMinutes({ sections: [createSection(wordCount)] })).toBe(
      expectedMinutes,
    );
  });

  it('sums the words of all sections before rounding', () => {
    expect(
      getReadingMinutes({ sections: [createSection(250), createSection(250)] }),
    ).toBe(3);
  });
});

describe('listSectionTexts', () => {
  it('lists every content field except the prayer attribution', () => {
    const section = {
      heading: 'Heading',
      body: 'Body',
      steps: ['Step'],
      items: ['Item'],
      prayers: [{ title: 'Title', text: 'Text', attribution: 'Attribution' }],
    };
    expect(listSectionTexts(section)).toEqual([
      'Heading',
      'Body',
      'Step',
      'Item',
      'Title',
      'Text',
    ]);
  });
});
