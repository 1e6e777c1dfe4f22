import type { NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { Button } from '../common/Button';
import { TextField } from '../forms/TextField';
import { Sheet } from './Sheet';

const CONFIRMATION_WORD = 'DELETE';

interface TypedConfirmationSheetProps {
  title: string;
  confirmLabel: string;
  /** Resolves with whether to close the sheet. */
  onConfirm(): Promise<boolean>;
  getCloseAction?(): NavigationAction;
  /** What will happen. */
  children: ReactNode;
}

export function TypedConfirmationSheet({
  title,
  confirmLabel,
  onConfirm,
  getCloseAction,
  children,
}: TypedConfirmationSheetProps): ReactElement {
  const [text, setText] = useState('');
  const { isStacked } = useScreenLayout();
  const { isRunning, saveAndClose } = useSubmission();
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
          onPress={() => saveAndClose(onConfirm, getCloseAction)}
        />
      }
    >
      {!isStacked && children}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setText}
      />
      {/* Enlarged text would push the field out of sight. */}
      {isStacked && children}
    </Sheet>
  );
}
