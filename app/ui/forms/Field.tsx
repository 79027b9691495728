import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Stack} from '../Stack';
import {Text} from '../Text';
import {FieldMessage} from './FieldMessage';

export interface FieldTexts {
  label: string;
  /** Secondary text beside the label, such as "up to 3". */
  labelDetail?: string;
  isOptional?: boolean;
  /** Below the control, until an error replaces it. */
  hint?: string;
}

interface FieldProps extends FieldTexts {
  errorMessage?: string;
  children: ReactNode;
}

/** Puts a label above any control, and its hint or error below. */
export function Field({
  label,
  labelDetail,
  isOptional = false,
  hint,
  errorMessage,
  children,
}: FieldProps) {
  const {t} = useTranslation();
  const detail = isOptional ? t('common.optional') : labelDetail;

  return (
    <Stack gap="sm">
      <Text variant="smallStrong">
        {label}
        {detail ? (
          <Text variant="small" color="textSecondary">{` ${detail}`}</Text>
        ) : null}
      </Text>
      {children}
      {errorMessage ? <FieldMessage message={errorMessage} /> : null}
      {!errorMessage && hint ? (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
