import fc from 'fast-check';
import {computeScore} from '../../../src/posture/score';
import {sumBy} from '../../../src/posture/statistics';
import {
  addToBuckets,
  createBucketLog,
  getIsoTimeAt,
  listBuckets,
} from '../../../src/posture/timeline';
import {
  DAY_MS,
  createExactEntry,
  createScriptedEntry,
  summarizeEntry,
} from '../../support/sessionFixtures';

fc.configureGlobal({seed: 20270108, numRuns: 150});

const EVENT_PAIRS = {
  away: ['away_start', 'away_end'],
  paused: ['pause', 'resume'],
};

/** Divides `totalMs` among weighted segments, each one kind of time. */
const createEntry = ({startedAt, totalMs, segments}) => {
  const totalWeight = sumBy(segments, ({weight}) => weight);
  const totalsMs = {good: 0, bad: 0, away: 0, paused: 0, unseen: 0};
  const events = [];
  let bucketLog = createBucketLog([]);
  let fromMs = 0;
  for (const {kind, weight} of segments) {
    const toMs = fromMs + Math.floor((totalMs * weight) / totalWeight);
    totalsMs[kind] += toMs - fromMs;
    if (kind === 'good' || kind === 'bad') {
      bucketLog = addToBuckets(bucketLog, fromMs, toMs, kind === 'good');
    } else if (EVENT_PAIRS[kind]) {
      events.push([fromMs, EVENT_PAIRS[kind][0]], [toMs, EVENT_PAIRS[kind][1]]);
    }
    fromMs = toMs;
  }
  const time = {
    trackedSec: (totalsMs.good + totalsMs.bad) / 1000,
    goodSec: totalsMs.good / 1000,
  };
  const {session} = createScriptedEntry([], {startedAt});
  return {
    session: {
      ...session,
      ...time,
      endedAt: getIsoTimeAt(session, totalMs),
      awaySec: totalsMs.away / 1000,
      pausedSec: totalsMs.paused / 1000,
      longestGoodStreakSec: time.goodSec * 0.999,
      neckAlerts: 1,
      score: computeScore(time),
    },
    timeline: {buckets: listBuckets(bucketLog), events},
  };
};

const segment = fc.record({
  kind: fc.constantFrom('good', 'bad', 'away', 'paused', 'unseen'),
  weight: fc.integer({min: 1, max: 100}),
});
const anyEntry = fc
  .record({
    startedAt: fc.integer({min: 1.8e12, max: 1.9e12}),
    totalMs: fc
      .constantFrom(120000, 1200000, 7200000, DAY_MS)
      .chain((max) => fc.integer({min: 1000, max})),
    segments: fc.array(segment, {minLength: 1}),
  })
  .map(createEntry);

const assertForAnySummary = (checkSummary) =>
  fc.assert(
    fc.property(anyEntry, (entry) =>
      checkSummary(summarizeEntry(entry), entry),
    ),
  );

const listNumbers = (value) =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(listNumbers)
    : [value].filter((leaf) => typeof leaf === 'number');

test('the displayed parts add up to the displayed total', () => {
  assertForAnySummary(
    ({
      durations: {trackedSec, awaySec, pausedSec, notMeasuredSec, totalSec},
    }) => {
      expect(trackedSec + awaySec + pausedSec + notMeasuredSec).toBe(totalSec);
    },
  );
});

test('each displayed part is a whole unit within one unit of its true value', () => {
  assertForAnySummary(({durations}, {session}) => {
    for (const name of ['trackedSec', 'awaySec', 'pausedSec']) {
      expect(durations[name] % durations.unitSec).toBe(0);
      expect(Math.abs(durations[name] - session[name])).toBeLessThan(
        durations.unitSec,
      );
    }
  });
});

test('the displayed good share agrees with the true one to half a unit', () => {
  assertForAnySummary(({durations}, {session}) => {
    const goodShare = session.goodSec / session.trackedSec || 0;
    const errorSec = durations.goodSec - goodShare * durations.trackedSec;
    expect(Math.abs(errorSec)).toBeLessThan(durations.unitSec / 2 + 1e-6);
  });
});

test('as displayed, streak ≤ good ≤ tracked', () => {
  assertForAnySummary(({durations: {streakSec, goodSec, trackedSec}}) => {
    expect(streakSec).toBeLessThanOrEqual(goodSec);
    expect(goodSec).toBeLessThanOrEqual(trackedSec);
  });
});

test('binning keeps the sums', () => {
  assertForAnySummary(({chart: {bars}}, {session}) => {
    expect(sumBy(bars, ({trackedSec}) => trackedSec)).toBeCloseTo(
      session.trackedSec,
      5,
    );
    expect(sumBy(bars, ({goodSec}) => goodSec)).toBeCloseTo(session.goodSec, 5);
  });
});

test('there are never more than 60 bars', () => {
  assertForAnySummary(({chart}) => {
    expect(chart.bars.length).toBeLessThanOrEqual(60);
  });
});

test('there are three to five clock labels', () => {
  assertForAnySummary(({chart}) => {
    expect([3, 4, 5]).toContain(chart.ticks.length);
  });
});

test('every figure is finite and not negative', () => {
  assertForAnySummary((summary) => {
    expect(
      listNumbers(summary).filter(
        (value) => !Number.isFinite(value) || value < 0,
      ),
    ).toEqual([]);
  });
});

test('a later session changes nothing', () => {
  assertForAnySummary(({startMs}, entry) => {
    const [later, ...earlier] = [1, -1, -2, -3].map(
      (days) =>
        createExactEntry([[20, 50 - days * 10]], {
          startedAtMs: startMs + days * DAY_MS,
        }).session,
    );
    expect(
      JSON.stringify(summarizeEntry(entry, [later, entry.session, ...earlier])),
    ).toBe(JSON.stringify(summarizeEntry(entry, earlier)));
  });
});
