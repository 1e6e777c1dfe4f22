import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollIntoViewContext } from '../../hooks/forms/useScrollIntoView';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';

/** Scrolls into view when it appears. */
export function FieldError({
  message,
}: {
  message?: string;
}): ReactElement | null {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);

  useEffect(() => {
    if (message !== undefined) {
      scrollIntoView(viewRef.current);
    }
  }, [message, scrollIntoView]);

  if (message === undefined) {
    return null;
  }
  return (
    <View ref={viewRef} collapsable={false} style={styles.error}>
      <AppText role="alert" variant="secondary" color="danger">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: SPACING.xs },
});
