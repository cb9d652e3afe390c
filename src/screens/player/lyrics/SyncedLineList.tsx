import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ComponentType } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { TimelineLine } from '@/core/lyrics/lyricsTimeline';
import { useServices } from '@/hooks/useServices';

import { EdgeFadeList } from './EdgeFadeList';
import { FOCUS_POSITION } from './scrollToLine';
import { useAutoScroll } from './useAutoScroll';

export interface SyncedLineProps {
  line: TimelineLine;
  lineIndex: number;
  onPress: (lineIndex: number) => void;
}

interface SyncedLineListProps {
  lines: TimelineLine[];
  /** It subscribes to its own highlight, so a line change renders two rows and not the list. */
  LineComponent: ComponentType<SyncedLineProps>;
  isAutoScrollEnabled?: boolean;
}

export function SyncedLineList({
  lines,
  LineComponent,
  isAutoScrollEnabled = true,
}: SyncedLineListProps) {
  const { karaokeController, platform } = useServices();
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const [hasLoaded, setHasLoaded] = useState(false);
  const isMeasured = hasLoaded && viewportSize.height > 0;
  const { listProps, resumeAutoScroll } = useAutoScroll(
    isAutoScrollEnabled && isMeasured,
    viewportSize,
  );

  const selectLine = useCallback(
    (lineIndex: number) => {
      platform.haptics.trigger('light');
      karaokeController.selectLine(lineIndex);
      resumeAutoScroll();
    },
    [karaokeController, platform, resumeAutoScroll],
  );
  const renderLine = useCallback<ListRenderItem<TimelineLine>>(
    ({ item, index }) => <LineComponent line={item} lineIndex={index} onPress={selectLine} />,
    [LineComponent, selectLine],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    setViewportSize(nativeEvent.layout);
    // A rotation also emits scroll events, which are not the user's.
    resumeAutoScroll();
  }

  return (
    <EdgeFadeList
      {...listProps}
      testID="lyric-lines"
      data={lines}
      keyExtractor={getLineKey}
      renderItem={renderLine}
      // The padding lets the first and the last line reach the focus position.
      paddingTop={viewportSize.height * FOCUS_POSITION}
      paddingBottom={viewportSize.height * (1 - FOCUS_POSITION)}
      onLayout={handleLayout}
      onLoad={() => setHasLoaded(true)}
    />
  );
}

function getLineKey(_line: TimelineLine, lineIndex: number): string {
  return String(lineIndex);
}
