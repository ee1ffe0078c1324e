import { useTranslation } from 'react-i18next';
import { useToast } from '../../../libs/providers/ToastProvider';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { loadData } from '../../../libs/redux/storage';

/** Returns a function that reads the stored data again, and shows a toast if a collection is still unreadable. */
export function useRetryLoad(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, hideToast } = useToast();

  return async () => {
    hideToast();
    const { unreadableKeys } = await dispatch(loadData());
    if (unreadableKeys.length > 0) {
      showToast({ message: t('storageNotice.stillUnreadable') });
    }
  };
}
