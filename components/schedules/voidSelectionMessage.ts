export const VOID_SELECTION_MESSAGE = 'Pick this schedule’s apps again';
