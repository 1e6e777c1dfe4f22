import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout';

export type Style = Record<string, any>;

const ALIGNMENTS = {
  auto: Align.Auto,
  'flex-start': Align.FlexStart,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  stretch: Align.Stretch,
  // Yoga's JavaScript binding has no baseline function.
  baseline: Align.FlexEnd,
};
const JUSTIFICATIONS = {
  'flex-start': Justify.FlexStart,
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'space-between': Justify.SpaceBetween,
};
const DIRECTIONS = {
  column: FlexDirection.Column,
  'column-reverse': FlexDirection.ColumnReverse,
  row: FlexDirection.Row,
  'row-reverse': FlexDirection.RowReverse,
};
const OVERFLOWS = {
  visible: Overflow.Visible,
  hidden: Overflow.Hidden,
  scroll: Overflow.Scroll,
};
const EDGES = {
  '': Edge.All,
  Left: Edge.Left,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
};

type Setter = (node: Node, value: any) => void;

const SETTERS: Record<string, Setter> = {
  position: (node, value) =>
    node.setPositionType(
      value === 'absolute' ? PositionType.Absolute : PositionType.Relative,
    ),
  overflow: (node, value) => node.setOverflow(OVERFLOWS[value]),
  flexDirection: (node, value) => node.setFlexDirection(DIRECTIONS[value]),
  flexWrap: (node, value) =>
    node.setFlexWrap(value === 'wrap' ? Wrap.Wrap : Wrap.NoWrap),
  alignItems: (node, value) => node.setAlignItems(ALIGNMENTS[value]),
  alignSelf: (node, value) => node.setAlignSelf(ALIGNMENTS[value]),
  alignContent: (node, value) => node.setAlignContent(ALIGNMENTS[value]),
  justifyContent: (node, value) =>
    node.setJustifyContent(JUSTIFICATIONS[value]),
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  left: (node, value) => node.setPosition(Edge.Left, value),
  top: (node, value) => node.setPosition(Edge.Top, value),
  right: (node, value) => node.setPosition(Edge.Right, value),
  bottom: (node, value) => node.setPosition(Edge.Bottom, value),
};
for (const [suffix, edge] of Object.entries(EDGES)) {
  SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${suffix}Width`] = (node, value) =>
    node.setBorder(edge, value);
}

/** Properties that do not affect layout are ignored. */
export function applyStyle(node: Node, style: Style): void {
  for (const [property, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) {
      SETTERS[property]?.(node, value);
    }
  }
}
