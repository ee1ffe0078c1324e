import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomDialog } from '../../../libs/components/BottomDialog';
import { Button } from '../../../libs/components/Button';
import { ListRow } from '../../../libs/components/ListRow';
import { RowList } from '../../../libs/components/RowList';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { MIN_TARGET_SIZE } from '../../../libs/styles/layout';

interface ContentsButtonProps {
  headings: string[];
  onSelect: (heading: string) => void;
}

/** Opens the table of contents in a dialog. */
export function ContentsButton({
  headings,
  onSelect,
}: ContentsButtonProps): ReactNode {
  const { t } = useTranslation('guides');
  const styles = useStyles();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleSelect(heading: string): void {
    setIsDialogOpen(false);
    onSelect(heading);
  }

  return (
    <>
      <Button
        icon="format-list-bulleted"
        label={t('contents')}
        variant="neutral"
        size="small"
        isScaleLimited
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && (
        <BottomDialog
          title={t('contents')}
          onClose={() => setIsDialogOpen(false)}
        >
          <RowList>
            {headings.map(heading => (
              <ListRow
                key={heading}
                title={heading}
                onPress={() => handleSelect(heading)}
                style={styles.row}
              />
            ))}
          </RowList>
        </BottomDialog>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { backgroundColor: colors.card },
  row: { minHeight: MIN_TARGET_SIZE },
}));
