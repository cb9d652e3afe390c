import ExternalLink from 'lucide-react-native/icons/external-link';

import type { NewsItem } from '@/api/types';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { useServices } from '@/hooks/useServices';

const PROPS_BY_EMPHASIS = {
  primary: { variant: 'filled', icon: ExternalLink },
  secondary: { variant: 'tonal', size: 'small' },
} as const;

interface NewsLinkButtonProps {
  item: NewsItem;
  emphasis: keyof typeof PROPS_BY_EMPHASIS;
}

/** Renders nothing for an item without a link. */
export function NewsLinkButton({ item: { linkUrl }, emphasis }: NewsLinkButtonProps) {
  const { linkService, platform } = useServices();
  if (!linkUrl) return null;

  return (
    <RoundedButton
      {...PROPS_BY_EMPHASIS[emphasis]}
      label={linkUrl.startsWith(`${platform.storeUrl}/`) ? 'View in store' : 'Read more'}
      onPress={() => linkService.openUrl(linkUrl)}
    />
  );
}
