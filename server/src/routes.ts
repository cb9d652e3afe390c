import { artistRoutes } from './artists/artistRoutes.ts';
import { authRoutes } from './auth/authRoutes.ts';
import { carryOverRoutes } from './carry-over/carryOverRoutes.ts';
import { catalogRoutes } from './catalog/catalogRoutes.ts';
import { downloadRoutes } from './downloads/downloadRoutes.ts';
import { healthRoute } from './health/healthRoute.ts';
import { imageRoute } from './images/imageRoute.ts';
import { lyricsRoutes } from './lyrics/lyricsRoutes.ts';
import { memberRoutes } from './members/memberRoutes.ts';
import { newsRoutes } from './news/newsRoutes.ts';
import { purchaseRoutes } from './purchases/purchaseRoutes.ts';

export const routes = [
  ...authRoutes,
  ...memberRoutes,
  ...purchaseRoutes,
  ...downloadRoutes,
  ...lyricsRoutes,
  ...carryOverRoutes,
  ...artistRoutes,
  ...newsRoutes,
  ...catalogRoutes,
  imageRoute,
  healthRoute,
];
