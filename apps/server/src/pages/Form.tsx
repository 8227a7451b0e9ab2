import type { Language } from '@escape-room/contract';
import { commonText } from '@escape-room/i18n/server/common';
import type { ReactElement, ReactNode } from 'react';
import type { FormState } from './registerFormPage';

interface FormProps {
  language: Language;
  failure: FormState['failure'];
  submitLabel: string;
  children: ReactNode;
}

/** Posts to the URL of its page. */
export function Form({ language, failure, submitLabel, children }: FormProps): ReactElement {
  return (
    <form method="post">
      {failure && (
        <p className="error" role="alert">
          {commonText[language].formFailures[failure]}
        </p>
      )}
      {children}
      <button className="button" type="submit">
        {submitLabel}
      </button>
    </form>
  );
}
