import { Notice } from '../../../Control/Notice';

export const ErrorNotice = ({ message }) =>
  Boolean(message) && <Notice tone="error" message={message} />;
