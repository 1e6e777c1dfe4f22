import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { SPACING } from '../../styles/metrics';

type ScrollIntoView = (view: View | null) => void;

/** Lets a field scroll itself into view in the enclosing sheet. */
export const ScrollIntoViewContext = createContext<ScrollIntoView>(
  () => undefined,
);

export interface ScrollIntoViewState {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  scrollIntoView: ScrollIntoView;
}

/** Keeps the last requested view visible when the keyboard shrinks the scroll view, which iOS does not do. */
export function useScrollIntoView(): ScrollIntoViewState {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollIntoView = useCallback<ScrollIntoView>(view => {
    targetRef.current = view;
    if (view === null || contentRef.current === null) {
      return;
    }
    view.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.sm - viewport.height;
      const offset = Math.min(top, Math.max(viewport.offset, minOffset));
      if (viewport.height > 0 && offset !== viewport.offset) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  return {
    contentRef,
    scrollIntoView,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollIntoView(targetRef.current);
      },
    },
  };
}
