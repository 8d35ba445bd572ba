export const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

export const getMedian = (values) => {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

export const isAtLeastHalf = (items, predicate) =>
  items.filter(predicate).length * 2 >= items.length;
