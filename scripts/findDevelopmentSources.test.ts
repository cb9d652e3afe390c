import { findDevelopmentSources } from './findDevelopmentSources';

test.each([
  '/dev/fakes/secureStore.ts',
  '/test/factories.ts',
  '/server/src/purchases/eligibility.ts',
  '/node_modules/react-native-web/dist/index.js',
])('reports %s', (sourcePath) => {
  expect(findDevelopmentSources([sourcePath])).toEqual([sourcePath]);
});

test.each(['/index.js', '/src/App.tsx', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (sourcePath) => {
    expect(findDevelopmentSources([sourcePath])).toEqual([]);
  },
);
