import type { Guide, StageRestriction } from '../../common/guides';
import type { LifeStage } from '../../common/models';
import { GUIDES } from '../../content/guides';

export function hasChildren(lifeStage: LifeStage): boolean {
  return lifeStage === 'father';
}

function filterByLifeStage<Content extends StageRestriction>(
  contents: readonly Content[],
  lifeStage: LifeStage,
): Content[] {
  return contents.filter(
    ({ stages, requiresChildren }) =>
      (!stages || stages.includes(lifeStage)) &&
      (!requiresChildren || hasChildren(lifeStage)),
  );
}

/** Lists the guides for `lifeStage` in display order, without their hidden sections and sources. */
export function listGuides(lifeStage: LifeStage): Guide[] {
  return filterByLifeStage(GUIDES, lifeStage).map(guide => ({
    ...guide,
    sections: filterByLifeStage(guide.sections, lifeStage),
    sources: filterByLifeStage(guide.sources, lifeStage),
  }));
}

/** Returns undefined when `guideId` is unknown or hidden for `lifeStage`. */
export function findGuide(
  guideId: string,
  lifeStage: LifeStage,
): Guide | undefined {
  return listGuides(lifeStage).find(guide => guide.id === guideId);
}
