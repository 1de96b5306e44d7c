import { AGGREGATE_FORMULAS } from './aggregate';
import { ARCHAEOLOGY_FORMULAS } from './archaeology';
import { CALENDAR_FORMULAS } from './calendar';
import { CRAM_LANDSCAPE_FORMULAS } from './cramLandscape';
import { CRAM_SCORE_FORMULAS } from './cramScores';
import { CRAM_STRUCTURE_FORMULAS } from './cramStructure';
import { POSITION_FORMULAS } from './position';
import { RESTORATION_FORMULAS } from './restoration';
import { SEDIMENT_FORMULAS } from './sediment';
import { STORMWATER_FORMULAS } from './stormwater';
import { THRESHOLD_FORMULAS } from './thresholds';
import { TURBIDITY_FORMULAS } from './turbidity';

export const LIBRARY_FORMULAS = {
  ...AGGREGATE_FORMULAS,
  ...ARCHAEOLOGY_FORMULAS,
  ...CALENDAR_FORMULAS,
  ...CRAM_LANDSCAPE_FORMULAS,
  ...CRAM_SCORE_FORMULAS,
  ...CRAM_STRUCTURE_FORMULAS,
  ...POSITION_FORMULAS,
  ...RESTORATION_FORMULAS,
  ...SEDIMENT_FORMULAS,
  ...STORMWATER_FORMULAS,
  ...THRESHOLD_FORMULAS,
  ...TURBIDITY_FORMULAS,
};
