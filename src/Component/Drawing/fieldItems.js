import { SignatureItem } from './Item/SignatureItem';
import { SketchItem } from './Item/SketchItem';

const DrawingItem = props =>
  props.field.isSignature ? (
    <SignatureItem {...props} />
  ) : (
    <SketchItem {...props} />
  );

export const DRAWING_FIELD_ITEMS = { drawing: { getItem: () => DrawingItem } };
