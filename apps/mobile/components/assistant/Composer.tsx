import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { useInputStyles } from '@/components/ui/fields/useInputStyles';
import { SPACING } from '@/constants/theme';
import type { QuestionComposer } from '@/hooks/useQuestionComposer';

/** Low enough to fit between the header and the keyboard of a small phone. */
const MAX_INPUT_HEIGHT = 108;

export function Composer({ composer }: { composer: QuestionComposer }): ReactElement {
  const { draft, setDraft, pendingQuestion, lengthHint, lengthError, canSend, send } = composer;
  return (
    <TextField
      label="Your question"
      isLabelHidden
      isOnBackground
      placeholder="Ask a question"
      multiline
      readOnly={pendingQuestion !== null}
      value={draft}
      onChange={setDraft}
      hint={lengthHint}
      error={lengthError}
      style={[useInputStyles().text, { maxHeight: MAX_INPUT_HEIGHT }]}
      trailing={
        <Button
          shape="circle"
          icon="arrow-up"
          label="Send"
          isDisabled={!canSend}
          onPress={send}
          style={{ marginVertical: SPACING.xs }}
        />
      }
    />
  );
}
