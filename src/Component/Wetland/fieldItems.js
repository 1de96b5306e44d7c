import { FactorResultItem } from './Item/FactorResultItem';
import { IndicatorChecklistItem } from './Item/IndicatorChecklistItem';
import { MunsellItem } from './Item/MunsellItem';
import { SoilProfileItem } from './Item/SoilProfileItem';
import { SuggestionsItem } from './Item/SuggestionsItem';

export const WETLAND_FIELD_ITEMS = {
  munsell: { Item: MunsellItem },
  soilProfile: { Item: SoilProfileItem, hasOwnCard: true },
  indicatorSuggestions: { Item: SuggestionsItem, hasOwnCard: true },
  indicatorChecklist: { Item: IndicatorChecklistItem, hasOwnCard: true },
  factorResult: { Item: FactorResultItem, hasOwnCard: true },
};
