import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../../libs/components/ConfirmDialog';

interface UnsavedRuleGuardProps {
  isDirty: boolean;
  isSaved: boolean;
  /** Leaves the screen after a save. It is called once the guard is off, and never while Reset covers the screen. */
  onLeave: () => void;
}

/** Asks for confirmation before a screen with unsaved changes to the rule is removed. */
export function UnsavedRuleGuard({
  isDirty,
  isSaved,
  onLeave,
}: UnsavedRuleGuardProps): ReactNode {
  const { t } = useTranslation('rule');
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isFocused = useIsFocused();
  const leaveScreen = useEffectEvent(onLeave);
  const hasUnsavedChanges = isDirty && !isSaved;

  // On iOS, a dialog that opens while a refused back swipe is restoring the screen can freeze the app.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasUnsavedChanges });
  }, [navigation, hasUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  useEffect(() => {
    if (isSaved && isFocused) {
      leaveScreen();
    }
  }, [isSaved, isFocused]);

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
