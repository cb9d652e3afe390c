import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { ErrorView } from './ui/ErrorView';

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.fallback}>
      <ErrorView
        title="Something went wrong"
        message="Your music and playlists are safe. Try again to go back to Home."
        onRetry={onRetry}
      />
    </View>
  );
}

/** Replaces a tree that threw while rendering, and mounts it afresh on request. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  fallback: { flex: 1, backgroundColor: colors.screenBackground },
}));
