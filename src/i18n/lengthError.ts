import { t } from '.';

export const lengthError = (field: string, length: number, most: number) =>
  length > most ? t('input.tooMany', { field, most, over: length - most }) : null;
