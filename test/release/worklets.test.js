import path from 'path';
import {findWorkletFaults} from './support/findWorkletFaults';
import {
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';

const FACTORY_BY_FILE_NAME = {'createFrameWorklet.js': 'createFrameWorklet'};

const workletFiles = listProjectFiles('src', /\.js$/).filter((filePath) =>
  readProjectFile(filePath).includes("'worklet';"),
);

test.each(workletFiles)('%s is safe in the worklet runtime', (filePath) => {
  const faults = findWorkletFaults(
    readProjectFile(filePath),
    resolveProjectPath(filePath),
    FACTORY_BY_FILE_NAME[path.basename(filePath)],
  );

  expect(faults).toEqual([]);
});

describe('the worklet check', () => {
  const findFaultsInBody = (body) =>
    findWorkletFaults(
      `
      const POINT = {x: 1};
      const INDICES = [7, 8];
      const BUFFER = new Float32Array(4);
      let frameCount = 0;
      const plainHelper = () => 1;
      const earlierWorklet = () => { 'worklet'; return 1; };
      export const run = (input) => { 'worklet'; ${body} };
      const laterWorklet = () => { 'worklet'; return 1; };
      `,
      __filename,
    );

  test.each([
    ['const [first] = input;', '_slicedToArray is not a worklet'],
    ['return [...input];', '_toConsumableArray is not a worklet'],
    ['return Math.max(...input);', '_toConsumableArray is not a worklet'],
    [
      'const {x, ...rest} = input;',
      '_objectWithoutProperties is not a worklet',
    ],
    ['return {[input]: 1};', '_defineProperty is not a worklet'],
    ['return plainHelper();', 'plainHelper is not a worklet'],
    ['return isFinite(input);', 'isFinite is not a worklet'],
    ['return laterWorklet();', 'laterWorklet is undefined'],
    ['return {...POINT};', 'POINT is spread'],
    ['return BUFFER[0];', 'BUFFER is a typed array'],
    ['frameCount++;', 'frameCount is reassigned'],
    ['return INDICES.slice(1);', 'INDICES.slice is unavailable'],
  ])('rejects `%s`', (body, expectedFault) => {
    expect(findFaultsInBody(body)).toContain(expectedFault);
  });

  test.each([
    'const {x} = POINT; return x;',
    'return {...input, x: POINT.x};',
    'for (const index of INDICES) { input[index] = 0; }',
    'return input?.x ?? earlierWorklet();',
  ])('accepts `%s`', (body) => {
    expect(findFaultsInBody(body)).toEqual([]);
  });

  test('throws if a worklet is never created', () => {
    const source = "export const create = () => () => { 'worklet'; };";

    expect(() => findWorkletFaults(source, __filename)).toThrow('Only 0 of 1');
  });
});
