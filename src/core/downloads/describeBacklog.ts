import { formatBytes } from '@/core/format/formatBytes';
import { formatCount } from '@/core/format/formatCount';

import { getRequiredBytes } from './getRequiredBytes';

interface Backlog {
  totalBytes: number;
  availableBytes: number;
  /** The purchases that this phone may not download. */
  skippedCount: number;
  isWaitingForWifi: boolean;
}

/** The message that confirms "Download all". */
export function describeBacklog({
  totalBytes,
  availableBytes,
  skippedCount,
  isWaitingForWifi,
}: Backlog): string {
  const sentences = [
    `This needs ${formatBytes(totalBytes)}, and you have ${formatBytes(availableBytes)} free.`,
  ];
  if (availableBytes < getRequiredBytes(totalBytes, 0)) sentences.push("It won't all fit.");
  if (skippedCount > 0)
    sentences.push(
      `${formatCount(skippedCount, 'purchase')} that this phone can't download will be skipped.`,
    );
  if (isWaitingForWifi) sentences.push("Downloads start when you're on Wi-Fi.");
  return sentences.join('\n');
}
