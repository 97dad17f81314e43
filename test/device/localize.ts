/** The phone's languages, in order of preference. */
export const phoneLanguages = { tags: ['en-GB'] };

const mockLanguages = phoneLanguages;
jest.mock('react-native-localize', () => ({
  getLocales: () => mockLanguages.tags.map((languageTag) => ({ languageTag })),
}));

beforeEach(() => {
  phoneLanguages.tags = ['en-GB'];
});
