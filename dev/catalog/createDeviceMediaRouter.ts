import cors from 'cors';
import express, { Router } from 'express';
import { COVER_DIRECTORY } from './mediaPaths';

/** Serves the `audioPath` and `coverPath` of DEMO_DEVICE_TRACKS. */
export function createDeviceMediaRouter(audioDirectory: string): Router {
  return Router()
    .use('/device-media', cors({ exposedHeaders: ['Content-Range'] }))
    .use('/device-media/audio', express.static(audioDirectory))
    .use('/device-media/covers', express.static(COVER_DIRECTORY));
}
