import { LIFE_STAGES } from '../../common/models';
import { listSectionTexts } from './readingTime';
import { findGuide, listGuides } from './visibleGuides';

const MARRIAGE_PATTERN =
  /\b(wife|husband|spouses?|married|(your|my|our|a) marriage)\b/i;
const CHILD_PATTERN =
  /\b(child|children(?! of Eve)|baby|babies|infants?|kids?|a father)\b/i;
const OWN_CHILD_PATTERN = /\b(your|my) (child|children|baby|infant|kids?)\b/i;

function listGuideIds(lifeStage) {
  return listGuides(lifeStage).map(guide => guide.id);
}

function listHeadings(guideId, lifeStage) {
  return findGuide(guideId, lifeStage).sections.map(section => section.heading);
}

function listMatchingTexts(guides, pattern) {
  return guides
    .flatMap(guide => [
      guide.title,
      guide.summary,
      ...guide.sections.flatMap(listSectionTexts),
      ...guide.sources.flatMap(source => [source.title, source.reference]),
    ])
    .filter(text => pattern.test(text));
}

describe('guide visibility', () => {
  it('lists all twelve guides in display order for a father', () => {
    expect(
      listGuides('father').map(guide => [guide.category, guide.id]),
    ).toEqual([
      ['prayer', 'morning-offering'],
      ['prayer', 'examen'],
      ['prayer', 'confession'],
      ['prayer', 'sunday-mass'],
      ['prayer', 'rosary'],
      ['prayer', 'fasting-and-fridays'],
      ['prayer', 'praying-with-your-wife'],
      ['prayer', 'teaching-children-to-pray'],
      ['household', 'after-losing-your-temper'],
      ['household', 'household-budget'],
      ['household', 'smoke-alarms'],
      ['household', 'first-three-minutes'],
    ]);
  });

  describe.each([
    ['youngMan', ['praying-with-your-wife', 'teaching-children-to-pray']],
    ['husband', ['teaching-children-to-pray']],
  ])('for %s', (lifeStage, expectedHiddenIds) => {
    const allIds = listGuideIds('father');

    it('omits hidden guides from the list', () => {
      const visibleIds = listGuideIds(lifeStage);
      expect(allIds.filter(id => !visibleIds.includes(id))).toEqual(
        expectedHiddenIds,
      );
    });

    it('returns undefined for the id of a hidden guide', () => {
      expect(
        allIds.filter(id => findGuide(id, lifeStage) === undefined),
      ).toEqual(expectedHiddenIds);
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(findGuide('unknown', 'father')).toBeUndefined();
  });

  it.each([
    ['youngMan', ['For a young man']],
    ['husband', ['If you are married']],
    ['father', ['If you are married', 'For a father']],
  ])(
    'selects the Confession questions for %s',
    (lifeStage, expectedHeadings) => {
      const restrictedSections = findGuide(
        'confession',
        lifeStage,
      ).sections.filter(section => section.stages || section.requiresChildren);
      expect(restrictedSections.map(section => section.heading)).toEqual(
        expectedHeadings,
      );
    },
  );
});

describe.each(LIFE_STAGES)('guides for %s', lifeStage => {
  const guides = listGuides(lifeStage);

  function listFailingIds(predicate) {
    return guides.filter(guide => !predicate(guide)).map(guide => guide.id);
  }

  it('contain no section or source restricted to another life stage', () => {
    const hiddenContents = guides
      .flatMap(guide => [...guide.sections, ...guide.sources])
      .filter(
        ({ stages = LIFE_STAGES, requiresChildren }) =>
          !stages.includes(lifeStage) ||
          (requiresChildren && lifeStage !== 'father'),
      );
    expect(hiddenContents).toEqual([]);
  });

  it('each have sources', () => {
    expect(listFailingIds(guide => guide.sources.length > 0)).toEqual([]);
  });

  it('each have a section specific to the life stage', () => {
    expect(
      listFailingIds(guide =>
        guide.sections.some(
          section => section.stages || section.requiresChildren,
        ),
      ),
    ).toEqual([]);
  });

  it('each start their shared sections with steps and no introduction', () => {
    expect(
      listFailingIds(guide => {
        const { steps, body } = guide.sections.find(section => !section.stages);
        return steps && !body;
      }),
    ).toEqual([]);
  });

  it('include first aid for a child and an infant', () => {
    expect(listHeadings('first-three-minutes', lifeStage)).toEqual(
      expect.arrayContaining([
        'CPR for a child or infant',
        'Choking: adult or child',
        'Choking: infant under one',
      ]),
    );
  });

  it.each(['smoke-alarms', 'first-three-minutes'])(
    'refer to certified training in %s',
    guideId => {
      expect(
        listMatchingTexts(
          [findGuide(guideId, lifeStage)],
          /certified first aid and CPR course/,
        ),
      ).toHaveLength(1);
    },
  );

  it('include when to get help in the temper guide', () => {
    expect(listHeadings('after-losing-your-temper', lifeStage)).toContain(
      'When to get help',
    );
  });
});

describe('life stage wording', () => {
  it('has no marriage wording for youngMan', () => {
    expect(listMatchingTexts(listGuides('youngMan'), MARRIAGE_PATTERN)).toEqual(
      [],
    );
  });

  describe.each(['youngMan', 'husband'])('for %s', lifeStage => {
    it('mentions children only in the emergency guide', () => {
      const matchingGuides = listGuides(lifeStage).filter(
        guide => listMatchingTexts([guide], CHILD_PATTERN).length > 0,
      );
      expect(matchingGuides.map(guide => guide.id)).toEqual([
        'first-three-minutes',
      ]);
    });

    it('never addresses the reader as a parent', () => {
      expect(
        listMatchingTexts(listGuides(lifeStage), OWN_CHILD_PATTERN),
      ).toEqual([]);
    });
  });

  it('starts the marriage guide with a condition for father', () => {
    expect(listHeadings('praying-with-your-wife', 'father')[0]).toBe(
      'If you are married',
    );
  });

  it('makes every marriage section of the other guides conditional for father', () => {
    const unconditionalTexts = listGuides('father')
      .filter(guide => guide.id !== 'praying-with-your-wife')
      .flatMap(guide => guide.sections)
      .map(section => listSectionTexts(section).join(' '))
      .filter(
        text =>
          MARRIAGE_PATTERN.test(text) && !text.includes('If you are married'),
      );
    expect(unconditionalTexts).toEqual([]);
  });
});
