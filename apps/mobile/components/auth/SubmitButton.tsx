import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { FormSubmission } from '@/hooks/useRecordForm';

/** The button that ends a form inside a card, under the form's failure. */
export function SubmitButton({
  label,
  submission,
}: {
  label: string;
  submission: FormSubmission;
}): ReactElement {
  return (
    <>
      {submission.errorMessage && <Notice tone="error" text={submission.errorMessage} />}
      <Button label={label} isBusy={submission.isSaving} onPress={submission.submit} />
    </>
  );
}
