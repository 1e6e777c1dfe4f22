// Runs in the page. It lays out the rendered styles with Yoga, as a phone does, and compares the result with CSS.
import { Edge } from 'yoga-layout';
import { buildTree, type LayoutNode } from './buildTree';

const HEIGHT_TOLERANCE = 3;
const WIDTH_TOLERANCE = 2;

/** Widths are compared at the right edge only, because the two engines round the width of text differently. */
function isDifferent(
  { element, node, style }: LayoutNode,
  parent: LayoutNode,
): boolean {
  if (element.localName === 'svg') {
    return false;
  }
  const { left, width, height } = node.getComputedLayout();
  if (Math.abs(height - element.offsetHeight) > HEIGHT_TOLERANCE) {
    return true;
  }
  if (style.position === 'absolute' || style.transform) {
    return false;
  }
  const yogaGap = parent.node.getComputedWidth() - left - width;
  const cssGap =
    parent.element.getBoundingClientRect().right -
    element.getBoundingClientRect().right;
  const isOverflowing =
    yogaGap <
    Math.min(cssGap, parent.node.getComputedPadding(Edge.Right)) -
      WIDTH_TOLERANCE;
  const isUnderfilled =
    style.flexGrow > 0 &&
    cssGap < WIDTH_TOLERANCE &&
    yogaGap > cssGap + WIDTH_TOLERANCE;
  return isOverflowing || isUnderfilled;
}

function describeNode({ element, node }: LayoutNode): string {
  const { width, height } = node.getComputedLayout();
  return `"${element.textContent!.slice(0, 40)}" is ${element.offsetWidth}×${element.offsetHeight} in CSS and ${Math.round(width)}×${Math.round(height)} in Yoga`;
}

/** Only the deepest differing nodes, as their ancestors differ with them. */
function listDifferences(parent: LayoutNode): string[] {
  return parent.children.flatMap(child => {
    const descendantDifferences = listDifferences(child);
    return descendantDifferences.length === 0 && isDifferent(child, parent)
      ? [describeNode(child)]
      : descendantDifferences;
  });
}

export function findLayoutDifferences(): string[] {
  const root = buildTree(document.getElementById('root')!);
  root.node.calculateLayout(window.innerWidth, window.innerHeight);
  return listDifferences(root);
}
