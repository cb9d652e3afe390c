import type { ComponentProps } from 'react';

import { TextField } from '@/components/ui/TextField';
import { getNameLength, MAX_NAME_LENGTH } from '@/core/playlists/playlistName';

type PlaylistNameFieldProps = Omit<ComponentProps<typeof TextField>, 'label' | 'counter'>;

/** It sets no `maxLength`, which counts UTF-16 code units and would cut off valid names. */
export function PlaylistNameField({ error, ...fieldProps }: PlaylistNameFieldProps) {
  const nameLength = getNameLength(fieldProps.value);
  return (
    <TextField
      {...fieldProps}
      label="Name"
      returnKeyType="done"
      counter={{ count: nameLength, limit: MAX_NAME_LENGTH }}
      error={nameLength > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer` : error}
    />
  );
}
