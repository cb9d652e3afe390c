import { z } from 'zod';

export const SWITCHES_STORAGE_KEY = 'otodana-preview-switches';

/** The conditions of the simulated phone. A missing or invalid value falls back to its default. */
export const previewSwitchesSchema = z.object({
  connection: z.enum(['wifi', 'cellular', 'offline']).catch('wifi'),
  downloadSpeed: z.enum(['full', 'slow']).catch('full'),
  isStorageFull: z.boolean().catch(false),
  musicPermission: z.enum(['undetermined', 'granted', 'denied', 'blocked']).catch('undetermined'),
  extraDeviceTrackCount: z.int().min(0).catch(0),
  fontScale: z.number().positive().catch(1),
  isLaunchFailing: z.boolean().catch(false),
});

export type PreviewSwitches = z.infer<typeof previewSwitchesSchema>;
