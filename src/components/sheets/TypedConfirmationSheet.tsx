import { useState, type ReactElement, type ReactNode } from 'react';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { Button } from '../common/Button';
import { Sheet } from './Sheet';
import { TextField } from '../forms/TextField';

const CONFIRMATION_WORD = 'DELETE';

interface TypedConfirmationSheetProps {
  title: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
  /** What will happen. */
  children: ReactNode;
}

export function TypedConfirmationSheet({
  title,
  confirmLabel,
  onConfirm,
  children,
}: TypedConfirmationSheetProps): ReactElement {
  const [text, setText] = useState('');
  const { isRunning, runTask } = useExclusiveTask();
  // Keyboards add a trailing space, and some ignore autoCapitalize.
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Sheet
      title={title}
      footer={
        <Button
          label={confirmLabel}
          variant="danger"
          isDisabled={!isConfirmed}
          isBusy={isRunning}
          onPress={() => runTask(onConfirm)}
        />
      }
    >
      {children}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setText}
      />
    </Sheet>
  );
}
