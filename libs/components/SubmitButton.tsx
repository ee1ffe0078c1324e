import { type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { usePendingTask } from './usePendingTask';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  onSubmit: () => Promise<unknown>;
}

/** A button that ignores presses while `onSubmit` is pending, so that a double tap writes once. */
export function SubmitButton({
  onSubmit,
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  const { isPending, runTask } = usePendingTask();
  return (
    <Button
      {...buttonProps}
      aria-busy={isPending}
      onPress={() => runTask(onSubmit)}
    />
  );
}
