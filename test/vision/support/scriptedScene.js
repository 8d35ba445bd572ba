/** Drives a tracker with models that report scripted people instead of pixels. */
import {analyzeFrame} from '../../../dev/inference/analyzeFrame';
import {FRAME_INTERVAL_MS, createPoseTracker} from '../../../src/vision';
import {getFrameCrop} from '../../../src/vision/crop';

export const FRAME_WIDTH = 240;
export const FRAME_HEIGHT = 320;

const LEFT_LANDMARK_INDICES = {ear: 7, shoulder: 11, hip: 23, knee: 25};

const DEFAULT_PERSON = {
  hipX: 120,
  hipY: 220,
  torsoPx: 80,
  neckDeg: 10,
  torsoDeg: 0,
  thighDeg: 90,
  side: 'right',
  shoulderSpreadPx: 0,
  detectionScore: 0.9,
  headPeak: 0.9,
  kneePeak: 0.8,
};

const convertToLogit = (probability) =>
  Math.log(probability / (1 - probability));

const locateJoints = (person) => {
  const forwardSign = person.side === 'right' ? 1 : -1;
  const extendFrom = ({x, y}, lengthInTorsos, angleDeg) => {
    const lengthPx = lengthInTorsos * person.torsoPx;
    return {
      x: x + forwardSign * lengthPx * Math.sin((angleDeg * Math.PI) / 180),
      y: y - lengthPx * Math.cos((angleDeg * Math.PI) / 180),
    };
  };
  const hip = {x: person.hipX, y: person.hipY};
  const shoulder = extendFrom(hip, 1, person.torsoDeg);
  const ear = extendFrom(shoulder, 0.4, person.neckDeg);
  return {
    // Like the real model's, this hip slides back as the ear moves forward.
    hip: {x: hip.x - 0.15 * (ear.x - shoulder.x), y: hip.y},
    shoulder,
    ear,
    knee: extendFrom(hip, 0.8, person.thighDeg),
    top: extendFrom(hip, 1.75, person.torsoDeg),
  };
};

const mapToCrop = (crop, {x, y}) => {
  const area = crop.axisX ** 2 + crop.axisY ** 2;
  const rightward =
    ((x - crop.x) * crop.axisX + (y - crop.y) * crop.axisY) / area;
  const downward =
    ((y - crop.y) * crop.axisX - (x - crop.x) * crop.axisY) / area;
  return {
    u: 0.5 + (crop.isMirrored ? -rightward : rightward),
    v: 0.5 + downward,
  };
};

/** Writes each person to one of the two anchors at input pixel (4, 4). */
const encodeDetections = (people) => {
  const values = new Float32Array(2254 * 12);
  const logits = new Float32Array(2254).fill(-20);
  const crop = getFrameCrop({width: FRAME_WIDTH, height: FRAME_HEIGHT});
  const encodePoint = (point) => {
    const {u, v} = mapToCrop(crop, point);
    return [u * 224 - 4, v * 224 - 4];
  };
  people.forEach((person, index) => {
    const {ear, hip, top} = locateJoints(person);
    const faceSize = (0.5 * person.torsoPx * 224) / crop.axisX;
    logits[index] = convertToLogit(person.detectionScore);
    values.set(
      [
        ...encodePoint(ear),
        faceSize,
        faceSize,
        ...encodePoint(hip),
        ...encodePoint(top),
      ],
      index * 12,
    );
  });
  return [values, logits];
};

/** Writes a heat map whose maximum is `peak` and whose weighted mean is (u, v). */
const writeHeatMap = (heatMaps, landmarkIndex, {u, v}, peak) => {
  const listWeights = (position) => {
    const cell = Math.floor(position);
    const fraction = position - cell;
    const maxWeight = Math.max(fraction, 1 - fraction);
    return [
      [cell, (1 - fraction) / maxWeight],
      [cell + 1, fraction / maxWeight],
    ];
  };
  for (const [row, rowWeight] of listWeights(v * 64)) {
    for (const [column, columnWeight] of listWeights(u * 64)) {
      heatMaps[(row * 64 + column) * 39 + landmarkIndex] = convertToLogit(
        peak * rowWeight * columnWeight,
      );
    }
  }
};

const encodeLandmarks = (people, crop) => {
  const values = new Float32Array(39 * 5);
  const heatMaps = new Float32Array(64 * 64 * 39).fill(-20);
  const person = people.find(
    ({hipX, hipY, torsoPx}) =>
      Math.hypot(hipX - crop.x, hipY - crop.y) < torsoPx / 2,
  );
  const writeLandmark = (index, point, depth, peak) => {
    const position = mapToCrop(crop, point);
    values.set(
      [position.u * 256, position.v * 256, depth, convertToLogit(0.99)],
      index * 5,
    );
    writeHeatMap(heatMaps, index, position, peak);
  };
  if (person) {
    const joints = locateJoints(person);
    const peaks = {ear: person.headPeak, knee: person.kneePeak};
    const leftDepth = (person.side === 'right') === crop.isMirrored ? -50 : 50;
    for (const [name, index] of Object.entries(LEFT_LANDMARK_INDICES)) {
      const {x, y} = joints[name];
      const offsetPx = name === 'shoulder' ? person.shoulderSpreadPx / 2 : 0;
      writeLandmark(index, {x: x + offsetPx, y}, leftDepth, peaks[name] ?? 0.8);
      writeLandmark(
        index + 1,
        {x: x - offsetPx, y},
        -leftDepth,
        peaks[name] ?? 0.8,
      );
    }
    writeLandmark(33, joints.hip, 0, 0.1);
    writeLandmark(34, joints.top, 0, 0.1);
  }
  return [values, Float32Array.of(person ? 1 : 0), null, heatMaps, null];
};

/**
 * Returns showPeople(people, durationMs), which analyzes every frame of that
 * duration and resolves to the last PoseReading. Each of at most two people
 * overrides fields of DEFAULT_PERSON.
 */
export const createScriptedScene = () => {
  const tracker = createPoseTracker();
  const frame = {
    pixels: new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT * 3),
    channelCount: 3,
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    timestampMs: 0,
    canSkip: false,
  };
  return async (overrides, durationMs = FRAME_INTERVAL_MS) => {
    const people = overrides.map((fields) => ({...DEFAULT_PERSON, ...fields}));
    const models = {
      detector: () => encodeDetections(people),
      landmark: () => encodeLandmarks(people, tracker.analysis.crop),
    };
    let reading;
    for (let atMs = 0; atMs < durationMs; atMs += FRAME_INTERVAL_MS) {
      frame.timestampMs += FRAME_INTERVAL_MS;
      reading = await analyzeFrame(tracker, models, frame);
    }
    return reading;
  };
};
