import {FRAME_HEIGHT, createScriptedScene} from './support/scriptedScene';

const USER = {hipX: 60};
const COAT = {...USER, headPeak: 0.4, detectionScore: 0.4};
const HOODED_USER = {...USER, headPeak: 0.65};
const UNDETECTED_HOOD = {...HOODED_USER, detectionScore: 0.4};
const COLLEAGUE = {hipX: 190, torsoPx: 30, detectionScore: 0.99};
const VISITOR = {hipX: 180, torsoPx: 110, thighDeg: 180};

const getHipX = ({landmarks}) => Math.round(landmarks.hip.x * FRAME_HEIGHT);

let showPeople;
beforeEach(() => {
  showPeople = createScriptedScene();
});

describe('telling a person from an object', () => {
  test('a coat is nobody even when both models accept it', async () => {
    const reading = await showPeople([{...COAT, detectionScore: 0.9}]);

    expect(reading.invalidReason).toBe('nobody');
  });

  test('a coat that replaces the user is nobody on the next frame', async () => {
    await showPeople([USER]);

    expect((await showPeople([COAT])).invalidReason).toBe('nobody');
  });

  test('a distinct head makes up for a weak detection', async () => {
    const reading = await showPeople([{...USER, detectionScore: 0.4}]);

    expect(reading.invalidReason).toBeNull();
  });

  test('an indistinct head with a weak detection is not acquired', async () => {
    expect((await showPeople([UNDETECTED_HOOD])).invalidReason).toBe('nobody');
  });

  test('an indistinct head stays tracked through one detector miss', async () => {
    await showPeople([HOODED_USER]);

    expect((await showPeople([UNDETECTED_HOOD])).invalidReason).toBeNull();
  });

  test('an indistinct head is dropped after repeated detector misses', async () => {
    await showPeople([HOODED_USER]);

    expect((await showPeople([UNDETECTED_HOOD], 1000)).invalidReason).toBe(
      'nobody',
    );
  });

  test('a large false detection does not hide the user', async () => {
    const bag = {hipX: 180, torsoPx: 120, headPeak: 0.3};

    expect(getHipX(await showPeople([bag, USER]))).toBe(USER.hipX);
  });
});

describe('with two people', () => {
  test('the nearer one is acquired, not the one with the higher score', async () => {
    expect(getHipX(await showPeople([COLLEAGUE, USER]))).toBe(USER.hipX);
  });

  test('the user takes over from a distant colleague who was there first', async () => {
    await showPeople([COLLEAGUE]);

    expect(getHipX(await showPeople([COLLEAGUE, USER], 2000))).toBe(USER.hipX);
  });

  test('the user takes over from a standing visitor within 1 s', async () => {
    await showPeople([VISITOR]);

    expect(getHipX(await showPeople([VISITOR, USER], 1000))).toBe(USER.hipX);
  });

  test('a nearer standing visitor does not take over from the user', async () => {
    await showPeople([USER]);

    expect(getHipX(await showPeople([VISITOR, USER], 15000))).toBe(USER.hipX);
  });

  test('a distant colleague is not tracked after the user leaves', async () => {
    await showPeople([COLLEAGUE, USER], 30000);

    expect((await showPeople([COLLEAGUE], 5000)).invalidReason).toBe('nobody');
  });
});

test('a user seen briefly near the phone is acquired again far from it', async () => {
  await showPeople([{hipX: 180, torsoPx: 130}], 1000);

  const reading = await showPeople([{...USER, torsoPx: 40}]);

  expect(reading.invalidReason).toBeNull();
});
