import type { ReactElement, ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/useRecordForm';

import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps {
  title: string;

  submitLabel: string;
  submission: FormSubmission;
  children: ReactNode;
}

export function FormScreen({ title, submitLabel, submission, children }: FormScreenProps): ReactElement {
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} isClosable />}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
    >
      {children}
    </ScrollScreen>
  );
}
