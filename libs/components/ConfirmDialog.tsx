import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomDialog } from './BottomDialog';
import { Button } from './Button';
import { SubmitButton } from './SubmitButton';

type ConfirmDialogProps = PropsWithChildren<{
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}>;

/** Asks before a change. `children` go between the message and the buttons. */
export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      {children}
      <SubmitButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        disabled={isConfirmDisabled}
        onSubmit={onConfirm}
      />
      <Button
        label={t('cancel')}
        variant="neutral"
        onPress={dialogProps.onClose}
      />
    </>
  );
  return <BottomDialog {...dialogProps} footer={footer} />;
}
