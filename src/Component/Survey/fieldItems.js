import { CAPTURE_FIELD_ITEMS } from '../Capture/fieldItems';
import { DRAWING_FIELD_ITEMS } from '../Drawing/fieldItems';
import { MAP_FIELD_ITEMS } from '../Map/fieldItems';
import { SPECIES_FIELD_ITEMS } from '../Species/fieldItems';
import { WETLAND_FIELD_ITEMS } from '../Wetland/fieldItems';
import { ChecklistItem } from './Item/ChecklistItem';
import { ChoiceItem } from './Item/ChoiceItem';
import { ComputedItem } from './Item/ComputedItem';
import { NumberItem } from './Item/NumberItem';
import { SurveyLinkItem } from './Item/SurveyLinkItem';
import { TableItem } from './Item/TableItem';
import { TemporalItem } from './Item/TemporalItem';
import { TextItem } from './Item/TextItem';
import { UnknownItem } from './Item/UnknownItem';
import { YesNoItem } from './Item/YesNoItem';

/**
 * The component for each field type, and for each appearance that a field may name instead.
 *
 * getItem returns the component, so that its modules load when a field first shows it.
 * Item receives { field, path, value, isReadOnly, hasError, onChange(value, attachments) }.
 * With isText, a read-only value is shown as text and Item is not rendered.
 * With hasOwnCard, Item draws its own card, label and help.
 */
const FIELD_ITEMS = {
  text: { getItem: () => TextItem, isText: true },
  number: { getItem: () => NumberItem, isText: true },
  choice: { getItem: () => ChoiceItem, isText: true },
  yesNo: { getItem: () => YesNoItem, isText: true },
  date: { getItem: () => TemporalItem, isText: true },
  time: { getItem: () => TemporalItem, isText: true },
  dateTime: { getItem: () => TemporalItem, isText: true },
  surveyLink: { getItem: () => SurveyLinkItem },
  table: { getItem: () => TableItem, hasOwnCard: true },
  checklist: { getItem: () => ChecklistItem, hasOwnCard: true },
  computed: { getItem: () => ComputedItem, hasOwnCard: true },
  ...CAPTURE_FIELD_ITEMS,
  ...DRAWING_FIELD_ITEMS,
  ...MAP_FIELD_ITEMS,
  ...SPECIES_FIELD_ITEMS,
  ...WETLAND_FIELD_ITEMS,
};

const UNKNOWN_FIELD_ITEM = { getItem: () => UnknownItem };

export const getFieldItem = field =>
  FIELD_ITEMS[field.appearance] ??
  FIELD_ITEMS[field.type] ??
  UNKNOWN_FIELD_ITEM;
