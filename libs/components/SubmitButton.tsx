import { type ReactNode, useRef } from 'react';
import { Button, type ButtonProps } from './Button';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  onSubmit: () => Promise<unknown>;
}

/** A button that ignores presses while `onSubmit` is pending, so that a double tap writes once. */
export function SubmitButton({
  onSubmit,
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  const isPending = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await onSubmit();
    } finally {
      isPending.current = false;
    }
  }

  return <Button {...buttonProps} onPress={handlePress} />;
}
