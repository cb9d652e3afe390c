import type { LucideIcon } from 'lucide-react-native';

import { Screen } from '@/components/ui/Screen';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface CollectionPlaceholderProps {
  title: string;
  icon: LucideIcon;
  notFoundMessage: string;
  isLoaded: boolean;
}

/** The whole screen of an album or playlist that is still loading, or that does not exist. */
export function CollectionPlaceholder({
  title,
  icon,
  notFoundMessage,
  isLoaded,
}: CollectionPlaceholderProps) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TopAppBar title={title} />
      {isLoaded ? (
        <ScrollableContent>
          <StatusView
            icon={icon}
            title={`${title} not found`}
            message={notFoundMessage}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScrollableContent>
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
