import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../../libs/components/ConfirmDialog';

/** Asks for confirmation before a screen with unsaved changes to the rule is removed. */
export function UnsavedRuleGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const { t } = useTranslation('rule');
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  if (!pendingAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      onConfirm={async () => {
        setPendingAction(undefined);
        navigation.dispatch(pendingAction);
      }}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
