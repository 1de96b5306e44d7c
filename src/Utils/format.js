import moment from 'moment';

const numberFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 10,
});

export const formatNumber = number => numberFormat.format(number);

/** Returns, for example, "1 photo" or "1,200 photos". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Joins the truthy parts with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const formatDate = date => moment(date).format('MMM D, YYYY');

// Date parses a timestamp many times faster than moment does.
const toMoment = timestamp => moment(new Date(timestamp));

export const formatTime = timestamp => toMoment(timestamp).format('h:mm A');

/** Returns "Today", "Yesterday" or the date. */
export const formatDay = timestamp => {
  const dayCount = moment()
    .startOf('day')
    .diff(toMoment(timestamp).startOf('day'), 'days');
  return ['Today', 'Yesterday'][dayCount] ?? formatDate(toMoment(timestamp));
};

export const formatDayAndTime = timestamp =>
  `${formatDay(timestamp)}, ${formatTime(timestamp)}`;

/** Returns "just now", "5 min ago" or, from one hour on, the day and time. */
export const formatElapsedTime = (timestamp, now = Date.now()) => {
  const minuteCount = moment(now).diff(toMoment(timestamp), 'minutes');
  if (minuteCount >= 60) {
    return formatDayAndTime(timestamp).replace(/^(Today|Yesterday)/, day =>
      day.toLowerCase(),
    );
  }
  return minuteCount < 1 ? 'just now' : `${minuteCount} min ago`;
};

export const formatBytes = byteCount => {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1000
    ? `${Math.ceil(kilobytes)} KB`
    : `${Number((kilobytes / 1024).toFixed(1))} MB`;
};
