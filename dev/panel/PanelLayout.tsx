import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { PanelButton } from './controls';

const SIDE_BY_SIDE_MIN_WIDTH = 740;

interface Props {
  panel: ReactNode;
  children: ReactNode;
}

/** Puts `panel` beside the app in a wide window, else under it. It never covers the app. */
export function PanelLayout({ panel, children }: Props): ReactElement {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View style={[styles.app, isWide && styles.phoneFrame]}>{children}</View>
      {isWide ? (
        <View style={styles.sidePanel}>{panel}</View>
      ) : (
        <View style={[styles.bottomPanel, isExpanded && styles.expandedPanel]}>
          <PanelButton
            label={isExpanded ? 'Hide controls' : 'Show controls'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded && panel}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: '#0B1216' },
  wideWindow: { flexDirection: 'row', justifyContent: 'center', gap: 16 },
  app: { flex: 1, overflow: 'hidden' },
  phoneFrame: { maxWidth: 390, maxHeight: 844, marginVertical: 16, borderRadius: 20 },
  sidePanel: { width: 320 },
  bottomPanel: { paddingBottom: initialWindowMetrics?.insets.bottom },
  expandedPanel: { height: '40%' },
});
