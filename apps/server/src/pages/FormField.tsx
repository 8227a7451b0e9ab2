import type { InputHTMLAttributes, ReactElement } from 'react';
import type { FormState } from './registerFormPage';

interface FormFieldProps extends Pick<
  InputHTMLAttributes<HTMLInputElement>,
  'type' | 'required' | 'autoComplete' | 'autoCapitalize'
> {
  name: string;
  state: FormState;
  label: string;
  hint?: string;
  /** Replaces hint while the field is invalid. */
  error: string;
  isMultiline?: boolean;
}

export function FormField({
  state,
  label,
  hint,
  error,
  isMultiline,
  ...attributes
}: FormFieldProps): ReactElement {
  const isInvalid = state.invalidFieldNames.includes(attributes.name);
  const description = isInvalid ? error : hint;
  const descriptionId = description && `${attributes.name}-description`;
  const controlProps = {
    ...attributes,
    defaultValue: state.values[attributes.name],
    autoFocus: isInvalid,
    'aria-invalid': isInvalid,
    'aria-describedby': descriptionId,
  };
  return (
    <div className="field">
      <label>
        {label}
        {isMultiline ? <textarea rows={3} {...controlProps} /> : <input {...controlProps} />}
      </label>
      {description && (
        <p id={descriptionId} className={isInvalid ? 'error' : 'muted'}>
          {description}
        </p>
      )}
    </div>
  );
}
