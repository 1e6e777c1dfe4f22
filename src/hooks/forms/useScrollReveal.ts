import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { SPACING } from '../../styles/metrics';

type RevealView = (view: View | null) => void;

/** Lets a field scroll itself into view in the enclosing sheet. */
export const RevealContext = createContext<RevealView>(() => undefined);

export interface ScrollReveal {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  revealView: RevealView;
}

/** Keeps the last revealed view visible when the keyboard shrinks the scroll view, which iOS does not do. */
export function useScrollReveal(): ScrollReveal {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback<RevealView>(view => {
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
    revealView,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealView(targetRef.current);
      },
    },
  };
}
