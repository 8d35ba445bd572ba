import {getAngles} from '../../src/posture/reading';
import {createScriptedScene} from './support/scriptedScene';

let showPeople;
beforeEach(async () => {
  showPeople = createScriptedScene();
  await showPeople([{hipX: 120}], 2000);
});

const readTorsoDeg = async (person, durationMs) =>
  getAngles(await showPeople([person], durationMs)).torsoDeg;

test('a hip that slips back 4° for one frame moves the torso under 1°', async () => {
  expect(await readTorsoDeg({hipX: 114.4, torsoDeg: 4})).toBeLessThan(1);
});

test('a lean shows in full on its first frame', async () => {
  expect(await readTorsoDeg({torsoDeg: 20})).toBeCloseTo(20, 1);
});

describe.each([
  ['forward', 155],
  ['back', 85],
])('a chair that rolls %s', (_, hipX) => {
  test('reads as a lean of under 5° while it moves', async () => {
    expect(Math.abs(await readTorsoDeg({hipX}))).toBeLessThan(5);
  });

  test('reads as upright within 1° after 2 s', async () => {
    expect(Math.abs(await readTorsoDeg({hipX}, 2000))).toBeLessThan(1);
  });
});
