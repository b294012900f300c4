import {
  buildInstallation,
  createInstalledService,
  createTestGuideService,
  installVersion,
  searchNames,
} from '../../support/createTestGuideService';
import {buildEvent, buildGuide, buildPlace} from '../../support/guideFactories';

const oldGuide = buildGuide({places: [buildPlace({nameEn: 'Benu'})]});
const newGuide = buildGuide({places: [buildPlace({nameEn: 'Meditas'})]});

async function createServiceOnVersion1(secondGuide = newGuide) {
  const databases = new Map();
  const guideService = await createTestGuideService({
    guidesByVersion: {1: oldGuide, 2: secondGuide},
    databases,
  });
  await installVersion(guideService, 1);
  return {guideService, databases};
}

describe('installation', () => {
  it('is loading until the first activation, and absent without a guide', async () => {
    const guideService = await createTestGuideService({guidesByVersion: {}});
    expect(guideService.getState().status).toBe('loading');
    await guideService.activateInstallation(null);
    expect(guideService.getState()).toMatchObject({
      status: 'absent',
      places: [],
    });
  });

  it('keeps every place of a guide larger than one batch', async () => {
    const places = Array.from({length: 1100}, () => buildPlace());
    const guideService = await createInstalledService(buildGuide({places}));
    expect([...guideService.getState().placesById.keys()]).toEqual(
      places.map(place => place.id),
    );
  });

  it('lists each day of a state holiday and no festival day', async () => {
    const guideService = await createInstalledService(
      buildGuide({
        events: [
          buildEvent({
            startDate: '2027-07-13',
            endDate: '2027-07-14',
            isNationalHoliday: true,
          }),
          buildEvent({startDate: '2027-07-20'}),
        ],
      }),
    );
    expect([...guideService.getState().holidayDates]).toEqual([
      '2027-07-13',
      '2027-07-14',
    ]);
  });

  it('serves the old guide until the new one is activated', async () => {
    const {guideService} = await createServiceOnVersion1();
    await guideService.prepareInstallation(buildInstallation(2));
    expect(await searchNames(guideService, 'benu')).toEqual(['Benu']);
    await guideService.activateInstallation(buildInstallation(2));
    expect(await searchNames(guideService, 'meditas')).toEqual(['Meditas']);
  });

  it('stays usable when the active version is installed again', async () => {
    const {guideService} = await createServiceOnVersion1();
    await installVersion(guideService, 1);
    expect(await searchNames(guideService, 'benu')).toEqual(['Benu']);
  });

  it('lists matches from before an update with the places that they were found in', async () => {
    const {guideService} = await createServiceOnVersion1();
    const matches = await guideService.searchPlaces('benu');
    await installVersion(guideService, 2);
    const {places} = guideService.listPlaces({
      matches,
      sort: 'relevance',
      language: 'en',
    });
    expect(places.map(place => place.nameEn)).toEqual(['Benu']);
  });

  it('deletes a discarded database, and a repeat is harmless', async () => {
    const {guideService, databases} = await createServiceOnVersion1();
    await installVersion(guideService, 2);
    await guideService.discardInstallation('sha1');
    await guideService.discardInstallation('sha1');
    expect([...databases.keys()]).toEqual(['guide-sha2.db']);
  });

  it('rejects a newer formatVersion as appOutdated', async () => {
    const {guideService} = await createServiceOnVersion1({formatVersion: 2});
    await expect(
      guideService.prepareInstallation(buildInstallation(2)),
    ).rejects.toMatchObject({code: 'appOutdated'});
  });
});

describe.each([
  ['null', null, 'formatVersion'],
  ['no events', {...newGuide, events: undefined}, 'events'],
  [
    'a text coordinate',
    buildGuide({places: [buildPlace({lat: '42'})]}),
    'places.0.lat',
  ],
  [
    'a photo outside the bundle',
    buildGuide({places: [buildPlace({photoPaths: ['photos/../../notes']})]}),
    'places.0.photoPaths',
  ],
  [
    'a duplicate id',
    buildGuide({places: [newGuide.places[0], newGuide.places[0]]}),
    'UNIQUE',
  ],
])('a guide.json with %s', (_, malformedGuide, expectedMessage) => {
  it('is rejected and leaves only the old guide', async () => {
    const {guideService, databases} =
      await createServiceOnVersion1(malformedGuide);
    await expect(
      guideService.prepareInstallation(buildInstallation(2)),
    ).rejects.toThrow(expectedMessage);
    expect([...databases.keys()]).toEqual(['guide-sha1.db']);
    expect(await searchNames(guideService, 'benu')).toEqual(['Benu']);
  });
});

describe('place detail', () => {
  const photo = {
    path: 'photos/cover.jpg',
    thumbnailPath: 'photos/thumbnails/cover.jpg',
    author: 'A. B.',
    licence: 'CC0',
  };
  const place = buildPlace({descEn: `It's "100%"`, photoPaths: [photo.path]});
  const buildReview = (id, createdAt) => ({
    id,
    placeId: place.id,
    text: '',
    author: '',
    createdAt,
    score: 8,
  });
  const guide = buildGuide({
    places: [place],
    photos: [photo],
    reviews: [
      buildReview('older', '2027-01-01T10:00:00Z'),
      buildReview('newer', '2027-02-01T10:00:00Z'),
    ],
  });

  it('has every field, the photos and the bundle version', async () => {
    const guideService = await createInstalledService(guide);
    expect(await guideService.getPlaceDetail(place.id)).toMatchObject({
      ...place,
      photos: [photo],
      bundleVersion: 1,
    });
  });

  it('has the newest review first', async () => {
    const guideService = await createInstalledService(guide);
    const {reviews} = await guideService.getPlaceDetail(place.id);
    expect(reviews.map(review => review.id)).toEqual(['newer', 'older']);
  });

  it('is null for an unknown id', async () => {
    const guideService = await createInstalledService(guide);
    expect(await guideService.getPlaceDetail('osm-node-1')).toBeNull();
  });

  it("resolves a summary's thumbnail inside the installation", async () => {
    const guideService = await createInstalledService(guide);
    const [{thumbnailPath}] = guideService.getState().places;
    expect(guideService.getPhotoUri(thumbnailPath)).toBe(
      'file:///guide/1/photos/thumbnails/cover.jpg',
    );
  });
});
