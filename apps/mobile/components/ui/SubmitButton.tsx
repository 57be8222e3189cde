import type { ReactElement } from 'react';

import type { FormSubmission } from '@/hooks/useRecordForm';

import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submission: FormSubmission;
}

/** The button that submits a form, under the form's failure. */
export function SubmitButton({ submission, ...button }: SubmitButtonProps): ReactElement {
  return (
    <>
      {submission.errorMessage && <Notice tone="error" text={submission.errorMessage} />}
      <Button {...button} isBusy={submission.isSaving} onPress={submission.submit} />
    </>
  );
}
