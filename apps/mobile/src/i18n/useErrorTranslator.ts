import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/ApiError';

export function useErrorTranslator(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.codes.${getErrorCode(error)}`), [t]);
}
