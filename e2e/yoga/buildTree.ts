import Yoga, { Errata, MeasureMode, type Node } from 'yoga-layout';
import { applyStyle, type Style } from './applyStyle';

/** React's tag for the fiber of a DOM element. */
const HOST_COMPONENT_TAG = 5;
const INPUT_TAGS = ['input', 'textarea'];
/** Native views, whose size Yoga is given. */
const OPAQUE_TAGS = ['svg', 'select'];

type StyleProps = Map<Element, Style>;

export interface LayoutNode {
  element: HTMLElement;
  node: Node;
  style: Style;
  children: LayoutNode[];
}

// As in React Native's renderer on a 3× screen.
const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(3);

function flattenStyle(style: unknown): Style {
  return Array.isArray(style)
    ? Object.assign({}, ...style.map(flattenStyle))
    : { ...(style || {}) };
}

/** For each DOM element, the `style` prop of the nearest React Native component that rendered it. */
function collectStyleProps(root: HTMLElement): StyleProps {
  const styleProps: StyleProps = new Map();
  function visitFibers(firstFiber, outerStyle: unknown): void {
    for (let fiber = firstFiber; fiber !== null; fiber = fiber.sibling) {
      if (fiber.tag === HOST_COMPONENT_TAG) {
        styleProps.set(fiber.stateNode, flattenStyle(outerStyle));
        visitFibers(fiber.child, undefined);
      } else {
        visitFibers(fiber.child, fiber.memoizedProps?.style ?? outerStyle);
      }
    }
  }
  const containerKey = Object.keys(root).find(key =>
    key.startsWith('__reactContainer'),
  )!;
  visitFibers(root[containerKey].stateNode.current, undefined);
  return styleProps;
}

function getStyle(element: HTMLElement, styleProps: StyleProps): Style {
  const { position, overflowX, overflowY } = getComputedStyle(element);
  const { width, height } = element.getBoundingClientRect();
  const isScrollView =
    element.localName === 'div' && [overflowX, overflowY].includes('auto');
  return {
    ...styleProps.get(element),
    ...(position === 'absolute' && { position }),
    ...(isScrollView && { overflow: 'scroll' }),
    ...(OPAQUE_TAGS.includes(element.localName) && {
      width: element.clientWidth || width,
      height: element.clientHeight || height,
    }),
  };
}

/** Lays out a copy of the text within `maxWidth`. */
function measureText(
  element: HTMLElement,
  maxWidth: number,
): { width: number; height: number } {
  const copy = element.cloneNode(true) as HTMLElement;
  copy.style.cssText += `;position:absolute;left:0;top:0;padding:0;margin:0;border:0;min-width:0;flex:none;height:auto;min-height:0;width:max-content`;
  // The margin absorbs Yoga's rounding to pixels.
  copy.style.maxWidth = maxWidth === Infinity ? 'none' : `${maxWidth + 0.3}px`;
  element.after(copy);
  const { width, height } = copy.getBoundingClientRect();
  copy.remove();
  return { width: Math.min(maxWidth, width), height };
}

function measureInput(element: HTMLElement): { width: number; height: number } {
  const { paddingTop, paddingBottom } = getComputedStyle(element);
  return {
    width: 40,
    height:
      element.offsetHeight - parseFloat(paddingTop) - parseFloat(paddingBottom),
  };
}

/** Omits the screens beneath the visible one. */
function getLayoutChildren(element: Element): HTMLElement[] {
  return Array.from(element.children).flatMap(child => {
    const { display, visibility } = getComputedStyle(child);
    if (display === 'none' || visibility === 'hidden') {
      return [];
    }
    return display === 'contents'
      ? getLayoutChildren(child)
      : [child as HTMLElement];
  });
}

export function buildTree(
  element: HTMLElement,
  styleProps = collectStyleProps(element),
): LayoutNode {
  const node = Yoga.Node.create(config);
  const style = getStyle(element, styleProps);
  applyStyle(node, style);

  let children: LayoutNode[] = [];
  if (INPUT_TAGS.includes(element.localName)) {
    node.setMeasureFunc(() => measureInput(element));
  } else if (element.hasAttribute('dir')) {
    // react-native-web gives this attribute to text only.
    node.setMeasureFunc((width, mode) =>
      measureText(element, mode === MeasureMode.Undefined ? Infinity : width),
    );
  } else if (!OPAQUE_TAGS.includes(element.localName)) {
    children = getLayoutChildren(element).map(child =>
      buildTree(child, styleProps),
    );
    children.forEach((child, index) => node.insertChild(child.node, index));
  }
  return { element, node, style, children };
}
