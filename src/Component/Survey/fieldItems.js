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
 * Item receives { field, path, value, isReadOnly, hasError, onChange(value, attachments) }.
 * With isText, a read-only value is shown as text and Item is not rendered.
 * With hasOwnCard, Item draws its own card, label and help.
 */
const FIELD_ITEMS = {
  text: { Item: TextItem, isText: true },
  number: { Item: NumberItem, isText: true },
  choice: { Item: ChoiceItem, isText: true },
  yesNo: { Item: YesNoItem, isText: true },
  date: { Item: TemporalItem, isText: true },
  time: { Item: TemporalItem, isText: true },
  dateTime: { Item: TemporalItem, isText: true },
  surveyLink: { Item: SurveyLinkItem },
  table: { Item: TableItem, hasOwnCard: true },
  checklist: { Item: ChecklistItem, hasOwnCard: true },
  computed: { Item: ComputedItem, hasOwnCard: true },
  ...CAPTURE_FIELD_ITEMS,
  ...DRAWING_FIELD_ITEMS,
  ...MAP_FIELD_ITEMS,
  ...SPECIES_FIELD_ITEMS,
  ...WETLAND_FIELD_ITEMS,
};

const UNKNOWN_FIELD_ITEM = { Item: UnknownItem };

export const getFieldItem = field =>
  FIELD_ITEMS[field.appearance] ??
  FIELD_ITEMS[field.type] ??
  UNKNOWN_FIELD_ITEM;
