import {hasFootage} from '../../dev/bench/footage';

export {getFootagePath, listFootage} from '../../dev/bench/footage';

/** Like describe, but skipped unless PLUMBLINE_FOOTAGE is set. */
export const describeWithFootage = hasFootage() ? describe : describe.skip;
