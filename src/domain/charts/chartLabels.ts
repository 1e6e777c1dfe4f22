import { extent, pairs } from 'd3-array';
import type { WaypointFields } from '../entities';
import type { Formatter } from '../format/formatter';
import { shortenInMiddle } from '../format/text';
import { estimateNameWidth, estimateTextWidth } from './axes';
import {
  clampLabelCenter,
  getHighLabelHeight,
  HIGH_LABEL_GAP,
  type ProfileChartLayout,
} from './profileChartLayout';
import {
  projectPoint,
  reducePoints,
  type ChartPoint,
  type PlotArea,
} from './profilePaths';

const MAX_NAME_LENGTH = 26;
/** Bounds the work on a route with thousands of names. */
const MAX_CANDIDATE_COUNT = 80;
/** Keeps a name clear of the line, its dots and other names. */
const CLEARANCE = 4;
const EDGE_MARGIN = 6;

export interface HighLabel {
  box: PlotArea;
  name?: string;
  figures: string;
}

export interface NameLabel {
  index: number;
  text: string;
  box: PlotArea;
}

export function getNameFontSize({ fontSize }: ProfileChartLayout): number {
  return fontSize - 1;
}

export function layOutHighLabel(
  point: WaypointFields,
  layout: ProfileChartLayout,
  { formatHeight, formatLength }: Formatter,
): HighLabel {
  const { scale, plot, width, fontSize } = layout;
  const figures = `${formatHeight(point.heightM).text} · ${formatLength(point.distanceM).text}`;
  const minX = plot.left - CLEARANCE;
  const maxX = width - EDGE_MARGIN;

  const measureName = (text: string): number =>
    estimateNameWidth(text, getNameFontSize(layout));
  let name = point.label ?? undefined;
  for (
    let length = MAX_NAME_LENGTH;
    name !== undefined && measureName(name) + fontSize > maxX - minX;
    length--
  ) {
    name = shortenInMiddle(point.label!, length);
  }

  const labelWidth =
    Math.max(estimateTextWidth(figures, fontSize), measureName(name ?? '')) +
    fontSize;
  const summit = projectPoint(point, scale);
  const left =
    clampLabelCenter(summit.x, labelWidth, minX, maxX) - labelWidth / 2;
  const bottom = summit.y - HIGH_LABEL_GAP;
  return {
    name,
    figures,
    box: {
      left,
      right: left + labelWidth,
      top: bottom - getHighLabelHeight(fontSize, name !== undefined),
      bottom,
    },
  };
}

/** The ends, then summits from the highest, then dips from the lowest, then the rest. */
function listCandidates(
  points: readonly WaypointFields[],
  highIndex: number,
): number[] {
  const getRank = (index: number): number => {
    const { heightM } = points[index];
    const [before, after] = [
      points[index - 1]?.heightM,
      points[index + 1]?.heightM,
    ];
    if (before === undefined || after === undefined) {
      return 0;
    }
    if (heightM >= before && heightM >= after) {
      return 1;
    }
    return heightM <= before && heightM <= after ? 2 : 3;
  };
  return points
    .flatMap(({ label, heightM }, index) =>
      label === null || index === highIndex
        ? []
        : { index, heightM, rank: getRank(index) },
    )
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        (first.rank === 2 ? 1 : -1) * (first.heightM - second.heightM),
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ index }) => index);
}

function overlapsBox(first: PlotArea, second: PlotArea): boolean {
  return (
    first.left < second.right + CLEARANCE &&
    second.left < first.right + CLEARANCE &&
    first.top < second.bottom + CLEARANCE / 2 &&
    second.top < first.bottom + CLEARANCE / 2
  );
}

function overlapsLeg(
  box: PlotArea,
  [start, end]: [ChartPoint, ChartPoint],
): boolean {
  const left = Math.max(start.x, box.left - CLEARANCE / 2);
  const right = Math.min(end.x, box.right + CLEARANCE / 2);
  if (left > right) {
    return false;
  }
  const slope = (end.y - start.y) / (end.x - start.x);
  const [top, bottom] = extent(
    [left, right],
    x => start.y + (x - start.x) * slope,
  ) as [number, number];
  return top < box.bottom + CLEARANCE && bottom > box.top - CLEARANCE;
}

/** Where a name can stand, nearest first. Each is moved inside the plot's sides. */
function listBoxes(
  { x, y }: ChartPoint,
  width: number,
  height: number,
  isDip: boolean,
  { left: minX, right: maxX }: PlotArea,
): PlotArea[] {
  const lefts = [x - width / 2, x - width - CLEARANCE, x + CLEARANCE];
  const boxes = [1.25, 3].flatMap(factor => {
    const tops = [y - height - CLEARANCE * factor, y + CLEARANCE * factor];
    return (isDip ? tops.reverse() : tops).flatMap(top =>
      lefts.map(left => ({ left, top })),
    );
  });
  const besideBoxes = [x + 3 * CLEARANCE, x - width - 3 * CLEARANCE].map(
    left => ({ left, top: y - height / 2 }),
  );
  return [...boxes, ...besideBoxes].map(({ left, top }) => {
    const clampedLeft = Math.max(minX, Math.min(left, maxX - width));
    return {
      left: clampedLeft,
      right: clampedLeft + width,
      top,
      bottom: top + height,
    };
  });
}

/** As many names as fit without overlapping each other, the line, `highLabelBox` or an axis. */
export function layOutNames(
  points: readonly WaypointFields[],
  highIndex: number,
  highLabelBox: PlotArea,
  layout: ProfileChartLayout,
): NameLabel[] {
  const { plot, scale } = layout;
  const fontSize = getNameFontSize(layout);
  const legs = pairs(
    reducePoints(points, scale).map(point => projectPoint(point, scale)),
  );
  const labels: NameLabel[] = [];

  const isFree = (box: PlotArea): boolean =>
    box.top >= EDGE_MARGIN &&
    box.bottom <= plot.bottom &&
    box.right <= plot.right + 0.5 &&
    !overlapsBox(box, highLabelBox) &&
    !labels.some(label => overlapsBox(box, label.box)) &&
    !legs.some(leg => overlapsLeg(box, leg));

  for (const index of listCandidates(points, highIndex)) {
    const { label, heightM } = points[index];
    const text = shortenInMiddle(label!, MAX_NAME_LENGTH);
    const isDip = [points[index - 1], points[index + 1]].every(
      neighbour => neighbour === undefined || neighbour.heightM > heightM,
    );
    const box = listBoxes(
      projectPoint(points[index], scale),
      estimateNameWidth(text, fontSize),
      fontSize * 1.1,
      isDip,
      plot,
    ).find(isFree);
    if (box !== undefined) {
      labels.push({ index, text, box });
    }
  }
  return labels;
}
