import {loadClip} from '../../dev/bench/clips';
import {generateFrames, mapPixels} from '../../dev/bench/syntheticFrames';
import {loadNodeModels} from '../../dev/inference/nodeModels';
import {trackFrames} from '../../dev/replay/trackFrames';
import {EVENT_KIND} from '../../src/posture/constants';
import {FRAME_INTERVAL_MS} from '../../src/vision';
import {describeWithFootage} from '../support/footage';
import {listEventKinds, runSession} from './support/reports';
import {
  BODY_REGION,
  addFlicker,
  loadStill,
  loadUprightSitter,
  mapRegion,
} from './support/stillFrames';

const LEAVE_AT_MS = 2000;
const RETURN_AT_MS = 24250;

describeWithFootage('presence', () => {
  let models;
  let sitter;
  let emptyChair;
  beforeAll(async () => {
    models = await loadNodeModels();
    sitter = loadUprightSitter();
    emptyChair = mapRegion(sitter, BODY_REGION, () => 100);
  });

  const monitorScene = async (durationMs, getFrame) =>
    runSession(
      (await trackFrames(generateFrames(durationMs, getFrame), models))
        .readings,
    );

  /** Resolves to the time from the user's return to the state monitoring. */
  const measureReturnDelayMs = async (
    presentFrame,
    absentFrame,
    disturbFrame = (frame) => frame,
  ) => {
    const monitor = await monitorScene(RETURN_AT_MS + 4000, (atMs) =>
      disturbFrame(
        atMs >= LEAVE_AT_MS && atMs < RETURN_AT_MS ? absentFrame : presentFrame,
        atMs,
      ),
    );
    expect(listEventKinds(monitor)).toEqual([
      EVENT_KIND.awayStart,
      EVENT_KIND.awayEnd,
    ]);
    const [awayEndMs] = monitor.events[1];
    return awayEndMs - RETURN_AT_MS;
  };

  describe('monitoring resumes within 3 s', () => {
    test('when the user returns to an empty chair', async () => {
      expect(
        await measureReturnDelayMs(sitter, emptyChair),
      ).toBeLessThanOrEqual(3000);
    });

    test('when the user returns beside a flickering screen', async () => {
      expect(
        await measureReturnDelayMs(sitter, emptyChair, addFlicker),
      ).toBeLessThanOrEqual(3000);
    });

    test('when the user returns far from the phone', async () => {
      const distantSitter = loadStill('videos/brief-reach.mp4');
      const bodyRegion = {left: 70, top: 45, right: 135, bottom: 165};
      const emptyRoom = mapRegion(distantSitter, bodyRegion, () => 160);

      expect(
        await measureReturnDelayMs(distantSitter, emptyRoom),
      ).toBeLessThanOrEqual(3000);
    });

    test('when the lights come back on', async () => {
      const darkness = mapPixels(sitter, (value) => value / 200);

      expect(await measureReturnDelayMs(sitter, darkness)).toBeLessThanOrEqual(
        3000,
      );
    });
  });

  test('a flickering screen beside an empty chair costs under 0.5 model runs a second', async () => {
    const frames = generateFrames(120000, (atMs) =>
      addFlicker(emptyChair, atMs),
    );

    expect((await trackFrames(frames, models)).modelRuns).toBeLessThan(60);
  });

  test('the session stays away when bags replace the user', async () => {
    const bags = loadStill('nobody/room-02.jpg', 'crop=640:360');

    const monitor = await monitorScene(20000, (atMs) =>
      atMs < LEAVE_AT_MS ? sitter : bags,
    );

    expect(listEventKinds(monitor)).toEqual([EVENT_KIND.awayStart]);
  });

  test('the session stays away when someone walks past', async () => {
    const walk = await loadClip('passer-by');

    const monitor = await monitorScene(
      12000,
      (atMs) => walk[(atMs - 5000) / FRAME_INTERVAL_MS] ?? emptyChair,
    );

    expect(listEventKinds(monitor)).toEqual([EVENT_KIND.awayStart]);
  });
});
