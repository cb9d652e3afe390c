import type { InferResult } from 'kysely';
import { selectProducts } from '../catalog/productRepository.ts';
import type { Database } from '../database/database.ts';
import { assertResourceExists } from '../database/existenceAssertions.ts';
import { updateMemberData } from '../members/memberRepository.ts';
import type { PurchaseInput } from './purchaseSchemas.ts';

interface PurchaseKey {
  memberId: string;
  productId: string;
}

function selectPurchases(database: Database, memberId: string) {
  return selectProducts(database)
    .innerJoin('purchases', 'purchases.productId', 'products.id')
    .select(['purchasedAt', 'purchaseChannel'])
    .where('memberId', '=', memberId)
    .orderBy('purchasedAt', 'desc')
    .orderBy('productId');
}

export type PurchasedProductRow = InferResult<ReturnType<typeof selectPurchases>>[number];

export function listPurchases(
  database: Database,
  memberId: string,
): Promise<PurchasedProductRow[]> {
  return selectPurchases(database, memberId).execute();
}

export function listFeaturePhonePurchases(
  database: Database,
  memberId: string,
): Promise<PurchasedProductRow[]> {
  return selectPurchases(database, memberId)
    .where('purchaseChannel', '=', 'featurePhone')
    .execute();
}

export function findPurchase(
  database: Database,
  { memberId, productId }: PurchaseKey,
): Promise<PurchasedProductRow | undefined> {
  return selectPurchases(database, memberId).where('productId', '=', productId).executeTakeFirst();
}

export function getRevisions(database: Database, memberId: string) {
  return database
    .selectFrom(['members', 'catalogRevision'])
    .select([
      'accountId',
      'members.revision as memberRevision',
      'catalogRevision.revision as catalogRevision',
    ])
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
}

export function savePurchase(
  database: Database,
  key: PurchaseKey,
  purchase: PurchaseInput,
): Promise<void> {
  const columns = { ...purchase, purchasedAt: new Date(purchase.purchasedAt) };
  return updateMemberData(database, key.memberId, async (transaction) => {
    await assertResourceExists(transaction, 'Product', key.productId);
    await transaction
      .insertInto('purchases')
      .values({ ...key, ...columns })
      .onDuplicateKeyUpdate(columns)
      .execute();
  });
}

export function deletePurchase(
  database: Database,
  { memberId, productId }: PurchaseKey,
): Promise<void> {
  return updateMemberData(database, memberId, (transaction) =>
    transaction
      .deleteFrom('purchases')
      .where('memberId', '=', memberId)
      .where('productId', '=', productId)
      .execute(),
  );
}
