import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 60;
/** Leaves time to reach the action with a screen reader. */
const BASE_DURATION_WITH_ACTION_MS = 12_000;

/** The way forward from a refusal. */
export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  action?: ToastAction;
}

interface ToastControls {
  showToast(toast: Toast): void;
  hideToast(): void;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

const ToastControlsContext = createContext<ToastControls | null>(null);
const ToastStateContext = createContext<{ toast?: Toast; topHostId?: string }>(
  {},
);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      (toast.action ? BASE_DURATION_WITH_ACTION_MS : BASE_DURATION_MS) +
      toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(undefined),
      registerHost: hostId => {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({ toast, topHostId: hostIds.at(-1) }),
    [toast, hostIds],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastProvider');
}

/**
 * Registers the caller as a host, and returns the toast while it is the most recently mounted one.
 * Each screen and dialog has a host, because an iOS modal covers a toast at the root.
 */
export function useHostedToast(): Toast | undefined {
  const hostId = useId();
  const { registerHost } = useToast();
  const { toast, topHostId } = useContext(ToastStateContext);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  return hostId === topHostId ? toast : undefined;
}
