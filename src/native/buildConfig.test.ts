import { buildConfigSchema, releaseConfigSchema } from './buildConfig';

it('turns every optional service off without settings', () => {
  expect(buildConfigSchema.parse({})).toEqual({ SIGN_IN_WITH_APPLE: false });
});

it('treats an empty setting as missing', () => {
  const settings = { SENTRY_DSN: '', SIGN_IN_WITH_APPLE: '' };

  expect(buildConfigSchema.parse(settings)).toEqual({
    SIGN_IN_WITH_APPLE: false,
  });
});

it.each([undefined, 'http://api.example.com', 'api.example.com'])(
  'refuses the API_URL %s in a release build',
  API_URL => {
    expect(() => releaseConfigSchema.parse({ API_URL })).toThrow('API_URL');
  },
);

it('removes the trailing slash of API_URL', () => {
  const config = releaseConfigSchema.parse({
    API_URL: 'https://example.com/api/',
  });

  expect(config.API_URL).toBe('https://example.com/api');
});
