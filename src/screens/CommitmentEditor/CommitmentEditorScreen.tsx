import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CommitmentInput } from '../../../libs/common/models';
import type { RootScreenProps } from '../../../libs/common/routes';
import { Card } from '../../../libs/components/Card';
import { CommitmentFields } from '../../../libs/components/CommitmentFields';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { useToast } from '../../../libs/providers/ToastProvider';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  saveCommitmentEdit,
  saveNewCommitment,
  selectActiveCommitments,
  selectCommitment,
} from '../../../libs/redux/rule';
import { StorageNotices } from '../shared/StorageNotices';
import { UnsavedRuleGuard } from '../shared/UnsavedRuleGuard';
import { EditExplanation } from './EditExplanation';
import { SuggestionList } from './SuggestionList';

interface FormValues {
  input: CommitmentInput;
}

/** Edits the commitment of the route, or adds one when the route names none. */
export function CommitmentEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CommitmentEditor'>): ReactNode {
  const { t } = useTranslation(['rule', 'common']);
  const save = useSave();
  const { showToast } = useToast();
  const commitment = useAppSelector(state =>
    selectCommitment(state, route.params.commitmentId),
  );
  const otherCommitments = useAppSelector(selectActiveCommitments).filter(
    other => other !== commitment,
  );
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm<FormValues>({
    defaultValues: {
      input: {
        text: commitment?.text ?? '',
        frequency: commitment?.frequency ?? 'daily',
      },
    },
  });
  const currentInput = useWatch({ control, name: 'input' });
  const editMode =
    currentInput.frequency === commitment?.frequency ? 'edit' : 'replace';
  const mode = commitment ? editMode : 'add';

  function handleLeave(): void {
    if (commitment?.replacedById) {
      navigation.popTo('CommitmentHistory', {
        commitmentId: commitment.replacedById,
      });
    } else {
      navigation.goBack();
    }
  }

  async function handleSave({ input }: FormValues): Promise<void> {
    const thunk = commitment
      ? saveCommitmentEdit(commitment.id, input)
      : saveNewCommitment(input);
    if (await save(thunk)) {
      showToast({ message: t(`editor.saved.${mode}`) });
      setIsSaved(true);
    }
  }

  return (
    <Screen
      header={
        <Header
          title={t(commitment ? 'editor.editTitle' : 'editor.addTitle')}
        />
      }
      footer={
        <SubmitButton
          label={t(`editor.submit.${mode}`)}
          onSubmit={handleSubmit(handleSave)}
        />
      }
    >
      <ScrollContent>
        <StorageNotices />
        <Card>
          <CommitmentFields
            control={control}
            name="input"
            label={t(
              commitment
                ? 'common:commitmentForm.textLabel'
                : 'editor.customTextLabel',
            )}
            listOtherCommitments={() => otherCommitments}
          />
        </Card>
        {commitment ? (
          <EditExplanation
            savedFrequency={commitment.frequency}
            isFrequencyChanged={mode === 'replace'}
          />
        ) : (
          <SuggestionList
            rule={otherCommitments}
            input={currentInput}
            onSelect={input =>
              setValue('input', input, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        )}
      </ScrollContent>
      <UnsavedRuleGuard
        isDirty={formState.isDirty}
        isSaved={isSaved}
        onLeave={handleLeave}
      />
    </Screen>
  );
}
