import type { ReactElement } from 'react';
import type { SlopeDirection } from '../../domain/routes/slopes';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../common/Icon';
import { ArrowDownRightIcon, ArrowUpRightIcon } from '../common/icons';

const ICONS = { ascent: ArrowUpRightIcon, descent: ArrowDownRightIcon };
const MAX_SCALE = 1.5;

interface DirectionArrowProps {
  direction: SlopeDirection;
  size?: number;
}

/** Ascent and descent always carry their arrow as well as their colour. It grows with the text beside it. */
export function DirectionArrow({
  direction,
  size = 16,
}: DirectionArrowProps): ReactElement {
  const scale = Math.min(useServices().getFontScale(), MAX_SCALE);
  return <Icon icon={ICONS[direction]} color={direction} size={size * scale} />;
}
