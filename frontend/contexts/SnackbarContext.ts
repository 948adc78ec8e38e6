import { createRequiredContext } from './requiredContext';

export type ShowSnackbar = (text: string, action?: { label: string; onPress: () => void }) => void;

export const [SnackbarContext, useShowSnackbar] =
  createRequiredContext<ShowSnackbar>('SnackbarContext');
