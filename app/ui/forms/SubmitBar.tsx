import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../Button';
import {useAnnouncement} from '../useAnnouncement';
import {FieldMessage} from './FieldMessage';
import type {FormSubmission} from './useFormSubmit';

export interface SubmitBarProps {
  submission: FormSubmission;
  submitLabel: string;
  /** A tinted Button before the submit button. */
  secondaryAction?: ReactNode;
}

/** The content of a form's bottom bar: the last failure above the submit button. */
export function SubmitBar({
  submission,
  submitLabel,
  secondaryAction,
}: SubmitBarProps) {
  useAnnouncement(submission.isPending ? null : submission.errorMessage);
  return (
    <>
      {submission.errorMessage !== null && (
        <View style={styles.failure}>
          <FieldMessage message={submission.errorMessage} />
        </View>
      )}
      {secondaryAction}
      <Button
        fill
        label={submitLabel}
        isPending={submission.isPending}
        onPress={submission.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({failure: {width: '100%'}});
