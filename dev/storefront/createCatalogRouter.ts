import { Router } from 'express';
import { z } from 'zod';

import { normalizeText } from '../../src/core/text/normalizeText';
import type { AdminClient, Schemas } from '../catalog/adminClient';
import { updateProductEligibility } from '../catalog/updateProductEligibility';
import type { PointsLedger } from './createPointsLedger';
import { checkboxField, textField } from './formFields';
import { OFFERS } from './offers';
import { getShopper } from './shopperSession';

const filterSchema = z.object({ theme: textField, query: textField });
const orderSchema = z.object({ usesPoints: checkboxField });
const eligibilitySchema = z.object({
  multiDeviceEligible: checkboxField,
  carryOverEligible: checkboxField,
});

function matchesQuery(product: Schemas['AdminProduct'], query: string): boolean {
  const trackTitles = product.tracks.flatMap((track) => [track.title, track.phoneticTitle]);
  return [product.title, product.artistName, product.themeSong?.title, ...trackTitles].some(
    (text) => text && normalizeText(text).includes(normalizeText(query.trim())),
  );
}

function ownsProduct(member: Schemas['AdminMember'], productId: string): boolean {
  return member.purchases.some((purchase) => purchase.productId === productId);
}

export function createCatalogRouter(adminClient: AdminClient, pointsLedger: PointsLedger): Router {
  const router = Router();

  async function listNewestProducts() {
    const products = await adminClient.listProducts();
    return products.sort((first, second) => second.releaseDate.localeCompare(first.releaseDate));
  }

  router.get('/', async (request, response) => {
    const { theme, query } = filterSchema.parse(request.query);
    const products = (await listNewestProducts())
      .filter((product) => !theme || product.themeSong?.category === theme)
      .filter((product) => matchesQuery(product, query));
    response.render('home', { products, theme, query });
  });

  router.get('/artists/:id', async (request, response, next) => {
    const artist = await adminClient.getArtist(request.params.id);
    if (!artist) return next();
    const products = (await listNewestProducts()).filter(({ artistId }) => artistId === artist.id);
    response.render('artist', { artist, products });
  });

  router.get('/products/:id', async (request, response, next) => {
    const product = await adminClient.getProduct(request.params.id);
    if (!product) return next();
    response.render('product', {
      product,
      isOwned: ownsProduct(getShopper(response), product.id),
      isSaved: 'saved' in request.query,
    });
  });

  router.post('/products/:id/purchase', async (request, response, next) => {
    const product = await adminClient.getProduct(request.params.id);
    if (!product) return next();
    const shopper = getShopper(response);
    if (!ownsProduct(shopper, product.id)) {
      await adminClient.putPurchase(shopper.memberId, product.id, {
        purchasedAt: new Date().toISOString(),
        purchaseChannel: 'smartphone',
      });
      pointsLedger.recordOrder(shopper.memberId, {
        ...orderSchema.parse(request.body ?? {}),
        productId: product.id,
        priceYen: OFFERS[product.type].priceYen,
      });
    }
    response.redirect(303, `/products/${product.id}`);
  });

  router.post('/products/:id/eligibility', async (request, response, next) => {
    const product = await adminClient.getProduct(request.params.id);
    if (!product) return next();
    const eligibility = eligibilitySchema.parse(request.body ?? {});
    await updateProductEligibility(adminClient, product.id, eligibility);
    response.redirect(303, `/products/${product.id}?saved#eligibility`);
  });

  return router;
}
