import { minIndex } from 'd3-array';
import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { SPACING } from '../../styles/metrics';

export interface SheetScrollActions {
  /** Keeps `view` visible, also when the keyboard shrinks the sheet, which iOS does not do itself. */
  scrollIntoView(view: View | null): void;
  /** Makes `view` a candidate for the first error. Returns a function that removes it. */
  registerError(view: View): () => void;
}

export const SheetScrollContext = createContext<SheetScrollActions>({
  scrollIntoView: () => undefined,
  registerError: () => () => undefined,
});

export interface SheetScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  actions: SheetScrollActions;
  hasMoreBelow: boolean;
}

interface Bounds {
  top: number;
  bottom: number;
}

function measureBounds(view: View, content: View): Promise<Bounds> {
  return new Promise(resolve =>
    view.measureLayout(content, (_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

/** Scrolls to the first error whenever `rejectionCount` changes, and to the top whenever `entryCount` does. */
export function useSheetScroll(
  rejectionCount: number,
  entryCount: number,
): SheetScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View | null>(null);
  const errorViewsRef = useRef(new Set<View>());
  const metricsRef = useRef({ offset: 0, height: 0, contentHeight: 0 });
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  const actions = useMemo<SheetScrollActions>(
    () => ({
      async scrollIntoView(view) {
        targetRef.current = view;
        if (view === null || contentRef.current === null) {
          return;
        }
        const { top, bottom } = await measureBounds(view, contentRef.current);
        const { offset, height } = metricsRef.current;
        // Of a field that is too tall, the end is shown: it has the input and the error.
        const y = Math.max(Math.min(offset, top), bottom + SPACING.xs - height);
        if (height > 0 && y !== offset) {
          scrollViewRef.current?.scrollTo({ y });
        }
      },
      registerError(view) {
        errorViewsRef.current.add(view);
        return () => errorViewsRef.current.delete(view);
      },
    }),
    [],
  );

  useEffect(() => {
    const views = Array.from(errorViewsRef.current);
    if (views.length > 0) {
      Promise.all(
        views.map(view => measureBounds(view, contentRef.current!)),
      ).then(bounds =>
        actions.scrollIntoView(views[minIndex(bounds, ({ top }) => top)]),
      );
    }
  }, [actions, rejectionCount]);

  useEffect(() => {
    if (entryCount > 0) {
      targetRef.current = null;
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }, [entryCount]);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { offset, height, contentHeight } = Object.assign(
      metricsRef.current,
      changes,
    );
    setHasMoreBelow(height > 0 && contentHeight - offset - height > SPACING.md);
  }

  return {
    contentRef,
    actions,
    hasMoreBelow,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) =>
        updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onContentSizeChange: (_width, contentHeight) =>
        updateMetrics({ contentHeight }),
      onLayout: ({ nativeEvent }) => {
        updateMetrics({ height: nativeEvent.layout.height });
        actions.scrollIntoView(targetRef.current);
      },
    },
  };
}
