import { buildArtist, buildAudioItem, buildProduct } from '@test/factories';
import { listButtonLabels } from '@test/listButtonLabels';
import { actAndFlush, pressButton, renderApp } from '@test/renderApp';
import { deliverSlowResponses } from '@test/slowRequests';
import { fireEvent, screen } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS } from './useArtistSearch';

const ROW_TEXT = /^(In your library|On the store|Kohaku Line|Nagi Shirosawa|Odessa Quill)$/;

function waitForSearch() {
  return actAndFlush(() => jest.advanceTimersByTime(SEARCH_DEBOUNCE_MS));
}

async function renderBrowseArtists(options = {}) {
  const app = await renderApp({
    route: 'BrowseArtists',
    isSignedIn: true,
    artists: [
      buildArtist({ id: 'kohaku', name: 'Kohaku Line' }),
      buildArtist(),
      buildArtist({ id: 'odessa', name: 'Odessa Quill' }),
    ],
    ...options,
  });
  await waitForSearch();
  return app;
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search artists'), text);
}

async function searchArtists(text) {
  typeQuery(text);
  await waitForSearch();
}

function listFollowLabels() {
  return listButtonLabels(/^Follow /);
}

test('suggests the artists of purchases and device tracks before the others', async () => {
  await renderBrowseArtists({
    products: [buildProduct()],
    musicPermission: 'granted',
    audioItems: [buildAudioItem({ artistName: 'odessa quill' })],
  });

  expect(screen.getAllByText(ROW_TEXT).map(({ props }) => props.children)).toEqual([
    'In your library',
    'Nagi Shirosawa',
    'Odessa Quill',
    'On the store',
    'Kohaku Line',
  ]);
});

describe("a device artist beyond the store's first page", () => {
  const FIRST_PAGE = [buildArtist({ id: 'kohaku', name: 'Kohaku Line' })];

  function renderWithDeviceArtists(artistNames) {
    return renderBrowseArtists({
      musicPermission: 'granted',
      audioItems: artistNames.map((artistName, index) =>
        buildAudioItem({ id: String(index), artistName }),
      ),
      arrange({ artistsService }) {
        jest.spyOn(artistsService, 'searchArtists').mockResolvedValueOnce(FIRST_PAGE);
      },
    });
  }

  test('is offered as a search, unlike one that is listed', async () => {
    await renderWithDeviceArtists(['Odessa Quill', 'kohaku line']);

    expect(listButtonLabels(/^Search for /)).toEqual(['Search for Odessa Quill']);
  });

  test('is not sent to the store before a tap', async () => {
    const { artistsService } = await renderWithDeviceArtists(['Odessa Quill']);

    expect(artistsService.searchArtists.mock.calls).toEqual([['']]);
  });

  test('can be followed after a tap', async () => {
    await renderWithDeviceArtists(['Odessa Quill']);

    await pressButton('Search for Odessa Quill');
    await waitForSearch();

    expect(listFollowLabels()).toEqual(['Follow Odessa Quill']);
  });
});

test("searches the store's artists", async () => {
  await renderBrowseArtists();

  await searchArtists(' koha ');

  expect(listFollowLabels()).toEqual(['Follow Kohaku Line']);
});

test('sends one request for keystrokes in quick succession', async () => {
  const { server } = await renderBrowseArtists();
  server.requestLog.length = 0;

  typeQuery('k');
  typeQuery('ko');
  await waitForSearch();

  expect(server.requestLog).toEqual(['GET /artists']);
});

test('drops the response to an earlier query', async () => {
  const { server } = await renderBrowseArtists();
  server.setResponseMode('slow');
  await searchArtists('kohaku');
  server.setResponseMode('normal');
  await searchArtists('odessa');

  await actAndFlush(deliverSlowResponses);

  expect(listFollowLabels()).toEqual(['Follow Odessa Quill']);
});

test('says so when no artist matches', async () => {
  await renderBrowseArtists();

  await searchArtists('zither');

  expect(screen.getByText('No results for “zither”')).toBeOnTheScreen();
});

test('retries a failed search', async () => {
  const { server } = await renderBrowseArtists();
  server.setResponseMode('offline');
  await searchArtists('kohaku');
  server.setResponseMode('normal');

  await pressButton('Try again');
  await waitForSearch();

  expect(listFollowLabels()).toEqual(['Follow Kohaku Line']);
});

test('shows Following before the server answers', async () => {
  const { server } = await renderBrowseArtists();
  server.setResponseMode('unresponsive');

  await pressButton('Follow Kohaku Line');

  expect(screen.getByRole('button', { name: 'Following Kohaku Line' })).toBeOnTheScreen();
});

test('shows Follow again, with a message, when following fails', async () => {
  const { server } = await renderBrowseArtists();
  server.setResponseMode('offline');

  await pressButton('Follow Kohaku Line');

  expect(listFollowLabels()).toContain('Follow Kohaku Line');
  expect(screen.getByText("Couldn't follow this artist. Check your connection")).toBeOnTheScreen();
});
