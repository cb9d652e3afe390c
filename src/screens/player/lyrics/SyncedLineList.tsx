import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ComponentType } from 'react';
import { View } from 'react-native';

import type { TimelineLine } from '@/core/lyrics/lyricsTimeline';
import { useServices } from '@/hooks/useServices';
import { layoutStyles } from '@/theme/layoutStyles';

import { FOCUS_POSITION, useAutoScroll } from './useAutoScroll';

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

  return (
    <View
      style={layoutStyles.fill}
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
    >
      <FlashList
        {...listProps}
        testID="lyric-lines"
        data={lines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        onLoad={() => setHasLoaded(true)}
        showsVerticalScrollIndicator={false}
        // The padding lets the first and the last line reach the focus position.
        contentContainerStyle={{
          ...layoutStyles.contentColumn,
          paddingTop: viewportSize.height * FOCUS_POSITION,
          paddingBottom: viewportSize.height * (1 - FOCUS_POSITION),
        }}
      />
    </View>
  );
}

function getLineKey(_line: TimelineLine, lineIndex: number): string {
  return String(lineIndex);
}
