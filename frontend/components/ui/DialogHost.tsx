import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DialogContext, type RegisterDialog } from '@/contexts/DialogContext';

/** Hides `children` from screen readers while a dialog is open, which Paper's Modal does not. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const registerDialog = useCallback<RegisterDialog>(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);
  const isCovered = openCount > 0;

  return (
    <DialogContext value={registerDialog}>
      {/* A collapsable view would reparent the native screens each time that it is hidden. */}
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.host}
      >
        {children}
      </View>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
