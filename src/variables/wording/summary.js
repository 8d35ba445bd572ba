import {
  formatDate,
  formatTime,
  formatTimeRange,
  isSameDay,
} from '../../utils/date';
import {formatDuration, formatSpokenDuration} from '../../utils/duration';
import {formatCount} from '../../utils/text';
import commonWording from './common';

const COMPARISONS = {
  close: (score) => `Close to your recent sessions (${score}%).`,
  above: (score) => `Above your recent sessions (${score}%).`,
  below: (score) => `Your recent sessions averaged ${score}%.`,
};

const OBSERVATIONS = {
  noView: () => 'The camera had no clear view of you.',
  notMeasured: ({durationSec}) =>
    `For ${formatDuration(durationSec)} you were out of view or partly hidden.`,
  lowScore: () => 'If the phone or chair moved, recalibrating may help.',
  noAlerts: () => 'No reminders needed.',
  trend: ({earlyPercent, latePercent}) =>
    earlyPercent > latePercent
      ? `Steadier early on (${earlyPercent}%) than near the end (${latePercent}%).`
      : `Steadier near the end (${latePercent}%) than early on (${earlyPercent}%).`,
  dominantArea: ({area}) => `Most reminders were for your ${area}.`,
  steadiest: ({startMs, endMs}, is24Hour) =>
    `Steadiest from ${formatTime(startMs, is24Hour)} to ${formatTime(endMs, is24Hour)}.`,
};

const END_NOTES = {
  timeout: 'Ended automatically after 4 hours away or paused.',
  interrupted: 'Ended when the app was closed.',
};

// With large text, a line must not break between a number and its unit.
const formatUnbrokenDuration = (seconds, unitSec) =>
  formatDuration(seconds, unitSec).replace(/ /g, '\u00A0');

const getTrackedLine = (
  {score, durations},
  formatLength = formatUnbrokenDuration,
) => {
  const formatPart = (seconds) => formatLength(seconds, durations.unitSec);
  return score === null
    ? `${formatPart(durations.trackedSec)} tracked in ${formatPart(durations.totalSec)}.`
    : `${formatPart(durations.goodSec)} of the ${formatPart(durations.trackedSec)} tracked.`;
};

const getBarSize = (barMinutes) =>
  `Each bar is ${formatCount(barMinutes, 'minute')}`;

const summaryWording = {
  title: 'Summary',
  inGoodPosture: 'in good posture',
  getTrackedLine,
  getDateLine: ({startMs, endMs}, is24Hour, nowMs) => {
    const formatDateTime = (timeMs) =>
      `${formatDate(timeMs, nowMs)}, ${formatTime(timeMs, is24Hour)}`;
    return isSameDay(startMs, endMs)
      ? `${formatDate(startMs, nowMs)}, ${formatTimeRange(startMs, endMs, is24Hour)}`
      : `${formatDateTime(startMs)}\nto ${formatDateTime(endMs)}`;
  },
  getSpokenHeadline: (summary) => {
    const opening =
      summary.score === null
        ? commonWording.tooShortToScore
        : `${summary.score} percent in good posture`;
    return `${opening}: ${getTrackedLine(summary, formatSpokenDuration)}`;
  },
  getComparison: ({kind, recentScore}) => COMPARISONS[kind](recentScore),
  getObservation: (observation, is24Hour) =>
    OBSERVATIONS[observation.kind](observation, is24Hour),
  getEndNote: ({endReason, endMs}, is24Hour) =>
    `${END_NOTES[endReason]} Last activity at ${formatTime(endMs, is24Hour)}.`,
  openSetup: 'Check your setup',

  chart: {
    title: 'Through the session',
    unavailable: 'The chart is unavailable for this session.',
    hint: 'Touch the chart for details.',
    noSelection: 'No period selected',
    minuteStrip: 'Minute by minute',
    getBarSize,
    getOverview: ({bars, barMinutes}) => {
      const percents = bars
        .map(({percent}) => percent)
        .filter((percent) => percent !== null);
      const range =
        percents.length > 0
          ? `Lowest ${Math.min(...percents)} percent, highest ${Math.max(...percents)} percent`
          : 'Nothing tracked';
      return `Good posture through the session. ${getBarSize(barMinutes)}. ${range}.`;
    },
    getPeriod: (period, is24Hour, formatLength = formatDuration) => {
      const range = formatTimeRange(period.startMs, period.endMs, is24Hour);
      if (period.percent === null) {
        return `${range}, nothing tracked`;
      }
      const unitSec = period.trackedSec < 60 ? 1 : 60;
      const unitCount = Math.max(1, Math.round(period.trackedSec / unitSec));
      return [
        range,
        `${period.percent}% good`,
        `${formatLength(unitCount * unitSec)} tracked`,
        period.neckAlerts && formatCount(period.neckAlerts, 'neck reminder'),
        period.torsoAlerts && formatCount(period.torsoAlerts, 'torso reminder'),
      ]
        .filter(Boolean)
        .join(', ');
    },
  },

  longestStreak: 'Longest good streak',
  postureReminders: 'Posture reminders',
  getAlertCounts: ({neckAlerts, torsoAlerts}) =>
    `Neck ${neckAlerts}, Torso ${torsoAlerts}`,
  standUpReminders: 'Stand-up reminders',
  timeAway: 'Time away',
  getTimeAway: ({timeAway, durations}, formatLength = formatDuration) => {
    if (timeAway.count === 0) {
      return durations.awaySec > 0 ? 'Only briefly' : 'None';
    }
    const longest = formatLength(timeAway.longestSec);
    return timeAway.count === 1
      ? `Once, ${longest}`
      : `${timeAway.count} times, longest ${longest}`;
  },

  part: {
    total: 'Total',
    tracked: 'Tracked',
    good: 'In good posture',
    away: 'Away',
    paused: 'Paused',
    notMeasured: 'Not measured',
  },

  methodTitle: 'How this is measured',
  methodSentences: [
    'Your neck and torso are compared with the posture you calibrated.',
    'Brief movements, like reaching for a cup, count as good.',
    'Time away or paused is left out of the score.',
    'Changing the sensitivity changes the score of later sessions.',
  ],
  deleteSession: 'Delete session',
};

export default summaryWording;
