import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeRejectedError } from '../common/changeRejectedError';
import { useAppDispatch } from '../redux/hooks';
import type { AppThunk } from '../redux/store';
import { useToast } from './ToastProvider';

/** Returns a function that dispatches a write. It resolves to false, after showing the cause in a toast, if the write fails. */
export function useSave(): (thunk: AppThunk) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, hideToast } = useToast();

  return useCallback(
    async thunk => {
      // An earlier "Try again" must not outlast the retry.
      hideToast();
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        showToast({
          message:
            error instanceof ChangeRejectedError
              ? t(`rejection.${error.reason}`)
              : t('saveFailed'),
        });
        return false;
      }
    },
    [dispatch, showToast, hideToast, t],
  );
}
