import type { ReactElement } from 'react';
import type { TableQuestion } from '../../domain/table/tableQuestions';
import { useAnnouncement } from '../../hooks/announcements';
import { LAYOUT } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { SegmentedControl } from '../forms/SegmentedControl';

interface QuestionCardProps {
  question: TableQuestion;
  answer: boolean | undefined;
  onAnswer(answer: boolean): void;
}

export function QuestionCard({
  question: { text, noLabel, yesLabel },
  answer,
  onAnswer,
}: QuestionCardProps): ReactElement {
  const { colors } = useTheme();
  const isOpen = answer === undefined;
  useAnnouncement(isOpen ? text : undefined);
  return (
    <Surface
      isPadded
      style={[LAYOUT.stack, isOpen && { borderColor: colors.ascent }]}
    >
      <AppText variant="bodyStrong">{text}</AppText>
      <SegmentedControl
        label={text}
        options={[
          { value: 'false', label: noLabel },
          { value: 'true', label: yesLabel },
        ]}
        value={isOpen ? undefined : String(answer)}
        onChange={value => onAnswer(value === 'true')}
      />
    </Surface>
  );
}
