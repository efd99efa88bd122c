import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

/** The error message views that are currently mounted in the enclosing form. */
export const FieldErrorViewsContext = createContext<Set<View> | null>(null);

interface FieldErrorScopeProps {
  scrollViewRef: RefObject<{ scrollTo: (offset: { y: number }) => void } | null>;
  submitCount: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// The distance kept above an error message, so that its field is visible too.
const FIELD_CLEARANCE = 140;

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** Wraps a scroll view's content and scrolls to the topmost field error after each submit. */
export function FieldErrorScope({
  scrollViewRef,
  submitCount,
  style,
  children,
}: FieldErrorScopeProps): ReactElement {
  const containerRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const container = containerRef.current;
    if (!container || errorViews.size === 0) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, container))).then((tops) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_CLEARANCE) }),
    );
  }, [submitCount, errorViews, scrollViewRef]);

  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <FieldErrorViewsContext value={errorViews}>{children}</FieldErrorViewsContext>
    </View>
  );
}
