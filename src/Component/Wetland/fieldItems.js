import { FactorResultItem } from './Item/FactorResultItem';
import { IndicatorChecklistItem } from './Item/IndicatorChecklistItem';
import { MunsellItem } from './Item/MunsellItem';
import { SoilProfileItem } from './Item/SoilProfileItem';
import { SuggestionsItem } from './Item/SuggestionsItem';

export const WETLAND_FIELD_ITEMS = {
  munsell: { getItem: () => MunsellItem },
  soilProfile: { getItem: () => SoilProfileItem, hasOwnCard: true },
  indicatorSuggestions: { getItem: () => SuggestionsItem, hasOwnCard: true },
  indicatorChecklist: {
    getItem: () => IndicatorChecklistItem,
    hasOwnCard: true,
  },
  factorResult: { getItem: () => FactorResultItem, hasOwnCard: true },
};
