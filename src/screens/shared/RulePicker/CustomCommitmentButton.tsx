import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CommitmentInput } from '../../../../libs/common/models';
import { BottomDialog } from '../../../../libs/components/BottomDialog';
import { Button } from '../../../../libs/components/Button';
import { CommitmentFields } from '../../../../libs/components/CommitmentFields';
import { SubmitButton } from '../../../../libs/components/SubmitButton';
import { normalizeCommitmentText } from '../../../../libs/core/rule/commitmentText';

interface CustomCommitmentButtonProps {
  rule: CommitmentInput[];
  isRuleFull: boolean;
  onAdd: (input: CommitmentInput) => void;
  onLimitReached: () => void;
}

interface FormValues {
  commitment: CommitmentInput;
}

/** "Write your own" and its dialog. The form outlives the dialog, so closing it keeps the typed text. */
export function CustomCommitmentButton({
  rule,
  isRuleFull,
  onAdd,
  onLimitReached,
}: CustomCommitmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { control, handleSubmit, reset, setFocus } = useForm<FormValues>({
    defaultValues: { commitment: { text: '', frequency: 'daily' } },
  });

  function handleAdd({ commitment }: FormValues): void {
    onAdd({ ...commitment, text: normalizeCommitmentText(commitment.text) });
    setIsDialogOpen(false);
    reset();
  }

  const form = (
    <>
      <CommitmentFields
        control={control}
        name="commitment"
        label={t('commitmentForm.textLabel')}
        listOtherCommitments={() => rule}
      />
      <SubmitButton
        label={t('ruleBuilder.add')}
        onSubmit={handleSubmit(handleAdd)}
      />
    </>
  );
  return (
    <>
      <Button
        label={t('ruleBuilder.writeYourOwn')}
        icon="plus"
        variant="tinted"
        onPress={isRuleFull ? onLimitReached : () => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <BottomDialog
          title={t('ruleBuilder.writeYourOwn')}
          footer={form}
          onShow={() => setFocus('commitment')}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
