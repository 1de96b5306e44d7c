import { groupBy } from '../../Utils/collections';
import { formatDate } from '../../Utils/format';
import { foldText } from '../../Utils/text';
import { toWarning } from '../Form/issues';
import { calculateMean } from './arithmetic';
import { parseDay, toStoredDate } from './calendar';
import { roundHalfUp } from './rounding';

const DEFAULT_BENCHMARK_NTU = 50;
// Far finer than any meter, and coarse enough to drop the binary error of a sum.
const COMPARISON_DECIMAL_COUNT = 8;

const NO_WEEK = {
  weekStartDate: null,
  meanNtu: null,
  isExceeded: null,
  sampleCount: null,
  sampleDates: [],
};

/** Returns the same key for "DP-01", "dp 1" and "DP1". */
const getDischargePointKey = (dischargePoint = '') =>
  (foldText(dischargePoint).match(/\d+|[^\d\s#.,_/\u2013-]+/g) ?? [])
    .map(token => token.replace(/^0+(?=\d)/, ''))
    .join(' ');

const isComplete = ({ date, ntu }) =>
  parseDay(date).isValid() && Number.isFinite(ntu);

const getWeekStartDate = ({ date }) =>
  toStoredDate(parseDay(date).startOf('isoWeek'));

/** A time identifies a sample. A day without a time does so only together with the reading. */
const getSampleKey = ({ date, ntu }) =>
  date.includes('T') ? date : `${date} ${ntu}`;

/** A copied survey repeats its samples, so one that an earlier list has is not added again. */
const mergeSamples = sampleLists => {
  const merged = [];
  const seenKeys = new Set();
  for (const samples of sampleLists) {
    merged.push(
      ...samples.filter(sample => !seenKeys.has(getSampleKey(sample))),
    );
    samples.forEach(sample => seenKeys.add(getSampleKey(sample)));
  }
  return merged;
};

const summarizeWeek = (weekStartDate, samples, benchmarkNtu) => {
  const meanNtu = calculateMean(samples.map(({ ntu }) => ntu));
  const dates = samples.map(({ date }) => toStoredDate(parseDay(date)));
  return {
    weekStartDate,
    meanNtu: roundHalfUp(meanNtu, 1),
    isExceeded: roundHalfUp(meanNtu, COMPARISON_DECIMAL_COUNT) > benchmarkNtu,
    sampleCount: samples.length,
    sampleDates: [...new Set(dates)].sort(),
  };
};

/**
 * Averages each Monday-to-Sunday week in which one of samples was taken. The outputs beside weeks
 * describe the last of them. surveys, if given, is [{ dischargePoint, samples }] with the open
 * survey first; the others add their samples from the same discharge point and weeks.
 */
const calculateWeeklyTurbidityAverage = ({
  samples = [],
  benchmarkNtu = DEFAULT_BENCHMARK_NTU,
  dischargePoint,
  surveys = [],
}) => {
  const ownSamples = samples.filter(isComplete);
  const weekStartDates = [...new Set(ownSamples.map(getWeekStartDate))].sort();
  const sampleLists = [ownSamples];
  const otherDischargePoints = new Set();
  for (const survey of surveys.slice(1)) {
    const weekSamples = survey.samples.filter(
      sample =>
        isComplete(sample) && weekStartDates.includes(getWeekStartDate(sample)),
    );
    if (
      getDischargePointKey(survey.dischargePoint) ===
      getDischargePointKey(dischargePoint)
    ) {
      sampleLists.push(weekSamples);
    } else if (weekSamples.length > 0) {
      otherDischargePoints.add(survey.dischargePoint || 'Unnamed');
    }
  }
  const samplesByWeek = groupBy(mergeSamples(sampleLists), getWeekStartDate);
  const weeks = weekStartDates.map(date =>
    summarizeWeek(date, samplesByWeek.get(date), benchmarkNtu),
  );
  return {
    weeks,
    ...(weeks.at(-1) ?? NO_WEEK),
    otherDischargePoints: [...otherDischargePoints],
    issues: weeks
      .filter(week => week.isExceeded)
      .map(week =>
        toWarning(
          `The week of ${formatDate(
            week.weekStartDate,
          )} averages above ${benchmarkNtu} NTU. Take corrective action immediately.`,
        ),
      ),
  };
};

export const TURBIDITY_FORMULAS = {
  weeklyTurbidityAverage: {
    label: 'Weekly turbidity average',
    inputs: [
      {
        key: 'samples',
        label: 'Samples',
        type: 'table',
        columns: [
          { key: 'date', label: 'Date taken', type: 'date' },
          { key: 'ntu', label: 'Turbidity', type: 'number', unit: 'NTU' },
        ],
      },
      {
        key: 'benchmarkNtu',
        label: 'Benchmark',
        type: 'number',
        unit: 'NTU',
        defaultBinding: { value: DEFAULT_BENCHMARK_NTU },
      },
      {
        key: 'dischargePoint',
        label: 'Discharge point',
        type: 'text',
        isOptional: true,
      },
      {
        key: 'surveys',
        isInternal: true,
        surveyInputKeys: ['dischargePoint', 'samples'],
      },
    ],
    outputs: [
      {
        key: 'meanNtu',
        label: 'Weekly average',
        type: 'number',
        unit: 'NTU',
        decimals: 1,
      },
      { key: 'isExceeded', label: 'Above the benchmark', type: 'yesNo' },
      { key: 'weekStartDate', label: 'Week of', type: 'date' },
      { key: 'sampleCount', label: 'Samples', type: 'number' },
      { key: 'sampleDates', label: 'Sampled on', type: 'date', isList: true },
      {
        key: 'otherDischargePoints',
        label: 'Points averaged separately',
        type: 'text',
        isList: true,
      },
    ],
    calculate: calculateWeeklyTurbidityAverage,
  },
};
