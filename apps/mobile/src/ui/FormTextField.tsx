import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** The `type` for `setError` when `message` is already translated and is to be shown as is. */
export const TRANSLATED_ERROR_TYPE = 'translated';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'
> {
  /** From `useForm({ resolver: zodResolver(schema) })`, with a schema of the contract. */
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the schema rejects the value; the schema's own messages are for programmers. */
  invalidMessage: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={
            error && (error.type === TRANSLATED_ERROR_TYPE ? error.message : invalidMessage)
          }
        />
      )}
    />
  );
}
