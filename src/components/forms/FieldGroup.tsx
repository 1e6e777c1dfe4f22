import {
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetScrollContext } from '../../hooks/forms/useSheetScroll';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';

interface FieldGroupProps {
  error?: string;
  hasFocus?: boolean;
  children: ReactNode;
}

/** One or more controls above their error. In a sheet it scrolls into view when it gains the focus or an error. */
export function FieldGroup({
  error,
  hasFocus = false,
  children,
}: FieldGroupProps): ReactElement {
  const viewRef = useRef<View>(null);
  const { scrollIntoView, registerError } = useContext(SheetScrollContext);

  useEffect(() => {
    if (hasFocus) {
      scrollIntoView(viewRef.current);
    }
  }, [hasFocus, scrollIntoView]);

  useEffect(() => {
    if (error === undefined) {
      return undefined;
    }
    scrollIntoView(viewRef.current);
    return registerError(viewRef.current!);
  }, [error, scrollIntoView, registerError]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
      {error !== undefined && (
        <AppText
          role="alert"
          variant="secondary"
          color="danger"
          style={styles.error}
        >
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { marginTop: SPACING.xs } });
