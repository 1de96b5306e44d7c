import { Notice } from '../../../Control/Notice';

/** Stands in for a field type or formula from a newer version of the app. */
export const UnknownItem = () => (
  <Notice
    tone="warning"
    icon="cellphone-arrow-down"
    title="Tussock needs an update"
    message="to show this field. Any value in it is kept."
  />
);
