import {transformSync} from '@babel/core';

function compileSource(source: string) {
  return transformSync(source, {filename: 'src/example.ts'})?.code;
}

beforeEach(() => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    EVENDAY_API_URL: 'https://api.example.com',
    EVENDAY_SECRET_KEY: 'secret',
  });
});

test('Babel inlines EVENDAY_API_URL', () => {
  expect(compileSource('use(process.env.EVENDAY_API_URL);')).toBe(
    'use("https://api.example.com");',
  );
});

test('Babel inlines no other environment variable', () => {
  const source = 'use(process.env.EVENDAY_SECRET_KEY);';

  expect(compileSource(source)).toBe(source);
});
