import { toSelection } from '../Form/values';
import { addToDate, parseDay, toStoredDate } from './calendar';

const DEFAULT_RAIN_THRESHOLD_IN = 0.25;
const DEFAULT_SNOW_THRESHOLD_IN = 3.25;
const LARGE_SITE_ACRES = 5;
const ISO_FRIDAY = 5;

// Shortest first.
const INTERVALS = [
  { value: 'days7', label: 'Every 7 days', duration: { days: 7 } },
  { value: 'days14', label: 'Every 14 days', duration: { days: 14 } },
  { value: 'monthly', label: 'Monthly', duration: { months: 1 } },
];

const REPAIR_DURATIONS = {
  minorDelayed: { days: 7 },
  significant: { days: 7 },
  dewatering: { days: 0 },
};

const calculateStormInspectionTrigger = ({
  rainIn,
  snowIn = 0,
  hasSnowmeltDischarge = false,
  rainThresholdIn = DEFAULT_RAIN_THRESHOLD_IN,
  snowThresholdIn = DEFAULT_SNOW_THRESHOLD_IN,
}) => {
  if (hasSnowmeltDischarge && snowIn >= snowThresholdIn) {
    return { isTriggered: true };
  }
  return {
    isTriggered: Number.isFinite(rainIn) ? rainIn >= rainThresholdIn : null,
  };
};

/** interval is one value or several, of which the shortest applies. */
const calculateNextInspectionDate = ({ inspectionDate, interval }) => {
  const shortest = INTERVALS.find(({ value }) =>
    toSelection(interval).includes(value),
  );
  return { dueDate: addToDate(inspectionDate, shortest?.duration) };
};

const findNextBusinessDay = (date, holidays) => {
  const day = parseDay(date).add(1, 'day');
  while (
    day.isValid() &&
    (day.isoWeekday() > ISO_FRIDAY || holidays.includes(toStoredDate(day)))
  ) {
    day.add(1, 'day');
  }
  return toStoredDate(day);
};

const calculateCorrectiveActionDeadline = ({
  discoveryDate,
  repairType,
  holidays = [],
}) => ({
  dueDate:
    repairType === 'minor'
      ? findNextBusinessDay(discoveryDate, holidays)
      : addToDate(discoveryDate, REPAIR_DURATIONS[repairType]),
});

const calculateStabilizationDeadline = ({
  initiationDate,
  disturbedAcres,
  isSensitiveWater,
}) => {
  if (isSensitiveWater || disturbedAcres > LARGE_SITE_ACRES) {
    return { dueDate: addToDate(initiationDate, { days: 7 }) };
  }
  const areBothAnswered =
    isSensitiveWater === false && Number.isFinite(disturbedAcres);
  return {
    dueDate: areBothAnswered ? addToDate(initiationDate, { days: 14 }) : null,
  };
};

const DUE_DATE_OUTPUTS = [{ key: 'dueDate', label: 'Due date', type: 'date' }];

const describeDepth = (key, label) => ({
  key,
  label,
  type: 'number',
  unit: 'in',
});

export const STORMWATER_FORMULAS = {
  stormInspectionTrigger: {
    label: 'Storm triggers an inspection',
    inputs: [
      describeDepth('rainIn', 'Rain in 24 hours'),
      { ...describeDepth('snowIn', 'Snow in 24 hours'), isOptional: true },
      {
        key: 'hasSnowmeltDischarge',
        label: 'Snowmelt discharge',
        type: 'yesNo',
        isOptional: true,
      },
      {
        ...describeDepth('rainThresholdIn', 'Rain threshold'),
        defaultBinding: { value: DEFAULT_RAIN_THRESHOLD_IN },
      },
      {
        ...describeDepth('snowThresholdIn', 'Snow threshold'),
        defaultBinding: { value: DEFAULT_SNOW_THRESHOLD_IN },
      },
    ],
    outputs: [
      { key: 'isTriggered', label: 'Inspection required', type: 'yesNo' },
    ],
    calculate: calculateStormInspectionTrigger,
  },
  nextInspectionDate: {
    label: 'Next inspection date',
    inputs: [
      { key: 'inspectionDate', label: 'Inspection date', type: 'date' },
      {
        key: 'interval',
        label: 'Interval',
        type: 'choice',
        isMultiple: true,
        options: INTERVALS.map(({ value, label }) => ({ value, label })),
      },
    ],
    outputs: DUE_DATE_OUTPUTS,
    calculate: calculateNextInspectionDate,
  },
  correctiveActionDeadline: {
    label: 'Corrective action deadline',
    inputs: [
      { key: 'discoveryDate', label: 'Date found', type: 'date' },
      {
        key: 'repairType',
        label: 'Repair type',
        type: 'choice',
        options: [
          { value: 'minor', label: 'Minor' },
          { value: 'minorDelayed', label: 'Minor, delayed' },
          { value: 'significant', label: 'Significant' },
          { value: 'dewatering', label: 'Dewatering' },
        ],
      },
      {
        key: 'holidays',
        label: 'Holidays',
        type: 'date',
        isList: true,
        isOptional: true,
      },
    ],
    outputs: DUE_DATE_OUTPUTS,
    calculate: calculateCorrectiveActionDeadline,
  },
  stabilizationDeadline: {
    label: 'Stabilization deadline',
    inputs: [
      { key: 'initiationDate', label: 'Date initiated', type: 'date' },
      { key: 'disturbedAcres', label: 'Acres disturbed', type: 'number' },
      { key: 'isSensitiveWater', label: 'Sensitive water', type: 'yesNo' },
    ],
    outputs: DUE_DATE_OUTPUTS,
    calculate: calculateStabilizationDeadline,
  },
};
