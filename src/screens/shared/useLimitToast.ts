import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { CountRejectionReason } from '../../../libs/core/rule/ruleValidation';
import {
  type ToastAction,
  useToast,
} from '../../../libs/providers/ToastProvider';

/**
 * Returns a function that states the limit of 3 to 5 commitments in a toast with an action.
 * The action belongs to the calling screen, so the toast is hidden when that screen loses focus.
 */
export function useLimitToast(): (
  reason: CountRejectionReason,
  action: ToastAction,
) => void {
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();
  const hasShownToast = useRef(false);

  useFocusEffect(
    useCallback(
      () => () => {
        if (hasShownToast.current) {
          hasShownToast.current = false;
          hideToast();
        }
      },
      [hideToast],
    ),
  );

  return (reason, action) => {
    hasShownToast.current = true;
    showToast({
      message: t(`rejection.${reason}`),
      action,
    });
  };
}
