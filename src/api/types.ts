import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Artist = Schemas['Artist'];
export type ArtistDetail = Schemas['ArtistDetail'];
export type CarryOver = Schemas['CarryOver'];
export type CatalogTrack = Schemas['Track'];
export type DeviceKey = Schemas['DeviceKey'];
export type DownloadFile = Schemas['DownloadFile'];
export type DownloadGrant = Schemas['DownloadGrant'];
export type NewsItem = Schemas['NewsItem'];
export type NewsPage = Schemas['NewsPage'];
export type Problem = Schemas['Problem'];
export type ProblemCode = Schemas['ProblemCode'];
export type Product = Schemas['Product'];
export type ProductType = Schemas['ProductType'];
export type Purchases = Schemas['Purchases'];
export type RequestedQuality = keyof Product['downloadBytes'];
export type ServerLyricLine = Schemas['LyricLine'];
export type TokenRequest = Schemas['TokenRequest'];
export type Tokens = Schemas['TokenResponse'];
