import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserData } from '../../../../libs/common/models';
import { IconBadge } from '../../../../libs/components/IconBadge';
import { ListCard } from '../../../../libs/components/ListCard';
import { ListRow } from '../../../../libs/components/ListRow';
import { sortEntriesNewestFirst } from '../../../../libs/core/journal/entryOrder';
import { listActiveCommitments } from '../../../../libs/core/rule/commitments';
import { getRegionName } from '../../../../libs/localization/dayLabels';
import { formatDate } from '../../../../libs/localization/formatDate';

function joinDetails(details: Array<string | undefined>): string | undefined {
  return details.filter(Boolean).join(' · ') || undefined;
}

/** Summarizes `data`, so that the user can compare a backup with the phone. */
export function DataSummary({ data }: { data: UserData }): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'restore.summary' });
  const { t: translateCommon } = useTranslation();
  const activeCount = listActiveCommitments(data.commitments).length;
  const latestDate = sortEntriesNewestFirst(data.journal).at(0)?.date;

  function formatCount(
    name: 'drafts' | 'archived' | 'checkIns' | 'reviews',
    count: number,
  ): string | undefined {
    return count > 0 ? t(name, { count }) : undefined;
  }

  return (
    <ListCard>
      <ListRow
        title={t('entries', { count: data.journal.length })}
        subtitle={joinDetails([
          latestDate &&
            t('latestEntry', {
              date: formatDate(latestDate, 'shortMonthDayYear'),
            }),
          formatCount('drafts', data.drafts.length),
        ])}
        leading={<IconBadge icon="fountain-pen-tip" />}
      />
      <ListRow
        title={t('commitments', { count: activeCount })}
        subtitle={joinDetails([
          formatCount('archived', data.commitments.length - activeCount),
          formatCount('checkIns', data.checkins.length),
          formatCount('reviews', data.reviews.length),
        ])}
        leading={<IconBadge icon="format-list-checks" />}
      />
      {data.profile && (
        <ListRow
          title={translateCommon(`lifeStage.${data.profile.lifeStage}`)}
          subtitle={
            data.settings
              ? getRegionName(data.settings.calendarRegion)
              : undefined
          }
          leading={<IconBadge icon="account-outline" />}
        />
      )}
    </ListCard>
  );
}
