import type { ReactElement, ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/useRecordForm';

import { Button } from './Button';
import { Notice } from './Notice';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  submission: FormSubmission;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  submitLabel,
  submission,
  children,
}: FormScreenProps): ReactElement {
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} subtitle={subtitle} isClosable />}
      footer={
        <>
          {submission.errorMessage && <Notice tone="error" text={submission.errorMessage} />}
          <Button label={submitLabel} isBusy={submission.isSaving} onPress={submission.submit} />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
