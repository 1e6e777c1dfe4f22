import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { shortenInMiddle } from '../../domain/format/text';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import {
  MAX_HEADING_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../styles/typography';
import { AppText } from './AppText';

/** An average character's width in the app's fonts, relative to the font size. */
const CHARACTER_WIDTH = 0.6;

interface FittedTextProps extends Pick<TextProps, 'role' | 'style'> {
  text: string;
  variant: TextVariant;
  width: number;
  lineCount: number;
}

/** Text that is cut in the middle to about `lineCount` lines. Android's `ellipsizeMode` does that for one line only. */
export function FittedText({
  text,
  variant,
  width,
  lineCount,
  ...textProps
}: FittedTextProps): ReactElement {
  const { fontScale } = useScreenLayout();
  const scale =
    textProps.role === 'heading'
      ? Math.min(fontScale, MAX_HEADING_FONT_SCALE)
      : fontScale;
  const lineLength =
    width / (TEXT_STYLES[variant].fontSize * scale * CHARACTER_WIDTH);
  const fittedText = shortenInMiddle(text, Math.floor(lineLength * lineCount));
  return (
    <AppText
      variant={variant}
      aria-label={fittedText === text ? undefined : text}
      {...textProps}
    >
      {fittedText}
    </AppText>
  );
}
