import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { StatusView } from './StatusView';
import { useAnnouncement } from './useAnnouncement';

interface ErrorViewProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorView({
  onRetry,
  title = "Couldn't load this",
  message = 'Check your connection, then try again.',
}: ErrorViewProps) {
  useAnnouncement(title);
  return (
    <StatusView
      kind="error"
      icon={CircleAlert}
      title={title}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
