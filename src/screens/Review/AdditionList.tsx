import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../libs/components/Button';
import { Card } from '../../../libs/components/Card';
import { CommitmentFields } from '../../../libs/components/CommitmentFields';
import { listAdditionConflicts, type ReviewValues } from './reviewValues';

/** The commitments that the review adds, and the button that appends one. */
export function AdditionList({
  control,
}: {
  control: Control<ReviewValues>;
}): ReactNode {
  const { t } = useTranslation(['review', 'rule']);
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'additions',
  });
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <CommitmentFields
            control={control}
            name={`additions.${index}.input`}
            label={t('additionLabel')}
            listOtherCommitments={values =>
              listAdditionConflicts(values, index)
            }
            autoFocus
          />
          <Button
            label={t('removeAddition')}
            icon="close"
            variant="plain"
            size="small"
            onPress={() => remove(index)}
            style={styles.removeButton}
          />
        </Card>
      ))}
      <Button
        label={t('rule:addCommitment')}
        icon="plus"
        variant="tinted"
        onPress={() =>
          append(
            { input: { text: '', frequency: 'daily' } },
            { shouldFocus: false },
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'center', marginVertical: -8 },
});
