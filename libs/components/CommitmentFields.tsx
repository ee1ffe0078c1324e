import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_COMMITMENT_TEXT_LENGTH } from '../common/limits';
import type { CommitmentInput } from '../common/models';
import {
  getCommitmentTextLength,
  validateCommitmentText,
} from '../core/rule/commitmentText';
import { FrequencyControl } from './FrequencyControl';
import { TextField } from './TextField';

interface CommitmentFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, CommitmentInput>;
  label: string;
  /** Returns the rest of the rule, whose texts the field must not repeat. */
  listOtherCommitments: (values: Values) => CommitmentInput[];
  autoFocus?: boolean;
}

/** The text and frequency of one commitment, as one validated field of a form. */
export function CommitmentFields<Values extends FieldValues>({
  control,
  name,
  label,
  listOtherCommitments,
  autoFocus,
}: CommitmentFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();

  function validateInput(
    { text }: CommitmentInput,
    values: Values,
  ): string | undefined {
    const reason = validateCommitmentText(text, listOtherCommitments(values));
    return reason && t(`rejection.${reason}`);
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateInput },
  });
  const input: CommitmentInput = field.value;
  return (
    <>
      <TextField
        ref={field.ref}
        label={label}
        placeholder={t('commitmentForm.placeholder')}
        value={input.text}
        error={fieldState.error?.message}
        counter={{
          length: getCommitmentTextLength(input.text),
          limit: MAX_COMMITMENT_TEXT_LENGTH,
        }}
        autoFocus={autoFocus}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onChangeText={text => field.onChange({ ...input, text })}
      />
      <FrequencyControl
        frequency={input.frequency}
        onChange={frequency => field.onChange({ ...input, frequency })}
      />
    </>
  );
}
