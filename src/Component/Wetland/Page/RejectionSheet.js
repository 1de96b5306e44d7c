import { PromptSheet } from '../../../Control/PromptSheet';

/** Asks why a suggested indicator does not apply. */
export const RejectionSheet = ({ suggestion, onReject, onClose }) => (
  <PromptSheet
    multiline
    title={`Reject ${suggestion.title}?`}
    label="Remark"
    help="Say why it does not apply here. The sheet prints this under Remarks."
    confirmLabel="Reject indicator"
    onConfirm={remark => onReject(suggestion, remark)}
    onClose={onClose}
  />
);
