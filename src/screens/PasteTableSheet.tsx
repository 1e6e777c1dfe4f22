import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { TextField } from '../components/forms/TextField';
import { Sheet } from '../components/sheets/Sheet';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useFormatter } from '../hooks/useFormatter';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { ScreenProps } from '../navigation/routeParams';
import { getParsedTable } from '../store/memoizedFunctions';

const SHORT_EXAMPLE = 'Place, km, Height (m)\nCar park, 0, 110';
const EXAMPLE = `${SHORT_EXAMPLE}\nSummit, 6.2, 874`;

export function PasteTableSheet({
  route: { params },
}: ScreenProps<'PasteTable'>): ReactElement {
  const { separators } = useFormatter();
  const { isShort } = useScreenLayout();
  const [text, setText] = useState(params.text ?? '');
  const [error, setError] = useState<string>();
  const submission = useSubmission(text.trim() !== '');

  function checkTable(): void {
    const result = getParsedTable(text, separators);
    setError(result.error);
    if (
      submission.acceptResult(
        result.error === undefined ? result : { error: { text: result.error } },
      )
    ) {
      submission.guard.leaveSheet(
        StackActions.replace('CheckTable', { routeId: params.routeId, text }),
      );
    }
  }

  return (
    <Sheet
      title="Paste a table"
      submission={submission}
      footer={<Button label="Continue" onPress={checkTable} />}
    >
      <AppText variant="secondary">
        Copy the rows from a website, spreadsheet or message, with their header
        if there is one. You check the result before anything is added.
      </AppText>
      <TextField
        label="Table"
        placeholder={isShort ? SHORT_EXAMPLE : EXAMPLE}
        multiline
        numberOfLines={7}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={text}
        error={error}
        onChangeText={newText => {
          setText(newText);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
