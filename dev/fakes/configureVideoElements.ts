const PLAY_REJECTION_NAMES = ['AbortError', 'NotSupportedError'];

/** Removes two differences between react-native-video's web build and its native players. */
export function configureVideoElements(): void {
  // The library ignores the promise of play(), which rejects when a pause or a new source
  // interrupts it. A source that cannot be played also reaches onError.
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (
        event.reason instanceof DOMException &&
        PLAY_REJECTION_NAMES.includes(event.reason.name)
      ) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    { capture: true },
  );

  // A new source resets playbackRate to defaultPlaybackRate; a phone keeps the rate.
  document.addEventListener(
    'ratechange',
    ({ target }) => {
      if (
        target instanceof HTMLVideoElement &&
        target.defaultPlaybackRate !== target.playbackRate
      ) {
        target.defaultPlaybackRate = target.playbackRate;
      }
    },
    { capture: true },
  );
}
