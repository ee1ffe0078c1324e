import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../../libs/components/IconBadge';
import { ListRow } from '../../../../libs/components/ListRow';
import { LITURGICAL_GRADIENTS } from '../../../../libs/styles/colors';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation('settings');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('deleteAll.title')}
        titleColor="danger"
        leading={
          <IconBadge
            icon="trash-can-outline"
            gradient={LITURGICAL_GRADIENTS.red}
          />
        }
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
