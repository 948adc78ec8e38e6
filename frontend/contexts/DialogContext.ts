import { createRequiredContext } from './requiredContext';

/** Counts a dialog as open until the returned function is called. */
export type RegisterDialog = () => () => void;

export const [DialogContext, useRegisterDialog] =
  createRequiredContext<RegisterDialog>('DialogContext');
