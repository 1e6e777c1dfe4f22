import type { SlopeDirection } from '../../domain/slopes';
import type { ColorToken } from '../../styles/colors';
import { ArrowDownRightIcon, ArrowUpRightIcon, type LucideIcon } from './icons';

interface DirectionStyle {
  glyph: LucideIcon;
  color: ColorToken;
  tint: ColorToken;
}

/** Ascent and descent always carry their arrow as well as their colour. */
export const DIRECTION_STYLES: Record<SlopeDirection, DirectionStyle> = {
  ascent: { glyph: ArrowUpRightIcon, color: 'ascent', tint: 'ascentTint' },
  descent: { glyph: ArrowDownRightIcon, color: 'descent', tint: 'descentTint' },
};
