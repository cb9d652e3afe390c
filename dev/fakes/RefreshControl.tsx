import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

import { usePullGesture } from './usePullGesture';

const REFRESH_DISTANCE = 56;

/** react-native-web passes the scroll view as `children`; its own control ignores every pull. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  progressViewOffset = 0,
  children,
}: RefreshControlProps) {
  const contentRef = useRef<HTMLDivElement>(null);
  const pullDistance = usePullGesture(contentRef, (releaseDistance) => {
    if (releaseDistance >= REFRESH_DISTANCE && !refreshing) {
      onRefresh?.();
    }
  });
  const contentOffset = Math.max(pullDistance, refreshing ? REFRESH_DISTANCE : 0);

  return (
    <View style={styles.container}>
      {contentOffset > 0 && (
        <ActivityIndicator
          accessibilityLabel="Refreshing"
          color={tintColor}
          size={26}
          style={[
            styles.indicator,
            { top: progressViewOffset, opacity: contentOffset / REFRESH_DISTANCE },
          ]}
        />
      )}
      <div className="refresh-viewport">
        <div
          ref={contentRef}
          className="refresh-content"
          data-pulling={pullDistance > 0}
          style={{ translate: contentOffset > 0 ? `0 ${contentOffset}px` : 'none' }}
        >
          {children}
        </div>
      </div>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  indicator: { position: 'absolute', left: 0, right: 0, height: REFRESH_DISTANCE },
});
