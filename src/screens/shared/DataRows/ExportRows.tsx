import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '../../../../libs/components/Icon';
import { IconBadge } from '../../../../libs/components/IconBadge';
import { ListRow } from '../../../../libs/components/ListRow';
import { usePendingTask } from '../../../../libs/components/usePendingTask';
import { useTheme } from '../../../../libs/providers/ThemeProvider';
import { useSave } from '../../../../libs/providers/useSave';
import {
  exportJournal,
  exportRuleHistory,
} from '../../../../libs/redux/exports';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { selectAreCollectionsLoaded } from '../../../../libs/redux/storage';
import type { AppThunk } from '../../../../libs/redux/store';
import { SLATE_GRADIENT } from '../../../../libs/styles/colors';

interface ExportRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  isEmpty: boolean;
  exportFile: () => AppThunk;
}

function ExportRow({
  title,
  subtitle,
  icon,
  isEmpty,
  exportFile,
}: ExportRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const save = useSave();
  const { isPending, runTask } = usePendingTask();
  const disabledGradient = {
    start: colors.inputBackground,
    end: colors.inputBackground,
    foreground: colors.controlBorder,
  };
  return (
    <ListRow
      title={title}
      subtitle={isEmpty ? t('export.empty') : subtitle}
      leading={
        <IconBadge
          icon={icon}
          gradient={isEmpty ? disabledGradient : SLATE_GRADIENT}
        />
      }
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.mutedText} />
        ) : undefined
      }
      aria-busy={isPending}
      disabled={isEmpty}
      onPress={() => runTask(() => save(exportFile()))}
    />
  );
}

/** Returns null for a collection that was not loaded, which must not be described as empty. */
function useRecordCount(key: 'journal' | 'commitments'): number | null {
  return useAppSelector(state =>
    selectAreCollectionsLoaded(state, [key]) ? state.data[key].length : null,
  );
}

export function JournalExportRow(): ReactNode {
  const { t } = useTranslation('settings');
  const entryCount = useRecordCount('journal');
  return (
    <ExportRow
      title={t('export.journal')}
      subtitle={
        entryCount === null
          ? t('export.plainText')
          : t('export.entries', { count: entryCount })
      }
      icon="export-variant"
      isEmpty={entryCount === 0}
      exportFile={exportJournal}
    />
  );
}

export function RuleHistoryExportRow(): ReactNode {
  const { t } = useTranslation('settings');
  const commitmentCount = useRecordCount('commitments');
  return (
    <ExportRow
      title={t('export.ruleHistory')}
      subtitle={t('export.plainText')}
      icon="history"
      isEmpty={commitmentCount === 0}
      exportFile={exportRuleHistory}
    />
  );
}
