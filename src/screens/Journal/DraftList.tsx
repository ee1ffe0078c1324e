import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { Draft } from '../../../libs/common/models';
import { ListCard } from '../../../libs/components/ListCard';
import { Section } from '../../../libs/components/Section';
import { formatDate } from '../../../libs/localization/formatDate';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  selectDrafts,
  selectHasDraftWriteFailed,
  selectEntry,
} from '../../../libs/redux/journal';
import { EntryRow } from './EntryRow';

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation('journal');
  const entry = useAppSelector(state => selectEntry(state, draft.id));
  const hasWriteFailed = useAppSelector(state =>
    selectHasDraftWriteFailed(state, draft.id),
  );
  const caption = t('draft.caption', {
    status: t(entry ? 'draft.edit' : 'draft.new'),
    date: formatDate(draft.date, 'shortMonthDayYear'),
  });
  return (
    <EntryRow
      entry={draft}
      caption={hasWriteFailed ? t('draft.writeFailed') : caption}
    />
  );
}

/** `excludedIds` are the drafts that already show in a field of the screen. */
export function DraftList({
  excludedIds,
}: {
  excludedIds: string[];
}): ReactNode {
  const { t } = useTranslation('journal');
  const drafts = useAppSelector(
    state => selectDrafts(state).filter(({ id }) => !excludedIds.includes(id)),
    shallowEqual,
  );
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section title={t('draft.listTitle')}>
      <ListCard>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </ListCard>
    </Section>
  );
}
