import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectHasPendingDrafts, writePendingDrafts } from '../redux/journal';

const AUTOSAVE_INTERVAL_MS = 500;

/** Writes pending drafts at an interval, which also retries a failed write, and when the app leaves the foreground. */
export function DraftAutosave(): null {
  const dispatch = useAppDispatch();
  const hasPendingDrafts = useAppSelector(selectHasPendingDrafts);

  useEffect(() => {
    if (!hasPendingDrafts) {
      return;
    }
    function writeDrafts(): void {
      dispatch(writePendingDrafts());
    }
    const timer = setInterval(writeDrafts, AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', writeDrafts);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch, hasPendingDrafts]);

  return null;
}
