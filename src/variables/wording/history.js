const historyWording = {
  title: 'History',
  chartTitle: 'Last 14 days',
  sessions: 'Sessions',
  empty: 'Your sessions will appear here',
  emptyMessage: 'Start one from the home screen.',
  getChartOverview: (scoredDays) =>
    scoredDays.length === 0
      ? 'No daily scores in the last 14 days'
      : `Daily scores: ${scoredDays
          .map(({date, score}) => `${date}, ${score} percent`)
          .join('; ')}`,
};

export default historyWording;
