import { screen } from '@testing-library/react-native';

import { buildNewsItem, buildProduct } from '@test/factories';
import { buildFollowerOptions } from '@test/news';
import { pressButton, pressElement, renderApp } from '@test/renderApp';

const RELEASE = buildNewsItem({
  body: 'Out now in Hi-Res.',
  linkUrl: 'https://store.test/products/room-504',
});
const TOUR = buildNewsItem({
  id: 'tour',
  kind: 'news',
  title: 'Spring tour',
  body: 'Four more dates.',
});

function renderDetail(newsId = RELEASE.id) {
  return renderApp({
    route: 'NewsDetail',
    params: { newsId },
    products: [buildProduct({ title: 'Harbour Lights' })],
    ...buildFollowerOptions([RELEASE, TOUR]),
  });
}

test('opens the store page', async () => {
  const { platform } = await renderDetail();

  await pressButton('View in store');

  expect(platform.openExternalUrl).toHaveBeenCalledWith(RELEASE.linkUrl);
});

test('shares the item with its link', async () => {
  const { platform } = await renderDetail();

  await pressButton('Share');

  expect(platform.openShareSheet).toHaveBeenCalledWith({
    text: 'Room 504 / Nagi Shirosawa',
    url: RELEASE.linkUrl,
  });
});

test('keeps showing the item after its artist is unfollowed', async () => {
  await renderDetail();

  await pressButton('Following Nagi Shirosawa');

  expect(screen.getByRole('button', { name: 'Follow Nagi Shirosawa' })).toBeOnTheScreen();
  expect(screen.getByText(RELEASE.body)).toBeOnTheScreen();
});

test('returns to the item from another one of the artist', async () => {
  await renderDetail();
  await pressButton(/^News, Spring tour/);
  expect(screen.getByText(TOUR.body)).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByText(RELEASE.body)).toBeOnTheScreen();
});

test("links the artist's latest releases to the store", async () => {
  const { platform } = await renderDetail();

  await pressElement(screen.getByRole('link', { name: 'Harbour Lights, 9 Oct 2026' }));

  expect(platform.openExternalUrl).toHaveBeenCalledWith('https://store.test/products/product-1');
});

test('says so when the item has left the feed', async () => {
  await renderDetail('deleted');

  expect(screen.getByText('This news is no longer available')).toBeOnTheScreen();
});
