import path from 'node:path';
import {loadNodeModels} from '../../dev/inference/nodeModels';
import {trackFrames} from '../../dev/replay/trackFrames';
import {getAngles, isValidReading} from '../../src/posture/reading';
import {describeWithFootage, listFootage} from '../support/footage';
import {loadStill} from './support/stillFrames';

describeWithFootage('photos', () => {
  let models;
  beforeAll(async () => {
    models = await loadNodeModels();
  });

  const readPhoto = async (file, filter) =>
    (await trackFrames([loadStill(file, filter)], models)).readings[0];

  const readPhotos = async (directory, prefix) => {
    const readings = [];
    for (const filePath of listFootage(directory)) {
      if (path.basename(filePath).startsWith(prefix)) {
        readings.push(await readPhoto(filePath));
      }
    }
    expect(readings.length).toBeGreaterThan(0);
    return readings;
  };

  test('at most one room of chairs, sofas and bags is valid', async () => {
    const readings = await readPhotos('nobody', 'room');

    expect(readings.filter(isValidReading).length).toBeLessThanOrEqual(1);
  });

  test.each(['a', 'b'])(
    'person %s reads recline < straight < hunchback',
    async (person) => {
      const readTorsoAngles = async (posture) => {
        const readings = await readPhotos('side', `${person}-${posture}`);
        expect(readings.every(isValidReading)).toBe(true);
        return readings.map((reading) => getAngles(reading).torsoDeg);
      };

      const straightDeg = await readTorsoAngles('straight');

      expect(Math.max(...(await readTorsoAngles('recline')))).toBeLessThan(
        Math.min(...straightDeg),
      );
      expect(Math.min(...(await readTorsoAngles('hunchback')))).toBeGreaterThan(
        Math.max(...straightDeg),
      );
    },
  );

  test('a mirror image has the other side and the same angles within 3°', async () => {
    const original = await readPhoto('side/a-straight-1.jpg');
    const mirrored = await readPhoto('side/a-straight-1.jpg', 'hflip');

    expect([original.side, mirrored.side]).toEqual(['right', 'left']);
    for (const name of ['neckDeg', 'torsoDeg']) {
      expect(
        Math.abs(getAngles(mirrored)[name] - getAngles(original)[name]),
      ).toBeLessThan(3);
    }
  });

  test.each(['transpose=clock', 'transpose=cclock'])(
    'a picture turned by %s is phone_sideways',
    async (filter) => {
      const reading = await readPhoto('side/a-straight-1.jpg', filter);

      expect(reading.invalidReason).toBe('phone_sideways');
    },
  );

  test('a picture that ends above the hip is invalid', async () => {
    const reading = await readPhoto(
      'labelled/bright-010.jpg',
      'crop=iw:400:0:0',
    );

    expect(reading.landmarks.hip.confidence).toBe(0);
  });
});
